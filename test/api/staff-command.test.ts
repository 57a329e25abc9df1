import { expect, onTestFinished, test } from 'vitest';

import { createTestDatabase } from '../support/database';
import { runStaffCommand } from '../support/staff-command';
import { createRenter, createStaff } from './support/factories';
import { server, setUpTestServer } from './support/test-server';

setUpTestServer();

test('grants the first staff member on an empty database, from a number typed with spaces', async () => {
  const database = await createTestDatabase();
  onTestFinished(async () => void (await database.drop()));

  const grant = await runStaffCommand(database.url, 'grant', '+91', '91609', '12345');
  const list = await runStaffCommand(database.url, 'list');

  expect(grant).toMatchObject({ exitCode: 0, stderr: '' });
  expect(list.stdout).toBe('+91 91609 12345  (has not signed in yet)\n');
});

test('has no default staff account', async () => {
  const database = await createTestDatabase();
  onTestFinished(async () => void (await database.drop()));
  expect((await runStaffCommand(database.url, 'list')).stdout).toBe(
    'There are no staff members.\n',
  );
});

test("a grant applies to a renter's existing session", async () => {
  const renter = await createRenter({ phone: '+919160954321' });
  await runStaffCommand(server.databaseUrl, 'grant', '091609-54321');
  await renter.get('/staff/vehicles').expect(200);
});

test('a removal applies to an existing session', async () => {
  const staff = await createStaff();
  await runStaffCommand(server.databaseUrl, 'remove', staff.user.phone);
  await staff.get('/staff/vehicles').expect(403);
});

test.each([
  [['remove', '9160900000'], '+91 91609 00000 is not staff.'],
  [['grant', '2234567895'], 'PHONE "2234567895" is not an Indian mobile number.'],
  [['promote', '9160912345'], 'Usage:'],
])('refuses the arguments %j', async (commandArguments, expectedMessage) => {
  expect(await runStaffCommand(server.databaseUrl, ...commandArguments)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});

test('requires DATABASE_URL', async () => {
  expect(await runStaffCommand(undefined, 'list')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('DATABASE_URL must be set'),
  });
});
