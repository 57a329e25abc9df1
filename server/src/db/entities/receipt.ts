import { MAX_RECEIPT_NUMBER_LENGTH, RECEIPT_KINDS, type ReceiptKind } from '@zoji/core';
import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn, Unique } from 'typeorm';

import { buildEnumCheck } from '../check-constraints';
import { BookingEntity } from './booking';
import { PaymentEntity } from './payment';
import type { ReceiptSnapshot } from './receipt-snapshot';

/** An issued document. The trigger `receipt_immutable` refuses UPDATE, DELETE and TRUNCATE. */
@Entity('receipt')
@ForeignKey(() => BookingEntity, ['bookingId'], ['id'], { name: 'receipt_booking_fkey' })
@ForeignKey(() => PaymentEntity, ['paymentId'], ['id'], { name: 'receipt_payment_fkey' })
@Unique('receipt_number_key', ['number'])
@Unique('receipt_payment_key', ['paymentId'])
@Index('receipt_booking_idx', ['bookingId'])
@Index('receipt_one_invoice_idx', ['bookingId'], { unique: true, where: `kind = 'invoice'` })
@Check('receipt_kind_check', buildEnumCheck('kind', RECEIPT_KINDS))
@Check('receipt_payment_check', `("kind" = 'invoice') = ("paymentId" IS NULL)`)
@Check('receipt_number_check', `length("number") <= ${MAX_RECEIPT_NUMBER_LENGTH}`)
export class ReceiptEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('integer', { generated: 'increment' }) sequence!: number;
  @Column('uuid') bookingId!: string;
  /** The advance or refund that the receipt documents. */
  @Column('uuid', { nullable: true }) paymentId!: string | null;
  @Column('text') kind!: ReceiptKind;
  @Column('text') number!: string;
  @Column('integer') amount!: number;
  @Column('timestamptz') issuedAt!: Date;
  @Column('jsonb') snapshot!: ReceiptSnapshot;
}
