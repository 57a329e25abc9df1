import { Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';

import { BookingEntity } from './booking';
import { VehicleEntity } from './vehicle';

/** The vehicle that came back in a mid-ride swap. Availability treats it as a returned booking. */
@Entity('vehicle_swap')
@ForeignKey(() => BookingEntity, ['bookingId'], ['id'], { name: 'vehicle_swap_booking_fkey' })
@ForeignKey(() => VehicleEntity, ['vehicleId'], ['id'], { name: 'vehicle_swap_vehicle_fkey' })
@Index('vehicle_swap_buffer_idx', ['bufferEndsAt'])
export class VehicleSwapEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') bookingId!: string;
  @Column('uuid') vehicleId!: string;
  @Column('timestamptz') occupiedFrom!: Date;
  @Column('timestamptz') returnedAt!: Date;
  @Column('timestamptz') bufferEndsAt!: Date;

  /** This vehicle's condition at its handover, moved here from the counter record. */
  @Column('integer', { nullable: true }) pickupOdometerKm!: number | null;
  @Column('integer', { nullable: true }) pickupFuelPercent!: number | null;
  @Column('text') existingMarks!: string;
}
