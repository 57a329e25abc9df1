import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddBookingChanges1799381567215 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`CREATE TABLE "booking_change" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "sequence" SERIAL NOT NULL,
      "bookingId" uuid NOT NULL,
      "at" TIMESTAMP WITH TIME ZONE NOT NULL,
      "changedById" uuid,
      "changedBy" text,
      "cause" text NOT NULL,
      "renterAgreed" boolean NOT NULL,
      "before" jsonb NOT NULL,
      "after" jsonb NOT NULL,
      "refund" integer NOT NULL,
      CONSTRAINT "booking_change_cause_check" CHECK ("cause" IN ('renter', 'hub')),
      CONSTRAINT "PK_5ab441bfa8875ab83953731bba6" PRIMARY KEY ("id"))`);
    await queryRunner.query(
      `CREATE INDEX "booking_change_booking_idx" ON "booking_change"  ("bookingId")`,
    );
    await queryRunner.query(`CREATE TABLE "vehicle_swap" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "bookingId" uuid NOT NULL,
      "vehicleId" uuid NOT NULL,
      "occupiedFrom" TIMESTAMP WITH TIME ZONE NOT NULL,
      "returnedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
      "bufferEndsAt" TIMESTAMP WITH TIME ZONE NOT NULL,
      "pickupOdometerKm" integer,
      "pickupFuelPercent" integer,
      "existingMarks" text NOT NULL,
      CONSTRAINT "PK_ce828196590d05fa3e6ac7c80d7" PRIMARY KEY ("id"))`);
    await queryRunner.query(
      `CREATE INDEX "vehicle_swap_buffer_idx" ON "vehicle_swap"  ("bufferEndsAt")`,
    );
    await queryRunner.query(
      `ALTER TABLE "booking_change" ADD CONSTRAINT "booking_change_changed_by_fkey" FOREIGN KEY ("changedById") REFERENCES "app_user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "booking_change" ADD CONSTRAINT "booking_change_booking_fkey" FOREIGN KEY ("bookingId") REFERENCES "booking"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "vehicle_swap" ADD CONSTRAINT "vehicle_swap_vehicle_fkey" FOREIGN KEY ("vehicleId") REFERENCES "vehicle"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "vehicle_swap" ADD CONSTRAINT "vehicle_swap_booking_fkey" FOREIGN KEY ("bookingId") REFERENCES "booking"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "vehicle_swap" DROP CONSTRAINT "vehicle_swap_booking_fkey"`,
    );
    await queryRunner.query(
      `ALTER TABLE "vehicle_swap" DROP CONSTRAINT "vehicle_swap_vehicle_fkey"`,
    );
    await queryRunner.query(
      `ALTER TABLE "booking_change" DROP CONSTRAINT "booking_change_booking_fkey"`,
    );
    await queryRunner.query(
      `ALTER TABLE "booking_change" DROP CONSTRAINT "booking_change_changed_by_fkey"`,
    );
    await queryRunner.query(`DROP INDEX "public"."vehicle_swap_buffer_idx"`);
    await queryRunner.query(`DROP TABLE "vehicle_swap"`);
    await queryRunner.query(`DROP INDEX "public"."booking_change_booking_idx"`);
    await queryRunner.query(`DROP TABLE "booking_change"`);
  }
}
