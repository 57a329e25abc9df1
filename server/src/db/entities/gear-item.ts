import { GEAR_GROUPS, type GearGroup, type GearIconName } from '@zoji/core';
import { Check, Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

import { buildEnumCheck } from '../check-constraints';

@Entity('gear_item')
@Check('gear_item_group_check', buildEnumCheck('group', GEAR_GROUPS))
@Check('gear_item_amounts_check', '"dayRate" >= 0 AND "stock" >= 0')
export class GearItemEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('integer', { generated: 'increment' }) sequence!: number;
  @Column('text') name!: string;
  @Column('text') group!: GearGroup;
  @Column('text', { default: 'other' }) icon!: GearIconName;
  @Column('integer') dayRate!: number;
  @Column('integer') stock!: number;
  @Column('boolean', { default: true }) active!: boolean;
}
