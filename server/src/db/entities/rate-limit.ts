import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The table that rate-limiter-flexible reads and writes. The library fixes the column order. */
@Entity('rate_limit')
export class RateLimitEntity {
  @PrimaryColumn('varchar', { length: 255 }) key!: string;
  @Column('integer', { default: 0 }) points!: number;
  @Column('bigint', { nullable: true }) expire!: string | null;
}
