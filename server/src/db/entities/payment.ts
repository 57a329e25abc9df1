import {
  PAYMENT_KINDS,
  PAYMENT_METHODS,
  PAYMENT_STATUSES,
  type PaymentKind,
  type PaymentMethod,
  type PaymentStatus,
  type RefundReason,
} from '@zoji/core';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';

import { buildEnumCheck } from '../check-constraints';
import { BookingEntity } from './booking';
import { UserEntity } from './user';

@Entity('payment')
@ForeignKey(() => BookingEntity, ['bookingId'], ['id'], { name: 'payment_booking_fkey' })
@ForeignKey(() => PaymentEntity, ['sourcePaymentId'], ['id'], { name: 'payment_source_fkey' })
@ForeignKey(() => UserEntity, ['recordedById'], ['id'], { name: 'payment_recorded_by_fkey' })
@Index('payment_booking_idx', ['bookingId'])
@Index('payment_pending_refund_idx', ['sequence'], {
  where: `kind = 'refund' AND status = 'pending'`,
})
@Index('payment_order_idx', ['providerOrderId'], { unique: true, where: `kind = 'advance'` })
@Index('payment_one_applied_idx', ['bookingId'], { unique: true, where: '"isApplied"' })
@Index('payment_next_attempt_idx', ['nextAttemptAt'], { where: '"nextAttemptAt" IS NOT NULL' })
@Index('payment_settled_idx', ['at'], { where: `status IN ('paid', 'refunded')` })
@Check('payment_kind_check', buildEnumCheck('kind', PAYMENT_KINDS))
@Check('payment_status_check', buildEnumCheck('status', PAYMENT_STATUSES))
@Check('payment_method_check', buildEnumCheck('method', PAYMENT_METHODS))
@Check('payment_amount_check', '"amount" >= 0')
@Check('payment_order_check', `("method" = 'online') = ("providerOrderId" IS NOT NULL)`)
@Check('payment_source_check', `("kind" = 'refund') = ("sourcePaymentId" IS NOT NULL)`)
export class PaymentEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('integer', { generated: 'increment' }) sequence!: number;
  @Column('uuid') bookingId!: string;
  @Column('text') kind!: PaymentKind;
  @Column('text') status!: PaymentStatus;
  @Column('text') method!: PaymentMethod;
  @Column('integer') amount!: number;
  @Column('text', { nullable: true }) providerOrderId!: string | null;
  /** The time of the last status change. */
  @Column('timestamptz') at!: Date;
  /** True for the one advance that confirmed the booking. Any other paid advance is refunded. */
  @Column('boolean', { default: false }) isApplied!: boolean;

  /** For a refund, the advance that it returns. */
  @Column('uuid', { nullable: true }) sourcePaymentId!: string | null;
  @Column('text', { nullable: true }) refundReason!: RefundReason | null;
  /** The staff member who took or paid out money at the counter. */
  @Column('uuid', { nullable: true }) recordedById!: string | null;

  /** Background checks of an unpaid order, or failed attempts to send a refund. */
  @Column('integer', { default: 0 }) attemptCount!: number;
  /** When a job next calls the provider. In system time, like the job queue. */
  @Column('timestamptz', { nullable: true }) nextAttemptAt!: Date | null;
}
