import { isDeepStrictEqual } from 'node:util';

import { ERROR_STATUSES, errorBodySchema, routes } from '@zoji/core/contract';
import { describe, expect, test } from 'vitest';

import { listBadValues, listFields, replaceField } from './support/bad-values';
import { listRouteKeys, requestRoute } from './support/contract-requests';
import { createStaff } from './support/factories';
import {
  DEFAULT_NOW,
  queryDatabase,
  server,
  setClock,
  setUpTestServer,
} from './support/test-server';
import { RENTER_REQUEST_BUILDERS } from './support/valid-requests/renter-routes';
import { STAFF_REQUEST_BUILDERS } from './support/valid-requests/staff-routes';

setUpTestServer();

const REQUEST_BUILDERS = { ...RENTER_REQUEST_BUILDERS, ...STAFF_REQUEST_BUILDERS };
const ROUTES_WITH_INPUT = listRouteKeys(({ params, query, body }) => params ?? query ?? body);
const SEEDS_PER_ROUTE = 100;

/** Changes with every insert, update and delete, except those of the rate limit counters. */
function readDatabaseVersion() {
  const tableQueries = server.context.dataSource.entityMetadatas
    .filter(({ tableName }) => tableName !== 'rate_limit')
    .map(
      ({ tableName }) =>
        `SELECT '${tableName}', count(*), sum(xmin::text::bigint) FROM ${tableName}`,
    );
  return queryDatabase(tableQueries.join(' UNION ALL '));
}

async function buildValidRequest(key: string) {
  setClock(DEFAULT_NOW);
  const staff = await createStaff();
  const { client = staff, ...input } = await REQUEST_BUILDERS[key](staff);
  return { client, input };
}

function toText(value: unknown) {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}

/** An array becomes a repeated parameter. */
function toQueryString(query: unknown) {
  const pairs = Object.entries(query ?? {}).flatMap(([name, value]) =>
    [value].flat().map((item) => [name, toText(item)]),
  );
  return new URLSearchParams(pairs).toString();
}

function sendRequest(client, key: string, { id, query, body }: Record<string, unknown>) {
  return requestRoute(client, key, toText(id))
    .query(toQueryString(query))
    .type('json')
    .send(JSON.stringify(body));
}

// A route with many fields takes about 200 requests.
describe.each(ROUTES_WITH_INPUT)('%s', { timeout: 180_000 }, (key) => {
  test('with one field replaced, succeeds or refuses in the error shape and changes nothing', async () => {
    let { client, input } = await buildValidRequest(key);
    let version = await readDatabaseVersion();
    const firstSeed = ROUTES_WITH_INPUT.indexOf(key) * SEEDS_PER_ROUTE;
    const replacements = listFields(input).flatMap(({ path, value }, index) =>
      listBadValues(value, firstSeed + index).map((badValue) => ({ path, badValue })),
    );

    for (const { path, badValue } of replacements) {
      const label = `${path.join('.')} = ${JSON.stringify(badValue)}`;
      const { ok, status, body } = await sendRequest(
        client,
        key,
        replaceField(input, path, badValue),
      );
      expect(status, label).toBeLessThan(500);
      if (!ok) {
        expect(ERROR_STATUSES[errorBodySchema.parse(body).code], label).toBe(status);
        expect(await readDatabaseVersion(), label).toEqual(version);
      } else if (!isDeepStrictEqual(await readDatabaseVersion(), version)) {
        // The value was valid, and the request has used up its records.
        ({ client, input } = await buildValidRequest(key));
        version = await readDatabaseVersion();
      }
    }
  });

  test("with no field replaced, succeeds with the contract's reply", async () => {
    const { client, input } = await buildValidRequest(key);
    const { status, body } = await sendRequest(client, key, input);
    expect(status, body.message).toBeOneOf([200, 204]);
    expect(routes[key].reply?.safeParse(body).error).toBeUndefined();
  });
});
