import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { UserEntity } from './user';

@Entity('session')
@ForeignKey(() => UserEntity, ['userId'], ['id'], { name: 'session_user_fkey' })
@Index('session_user_idx', ['userId'])
export class SessionEntity {
  @PrimaryColumn('text') tokenHash!: string;
  @Column('uuid') userId!: string;
  @Column('timestamptz') lastUsedAt!: Date;
}
