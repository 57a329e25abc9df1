import type { User } from '@zoji/core/contract';
import type { ServerContext } from '@zoji/server/context';
import { UserEntity } from '@zoji/server/db/entities/user';

export async function insertUser(
  { dataSource, clock }: ServerContext,
  fields: Omit<User, 'id' | 'createdAt'>,
): Promise<User> {
  const user = await dataSource.manager.save(UserEntity, {
    ...fields,
    createdAt: new Date(clock()),
  });
  return { ...fields, id: user.id, createdAt: user.createdAt.toISOString() };
}
