import { type Role, ROLES } from '@zoji/core';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { buildEnumCheck } from '../check-constraints';
import { BookingEntity } from './booking';
import { UserEntity } from './user';

@Entity('support_message')
@ForeignKey(() => UserEntity, ['userId'], ['id'], { name: 'support_message_user_fkey' })
@ForeignKey(() => UserEntity, ['staffId'], ['id'], { name: 'support_message_staff_fkey' })
@ForeignKey(() => BookingEntity, ['bookingId'], ['id'], { name: 'support_message_booking_fkey' })
@Index('support_message_thread_idx', ['userId', 'sequence'])
@Index('support_message_unread_idx', ['userId', 'sender'], { where: 'NOT "isRead"' })
@Check('support_message_sender_check', buildEnumCheck('sender', ROLES))
@Check('support_message_staff_check', `("sender" = 'staff') = ("staffId" IS NOT NULL)`)
export class SupportMessageEntity {
  /** The renter whose thread holds the message. */
  @PrimaryColumn('uuid') userId!: string;
  /** A client may choose it, so it is unique only within its thread. */
  @PrimaryColumn('uuid') id!: string;
  @Column('integer', { generated: 'increment' }) sequence!: number;
  @Column('text') sender!: Role;
  /** The staff member who replied, and their name at that time. */
  @Column('uuid', { nullable: true }) staffId!: string | null;
  @Column('text', { nullable: true }) staffName!: string | null;
  @Column('text') text!: string;
  @Column('uuid', { nullable: true }) bookingId!: string | null;
  @Column('timestamptz') createdAt!: Date;
  @Column('boolean', { default: false }) isRead!: boolean;
}
