import {
  LICENCE_CATEGORIES,
  type LicenceCategory,
  VEHICLE_TYPES,
  type VehicleType,
} from '@zoji/core';
import { Check, Column, Entity, PrimaryGeneratedColumn, Unique } from 'typeorm';

import { buildEnumCheck } from '../check-constraints';

export const UNIQUE_PLATE_CONSTRAINT = 'vehicle_plate_key';

@Entity('vehicle')
@Unique(UNIQUE_PLATE_CONSTRAINT, ['normalizedPlate'])
@Check('vehicle_type_check', buildEnumCheck('type', VEHICLE_TYPES))
@Check('vehicle_licence_check', buildEnumCheck('licenceCategory', LICENCE_CATEGORIES))
@Check('vehicle_rates_check', '"dayRate" > 0 AND "weekRate" > 0 AND "deposit" >= 0')
export class VehicleEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('integer', { generated: 'increment' }) sequence!: number;
  @Column('text') model!: string;
  @Column('text') type!: VehicleType;
  @Column('text') licenceCategory!: LicenceCategory;
  @Column('text') plate!: string;
  @Column('text') normalizedPlate!: string;
  @Column('jsonb', { default: [] }) photos!: string[];
  @Column('integer') dayRate!: number;
  @Column('integer') weekRate!: number;
  @Column('integer') deposit!: number;
  @Column('boolean', { default: true }) active!: boolean;
  @Column('integer', { nullable: true }) engineCc!: number | null;
  @Column('integer', { nullable: true }) seatHeightMm!: number | null;
  @Column('double precision', { nullable: true }) tankLitres!: number | null;
  @Column('integer', { nullable: true }) weightKg!: number | null;
  @Column('date', { nullable: true }) insuranceExpiresOn!: string | null;
  @Column('date', { nullable: true }) registrationExpiresOn!: string | null;
  @Column('date', { nullable: true }) pollutionExpiresOn!: string | null;
}
