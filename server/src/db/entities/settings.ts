import type { Notice } from '@zoji/core/contract';
import { Check, Column, Entity, PrimaryColumn } from 'typeorm';

export const SETTINGS_ROW_ID = 1;

@Entity('settings')
@Check('settings_single_row_check', `"id" = ${SETTINGS_ROW_ID}`)
export class SettingsEntity {
  @PrimaryColumn('integer') id!: number;
  @Column('text', { default: 'Zoji hub' }) hubName!: string;
  @Column('text', { default: '' }) hubAddress!: string;
  @Column('double precision', { nullable: true }) hubLatitude!: number | null;
  @Column('double precision', { nullable: true }) hubLongitude!: number | null;
  @Column('text', { default: '' }) supportPhone!: string;
  @Column('text', { default: '08:00–22:00' }) supportHours!: string;
  @Column('double precision', { default: 18 }) gstRatePercent!: number;
  @Column('jsonb', { nullable: true }) notice!: Notice | null;
  @Column('text', { nullable: true }) gstin!: string | null;
  @Column('text', { nullable: true }) serviceCode!: string | null;
}
