import type { CounterMethod, IdType, LicenceCategory } from '@zoji/core';
import type { CounterRecord } from '@zoji/core/contract';
import { Check, Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { BookingEntity } from './booking';
import { UserEntity } from './user';

@Entity('counter_record')
@ForeignKey(() => BookingEntity, ['bookingId'], ['id'], { name: 'counter_record_booking_fkey' })
@ForeignKey(() => UserEntity, ['pickedUpById'], ['id'], { name: 'counter_record_pickup_by_fkey' })
@ForeignKey(() => UserEntity, ['returnedById'], ['id'], { name: 'counter_record_return_by_fkey' })
@Check('counter_record_deposit_check', '"depositReturned" BETWEEN 0 AND "depositCollected"')
export class CounterRecordEntity {
  @PrimaryColumn('uuid') bookingId!: string;

  /** The staff member who recorded the pickup, and their name at that time. */
  @Column('uuid') pickedUpById!: string;
  @Column('text') pickedUpBy!: string;
  @Column('boolean') licenceChecked!: boolean;
  @Column('text') licenceCategory!: LicenceCategory;
  @Column('text') idType!: IdType;
  @Column('integer') balanceCollected!: number;
  @Column('text') balanceMethod!: CounterMethod;
  @Column('integer') depositCollected!: number;
  @Column('text') depositMethod!: CounterMethod;
  @Column('integer', { nullable: true }) pickupOdometerKm!: number | null;
  @Column('integer', { nullable: true }) pickupFuelPercent!: number | null;
  @Column('text', { default: '' }) existingMarks!: string;

  @Column('uuid', { nullable: true }) returnedById!: string | null;
  @Column('text', { nullable: true }) returnedBy!: string | null;
  @Column('integer', { default: 0 }) extensionCollected!: number;
  @Column('text', { nullable: true }) extensionMethod!: CounterMethod | null;
  @Column('integer', { nullable: true }) depositReturned!: number | null;
  @Column('text', { nullable: true }) depositReturnMethod!: CounterMethod | null;
  @Column('integer', { nullable: true }) returnOdometerKm!: number | null;
  @Column('integer', { nullable: true }) returnFuelPercent!: number | null;
  @Column('jsonb', { default: [] }) missingGear!: CounterRecord['missingGear'];
  @Column('text', { default: '' }) notes!: string;
}
