// The production entry that grants, lists and removes the staff role.
import { formatPhone } from '@zoji/core';
import { indianMobileSchema } from '@zoji/core/contract';
import { type EntityManager, IsNull, Not } from 'typeorm';

import { findOrCreateUser } from './auth/users';
import { attributeErrorToSetting, parseDatabaseUrl } from './config';
import { createDataSource } from './db/data-source';
import { UserEntity } from './db/entities/user';
import { runMigrations } from './db/run-migrations';

const USAGE = `Usage:
  npm run staff -- grant PHONE
  npm run staff -- list
  npm run staff -- remove PHONE`;

/** Resolves to the text to print. */
type Action = (manager: EntityManager) => Promise<string>;

async function grantStaffRole(manager: EntityManager, phone: string): Promise<string> {
  const user = await findOrCreateUser(manager, phone, Date.now());
  if (user.role === 'staff') return `${formatPhone(phone)} is already staff.`;
  await manager.update(UserEntity, user.id, { role: 'staff' });
  return `${formatPhone(phone)} is now staff. Sign in with this number from the Account tab.`;
}

async function removeStaffRole(manager: EntityManager, phone: string): Promise<string> {
  const { affected } = await manager.update(
    UserEntity,
    { phone, role: 'staff' },
    { role: 'renter' },
  );
  if (affected === 0) throw new Error(`${formatPhone(phone)} is not staff.`);
  return `${formatPhone(phone)} is no longer staff.`;
}

async function listStaff(manager: EntityManager): Promise<string> {
  const users = await manager.find(UserEntity, {
    where: { role: 'staff', phone: Not(IsNull()) },
    order: { phone: 'ASC' },
  });
  if (users.length === 0) return 'There are no staff members.';
  return users
    .map((user) => `${formatPhone(user.phone ?? '')}  ${user.name ?? '(has not signed in yet)'}`)
    .join('\n');
}

function parseAction([name, ...phoneParts]: string[]): Action {
  // The shell splits an unquoted "+91 91609 12345" into several arguments.
  const typedPhone = phoneParts.join(' ');
  if (name === 'list' && typedPhone === '') return listStaff;
  if ((name !== 'grant' && name !== 'remove') || typedPhone === '') throw new Error(USAGE);

  const { data: phone } = indianMobileSchema.safeParse(typedPhone);
  if (!phone) throw new Error(`PHONE "${typedPhone}" is not an Indian mobile number.`);
  const changeRole = name === 'grant' ? grantStaffRole : removeStaffRole;
  return (manager) => changeRole(manager, phone);
}

async function runAction(action: Action): Promise<string> {
  const databaseUrl = parseDatabaseUrl(process.env);
  const dataSource = createDataSource(databaseUrl);
  await attributeErrorToSetting('DATABASE_URL', dataSource.initialize());
  try {
    await runMigrations(dataSource, databaseUrl);
    return await action(dataSource.manager);
  } finally {
    await dataSource.destroy();
  }
}

try {
  console.log(await runAction(parseAction(process.argv.slice(2))));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
