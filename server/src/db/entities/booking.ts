import {
  BOOKING_STATUSES,
  type BookingStatus,
  END_REASONS,
  type EndReason,
  type LicenceCategory,
  LIVE_STATUSES,
  type VehicleType,
} from '@zoji/core';
import {
  Check,
  Column,
  Entity,
  Exclusion,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
  Unique,
} from 'typeorm';

import { buildEnumCheck } from '../check-constraints';
import { UserEntity } from './user';
import { VehicleEntity } from './vehicle';

export const NO_OVERLAP_CONSTRAINT = 'booking_no_overlap';
export const LIVE_STATUS_SQL = buildEnumCheck('status', LIVE_STATUSES);
export const PLANNED_PERIOD_SQL = 'tstzrange("occupiedFrom", "bufferEndsAt")';
/** From handover to return, and unbounded until then. LEAST keeps it valid if the clock steps back. */
export const ON_ROAD_PERIOD_SQL = 'tstzrange(LEAST("pickedUpAt", "returnedAt"), "returnedAt")';

/** Names, rates and terms are copies, so catalogue and settings edits never alter a booking. */
@Entity('booking')
@ForeignKey(() => UserEntity, ['userId'], ['id'], { name: 'booking_user_fkey' })
@ForeignKey(() => VehicleEntity, ['vehicleId'], ['id'], { name: 'booking_vehicle_fkey' })
@ForeignKey(() => UserEntity, ['createdById'], ['id'], { name: 'booking_created_by_fkey' })
@ForeignKey(() => UserEntity, ['endedById'], ['id'], { name: 'booking_ended_by_fkey' })
@Unique('booking_code_key', ['code'])
// The period comes first because fleet-wide search uses this index without a vehicle.
@Exclusion(
  NO_OVERLAP_CONSTRAINT,
  `USING gist (${PLANNED_PERIOD_SQL} WITH &&, "vehicleId" WITH =) WHERE (${LIVE_STATUS_SQL})`,
)
@Index('booking_one_hold_idx', ['userId'], { unique: true, where: `status = 'held'` })
@Index('booking_hold_expiry_idx', ['holdExpiresAt'], { where: `status = 'held'` })
@Index('booking_picked_up_idx', ['returnAt'], { where: `status = 'picked_up'` })
@Index('booking_returned_idx', ['bufferEndsAt'], { where: `status = 'returned'` })
@Index('booking_vehicle_idx', ['vehicleId', 'bufferEndsAt'])
@Index('booking_user_idx', ['userId', 'sequence'])
@Index('booking_user_created_idx', ['userId', 'createdAt'])
@Index('booking_user_live_idx', ['userId', 'pickupAt', 'sequence'], { where: LIVE_STATUS_SQL })
@Index('booking_pickup_idx', ['pickupAt'], { where: '"confirmedAt" IS NOT NULL' })
@Index('booking_live_pickup_idx', ['pickupAt'], { where: `status IN ('confirmed', 'picked_up')` })
@Index('booking_phone_idx', ['renterPhone', 'pickupAt'], { where: '"confirmedAt" IS NOT NULL' })
// A trigram index, defined in its migration because TypeORM cannot express operator classes.
@Index('booking_search_idx', { synchronize: false })
@Index('booking_on_road_idx', { synchronize: false })
@Index('booking_picked_up_at_idx', ['pickedUpAt'], { where: '"pickedUpAt" IS NOT NULL' })
@Index('booking_returned_at_idx', ['returnedAt'], { where: '"returnedAt" IS NOT NULL' })
@Index('booking_cancelled_at_idx', ['endedAt'], { where: `status = 'cancelled'` })
@Check('booking_status_check', buildEnumCheck('status', BOOKING_STATUSES))
@Check('booking_end_reason_check', buildEnumCheck('endReason', END_REASONS))
@Check('booking_dates_check', '"pickupAt" < "returnAt"')
@Check(
  'booking_amounts_check',
  'LEAST("rental", "gearTotal", "gst", "deposit", "advance", "balance") >= 0',
)
@Check(
  'booking_total_check',
  '"total" = "rental" + "gearTotal" + "gst" AND "total" = "advance" + "balance"',
)
export class BookingEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  /** Creation order. Unlike `createdAt`, it has no ties. */
  @Column('integer', { generated: 'increment' }) sequence!: number;
  @Column('text') code!: string;
  @Column('text') status!: BookingStatus;

  @Column('uuid') userId!: string;
  @Column('text', { nullable: true }) renterName!: string | null;
  @Column('text', { nullable: true }) renterPhone!: string | null;
  @Column('date', { nullable: true }) renterDateOfBirth!: string | null;

  @Column('uuid') vehicleId!: string;
  @Column('text') vehicleModel!: string;
  @Column('text') vehicleType!: VehicleType;
  @Column('text') vehiclePlate!: string;
  @Column('text') licenceCategory!: LicenceCategory;

  @Column('timestamptz') pickupAt!: Date;
  @Column('timestamptz') returnAt!: Date;
  /** `pickupAt`, or the handover of this vehicle after an early pickup or a mid-ride swap. */
  @Column('timestamptz') occupiedFrom!: Date;
  /** One service buffer after the return. Stored because `timestamptz + interval` has no index. */
  @Column('timestamptz') bufferEndsAt!: Date;

  @Column('integer') dayRate!: number;
  @Column('integer') weekRate!: number;
  @Column('double precision') gstRatePercent!: number;
  @Column('integer') freeCancelHours!: number;
  @Column('integer') halfRefundHours!: number;

  @Column('integer') days!: number;
  @Column('integer') rental!: number;
  @Column('integer') gearTotal!: number;
  @Column('integer') gst!: number;
  @Column('integer') total!: number;
  @Column('integer') deposit!: number;
  @Column('integer') advance!: number;
  @Column('integer') balance!: number;

  @Column('timestamptz') createdAt!: Date;
  /** The staff member who made a counter booking, and their name at that time. */
  @Column('uuid', { nullable: true }) createdById!: string | null;
  @Column('text', { nullable: true }) createdBy!: string | null;
  @Column('timestamptz') holdExpiresAt!: Date;
  @Column('timestamptz', { nullable: true }) confirmedAt!: Date | null;
  @Column('timestamptz', { nullable: true }) pickedUpAt!: Date | null;
  @Column('timestamptz', { nullable: true }) returnedAt!: Date | null;

  @Column('timestamptz', { nullable: true }) endedAt!: Date | null;
  @Column('text', { nullable: true }) endReason!: EndReason | null;
  @Column('uuid', { nullable: true }) endedById!: string | null;
  @Column('text', { nullable: true }) endedBy!: string | null;
  @Column('text', { nullable: true }) endNote!: string | null;
}
