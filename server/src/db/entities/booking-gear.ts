import type { GearIconName } from '@zoji/core';
import { Check, Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

import { BookingEntity } from './booking';
import { GearItemEntity } from './gear-item';

@Entity('booking_gear')
@ForeignKey(() => BookingEntity, ['bookingId'], ['id'], { name: 'booking_gear_booking_fkey' })
@ForeignKey(() => GearItemEntity, ['gearItemId'], ['id'], { name: 'booking_gear_item_fkey' })
@Check('booking_gear_amounts_check', '"qty" > 0 AND "lineTotal" >= 0')
export class BookingGearEntity {
  @PrimaryColumn('uuid') bookingId!: string;
  @PrimaryColumn('uuid') gearItemId!: string;
  @Column('text') name!: string;
  @Column('text') icon!: GearIconName;
  @Column('integer') dayRate!: number;
  @Column('integer') qty!: number;
  @Column('integer') lineTotal!: number;
}
