import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

import { BookingEntity } from './booking';
import { UserEntity } from './user';

/** The inbox's sort keys, derived from the thread's messages under its renter's lock. */
@Entity('support_thread')
@ForeignKey(() => UserEntity, ['userId'], ['id'], { name: 'support_thread_user_fkey' })
@ForeignKey(() => BookingEntity, ['bookingId'], ['id'], { name: 'support_thread_booking_fkey' })
@Index('support_thread_inbox_idx', ['isUnread', 'lastSequence'])
export class SupportThreadEntity {
  @PrimaryColumn('uuid') userId!: string;
  @Column('integer') lastSequence!: number;
  /** Whether a message from the renter is unread. */
  @Column('boolean', { default: false }) isUnread!: boolean;
  /** The booking attached to the renter's latest message. */
  @Column('uuid', { nullable: true }) bookingId!: string | null;
}
