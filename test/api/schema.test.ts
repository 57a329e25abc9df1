import { expect, test } from 'vitest';

import { server, setUpTestServer } from './support/test-server';

setUpTestServer();

test('the migrations produce exactly the schema of the entities', async () => {
  const { upQueries } = await server.context.dataSource.driver.createSchemaBuilder().log();
  expect(upQueries.map(({ query }) => query)).toEqual([]);
});
