import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddReceiptsAndReports1799381491561 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`CREATE TABLE "receipt" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "sequence" SERIAL NOT NULL,
      "bookingId" uuid NOT NULL,
      "paymentId" uuid,
      "kind" text NOT NULL,
      "number" text NOT NULL,
      "amount" integer NOT NULL,
      "issuedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
      "snapshot" jsonb NOT NULL,
      CONSTRAINT "receipt_payment_key" UNIQUE ("paymentId"),
      CONSTRAINT "receipt_number_key" UNIQUE ("number"),
      CONSTRAINT "receipt_number_check" CHECK (length("number") <= 16),
      CONSTRAINT "receipt_payment_check" CHECK (("kind" = 'invoice') = ("paymentId" IS NULL)),
      CONSTRAINT "receipt_kind_check" CHECK ("kind" IN ('advance', 'refund', 'invoice')),
      CONSTRAINT "PK_b4b9ec7d164235fbba023da9832" PRIMARY KEY ("id"))`);
    await queryRunner.query(
      `CREATE UNIQUE INDEX "receipt_one_invoice_idx" ON "receipt"  ("bookingId") WHERE kind = 'invoice'`,
    );
    await queryRunner.query(`CREATE INDEX "receipt_booking_idx" ON "receipt"  ("bookingId")`);
    await queryRunner.query(`CREATE TABLE "receipt_series" (
      "kind" text NOT NULL,
      "financialYear" integer NOT NULL,
      "lastSerial" integer NOT NULL,
      CONSTRAINT "PK_08142228e3596d95faf3e7b308f" PRIMARY KEY ("kind", "financialYear"))`);
    await queryRunner.query(
      `CREATE INDEX "booking_cancelled_at_idx" ON "booking"  ("endedAt") WHERE status = 'cancelled'`,
    );
    await queryRunner.query(
      `CREATE INDEX "booking_returned_at_idx" ON "booking"  ("returnedAt") WHERE "returnedAt" IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "booking_picked_up_at_idx" ON "booking"  ("pickedUpAt") WHERE "pickedUpAt" IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "payment_settled_idx" ON "payment"  ("at") WHERE status IN ('paid', 'refunded')`,
    );
    await queryRunner.query(
      `ALTER TABLE "receipt" ADD CONSTRAINT "receipt_payment_fkey" FOREIGN KEY ("paymentId") REFERENCES "payment"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "receipt" ADD CONSTRAINT "receipt_booking_fkey" FOREIGN KEY ("bookingId") REFERENCES "booking"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(`CREATE INDEX "booking_on_road_idx" ON "booking"
      USING gist (tstzrange(LEAST("pickedUpAt", "returnedAt"), "returnedAt"))
      WHERE "pickedUpAt" IS NOT NULL`);
    await queryRunner.query(`CREATE FUNCTION refuse_receipt_change() RETURNS trigger
      LANGUAGE plpgsql AS $$
      BEGIN
        RAISE EXCEPTION 'Issued receipts are immutable: % is not allowed.', TG_OP;
      END $$`);
    await queryRunner.query(`CREATE TRIGGER "receipt_immutable"
      BEFORE UPDATE OR DELETE OR TRUNCATE ON "receipt"
      FOR EACH STATEMENT EXECUTE FUNCTION refuse_receipt_change()`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP FUNCTION refuse_receipt_change CASCADE`);
    await queryRunner.query(`DROP INDEX "public"."booking_on_road_idx"`);
    await queryRunner.query(`ALTER TABLE "receipt" DROP CONSTRAINT "receipt_booking_fkey"`);
    await queryRunner.query(`ALTER TABLE "receipt" DROP CONSTRAINT "receipt_payment_fkey"`);
    await queryRunner.query(`DROP INDEX "public"."payment_settled_idx"`);
    await queryRunner.query(`DROP INDEX "public"."booking_picked_up_at_idx"`);
    await queryRunner.query(`DROP INDEX "public"."booking_returned_at_idx"`);
    await queryRunner.query(`DROP INDEX "public"."booking_cancelled_at_idx"`);
    await queryRunner.query(`DROP TABLE "receipt_series"`);
    await queryRunner.query(`DROP INDEX "public"."receipt_booking_idx"`);
    await queryRunner.query(`DROP INDEX "public"."receipt_one_invoice_idx"`);
    await queryRunner.query(`DROP TABLE "receipt"`);
  }
}
