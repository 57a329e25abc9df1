import { type Role, ROLES } from '@zoji/core';
import { Check, Column, Entity, PrimaryGeneratedColumn, Unique } from 'typeorm';

import { buildEnumCheck } from '../check-constraints';

@Entity('app_user')
@Unique('app_user_phone_key', ['phone'])
@Check('app_user_role_check', buildEnumCheck('role', ROLES))
export class UserEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  /** Null once the account has been deleted. */
  @Column('text', { nullable: true }) phone!: string | null;
  /** The profile is null until the first sign-in, and after deletion. */
  @Column('text', { nullable: true }) name!: string | null;
  @Column('date', { nullable: true }) dateOfBirth!: string | null;
  @Column('text', { default: 'renter' }) role!: Role;
  @Column('timestamptz') createdAt!: Date;
}
