import type { ReceiptKind } from '@zoji/core';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A counter row, because a PostgreSQL sequence would leave a gap after each rollback. */
@Entity('receipt_series')
export class ReceiptSeriesEntity {
  @PrimaryColumn('text') kind!: ReceiptKind;
  @PrimaryColumn('integer') financialYear!: number;
  @Column('integer') lastSerial!: number;
}
