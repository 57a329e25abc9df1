import { Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn } from 'typeorm';

import { VehicleEntity } from './vehicle';

@Entity('block')
@ForeignKey(() => VehicleEntity, ['vehicleId'], ['id'], { name: 'block_vehicle_fkey' })
@Index('block_dates_idx', ['to', 'from'])
@Index('block_vehicle_idx', ['vehicleId', 'to'])
@Check('block_dates_check', '"from" <= "to"')
export class BlockEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') vehicleId!: string;
  @Column('date') from!: string;
  @Column('date') to!: string;
  @Column('text') reason!: string;
}
