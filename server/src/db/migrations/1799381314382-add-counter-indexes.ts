import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddCounterIndexes1799381314382 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE INDEX "booking_phone_idx" ON "booking"  ("renterPhone", "pickupAt") WHERE "confirmedAt" IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "booking_live_pickup_idx" ON "booking"  ("pickupAt") WHERE status IN ('confirmed', 'picked_up')`,
    );
    await queryRunner.query(
      `CREATE INDEX "booking_pickup_idx" ON "booking"  ("pickupAt") WHERE "confirmedAt" IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "payment_pending_refund_idx" ON "payment"  ("sequence") WHERE kind = 'refund' AND status = 'pending'`,
    );
    await queryRunner.query('CREATE EXTENSION IF NOT EXISTS pg_trgm');
    // Without fastupdate there is no pending list, which every search would scan in full.
    await queryRunner.query(`CREATE INDEX "booking_search_idx" ON "booking"
      USING gin ("renterName" gin_trgm_ops, "renterPhone" gin_trgm_ops, "code" gin_trgm_ops)
      WITH (fastupdate = off) WHERE "confirmedAt" IS NOT NULL`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP INDEX "public"."booking_search_idx"`);
    await queryRunner.query(`DROP INDEX "public"."payment_pending_refund_idx"`);
    await queryRunner.query(`DROP INDEX "public"."booking_pickup_idx"`);
    await queryRunner.query(`DROP INDEX "public"."booking_live_pickup_idx"`);
    await queryRunner.query(`DROP INDEX "public"."booking_phone_idx"`);
  }
}
