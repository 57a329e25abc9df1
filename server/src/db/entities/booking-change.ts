import { CHANGE_CAUSES, type ChangeCause } from '@zoji/core';
import type { BookingSnapshot } from '@zoji/core/contract';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';

import { buildEnumCheck } from '../check-constraints';
import { BookingEntity } from './booking';
import { UserEntity } from './user';

/** One entry of a booking's history. Rows are never updated. */
@Entity('booking_change')
@ForeignKey(() => BookingEntity, ['bookingId'], ['id'], { name: 'booking_change_booking_fkey' })
@ForeignKey(() => UserEntity, ['changedById'], ['id'], { name: 'booking_change_changed_by_fkey' })
@Index('booking_change_booking_idx', ['bookingId'])
@Check('booking_change_cause_check', buildEnumCheck('cause', CHANGE_CAUSES))
export class BookingChangeEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('integer', { generated: 'increment' }) sequence!: number;
  @Column('uuid') bookingId!: string;
  @Column('timestamptz') at!: Date;
  /** The staff member who made the change, and their name at that time. Null for the renter. */
  @Column('uuid', { nullable: true }) changedById!: string | null;
  @Column('text', { nullable: true }) changedBy!: string | null;
  @Column('text') cause!: ChangeCause;
  @Column('boolean') renterAgreed!: boolean;
  @Column('jsonb') before!: BookingSnapshot;
  @Column('jsonb') after!: BookingSnapshot;
  @Column('integer') refund!: number;
}
