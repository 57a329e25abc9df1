import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createApp } from '@zoji/server/create-app';
import { createContext } from '@zoji/server/create-context';
import { DEFAULT_LIMITS } from '@zoji/server/http/limits';
import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';

import { readShellScript } from '../support/going-live-page';
import { createReturnedBooking } from './support/counter-factories';
import { createConfirmedBooking } from './support/factories';
import { uploadSamplePhoto } from './support/sample-photo';
import { createEmptyDatabase } from './support/server-process';
import { server, setUpTestServer } from './support/test-server';

setUpTestServer();

/** Runs the Backup and Restore commands of docs/going-live.md, and returns the new database. */
async function restoreBackup() {
  const databaseUrl = await createEmptyDatabase();
  const cwd = await mkdtemp(path.join(tmpdir(), 'zoji-backup-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  const runCommands = (heading: string, DATABASE_URL: string) =>
    execFileSync('sh', ['-ec', readShellScript(heading)], {
      cwd,
      env: { ...process.env, DATABASE_URL },
    });

  runCommands('Backup', server.databaseUrl);
  runCommands('Restore', databaseUrl);
  return databaseUrl;
}

async function serveDatabase(databaseUrl: string) {
  const context = await createContext({ ...server.context, databaseUrl, limits: DEFAULT_LIMITS });
  const http = createApp(context).listen(0, '127.0.0.1');
  await once(http, 'listening');
  onTestFinished(async () => {
    http.close();
    await context.dataSource.destroy();
  });
  return supertest.agent(http);
}

test('a restored dump serves the same bookings, photos and money to the same session', async () => {
  const { booking: confirmed } = await createConfirmedBooking();
  const { booking: returned, staff } = await createReturnedBooking();
  const photoUrl = await uploadSamplePhoto(staff);
  await staff
    .patch(`/staff/vehicles/${confirmed.vehicleId}`)
    .send({ photos: [photoUrl] })
    .expect(200);

  const restored = (await serveDatabase(await restoreBackup())).auth(staff.token, {
    type: 'bearer',
  });

  for (const url of [
    `/bookings/${confirmed.id}`,
    `/bookings/${returned.id}`,
    '/staff/vehicles',
    '/staff/money?from=2027-06-01&to=2027-06-30',
    photoUrl,
    `${photoUrl}?size=thumb`,
  ]) {
    const { body: expected } = await staff.get(url).expect(200);
    expect((await restored.get(url).expect(200)).body, url).toEqual(expected);
  }
});
