import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSchema1799381008556 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('CREATE EXTENSION IF NOT EXISTS btree_gist');
    await queryRunner.query(`CREATE TABLE "vehicle" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "sequence" SERIAL NOT NULL,
      "model" text NOT NULL,
      "type" text NOT NULL,
      "licenceCategory" text NOT NULL,
      "plate" text NOT NULL,
      "normalizedPlate" text NOT NULL,
      "photos" jsonb NOT NULL DEFAULT '[]',
      "dayRate" integer NOT NULL,
      "weekRate" integer NOT NULL,
      "deposit" integer NOT NULL,
      "active" boolean NOT NULL DEFAULT true,
      "engineCc" integer,
      "seatHeightMm" integer,
      "tankLitres" double precision,
      "weightKg" integer,
      "insuranceExpiresOn" date,
      "registrationExpiresOn" date,
      "pollutionExpiresOn" date,
      CONSTRAINT "vehicle_plate_key" UNIQUE ("normalizedPlate"),
      CONSTRAINT "vehicle_rates_check" CHECK ("dayRate" > 0 AND "weekRate" > 0 AND "deposit" >= 0),
      CONSTRAINT "vehicle_licence_check" CHECK ("licenceCategory" IN ('MCWG', 'MCWOG')),
      CONSTRAINT "vehicle_type_check" CHECK ("type" IN ('adventure', 'classic', 'dualsport', 'scooter')),
      CONSTRAINT "PK_187fa17ba39d367e5604b3d1ec9" PRIMARY KEY ("id"))`);
    await queryRunner.query(`CREATE TABLE "block" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "vehicleId" uuid NOT NULL,
      "from" date NOT NULL,
      "to" date NOT NULL,
      "reason" text NOT NULL,
      CONSTRAINT "block_dates_check" CHECK ("from" <= "to"),
      CONSTRAINT "PK_d0925763efb591c2e2ffb267572" PRIMARY KEY ("id"))`);
    await queryRunner.query(`CREATE INDEX "block_vehicle_idx" ON "block"  ("vehicleId", "to")`);
    await queryRunner.query(`CREATE INDEX "block_dates_idx" ON "block"  ("to", "from")`);
    await queryRunner.query(`CREATE TABLE "app_user" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "phone" text,
      "name" text,
      "dateOfBirth" date,
      "role" text NOT NULL DEFAULT 'renter',
      "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
      CONSTRAINT "app_user_phone_key" UNIQUE ("phone"),
      CONSTRAINT "app_user_role_check" CHECK ("role" IN ('renter', 'staff')),
      CONSTRAINT "PK_22a5c4a3d9b2fb8e4e73fc4ada1" PRIMARY KEY ("id"))`);
    await queryRunner.query(`CREATE TABLE "booking" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "sequence" SERIAL NOT NULL,
      "code" text NOT NULL,
      "status" text NOT NULL,
      "userId" uuid NOT NULL,
      "renterName" text,
      "renterPhone" text,
      "renterDateOfBirth" date,
      "vehicleId" uuid NOT NULL,
      "vehicleModel" text NOT NULL,
      "vehicleType" text NOT NULL,
      "vehiclePlate" text NOT NULL,
      "licenceCategory" text NOT NULL,
      "pickupAt" TIMESTAMP WITH TIME ZONE NOT NULL,
      "returnAt" TIMESTAMP WITH TIME ZONE NOT NULL,
      "occupiedFrom" TIMESTAMP WITH TIME ZONE NOT NULL,
      "bufferEndsAt" TIMESTAMP WITH TIME ZONE NOT NULL,
      "dayRate" integer NOT NULL,
      "weekRate" integer NOT NULL,
      "gstRatePercent" double precision NOT NULL,
      "freeCancelHours" integer NOT NULL,
      "halfRefundHours" integer NOT NULL,
      "days" integer NOT NULL,
      "rental" integer NOT NULL,
      "gearTotal" integer NOT NULL,
      "gst" integer NOT NULL,
      "total" integer NOT NULL,
      "deposit" integer NOT NULL,
      "advance" integer NOT NULL,
      "balance" integer NOT NULL,
      "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
      "createdById" uuid,
      "createdBy" text,
      "holdExpiresAt" TIMESTAMP WITH TIME ZONE NOT NULL,
      "confirmedAt" TIMESTAMP WITH TIME ZONE,
      "pickedUpAt" TIMESTAMP WITH TIME ZONE,
      "returnedAt" TIMESTAMP WITH TIME ZONE,
      "endedAt" TIMESTAMP WITH TIME ZONE,
      "endReason" text,
      "endedById" uuid,
      "endedBy" text,
      "endNote" text,
      CONSTRAINT "booking_code_key" UNIQUE ("code"),
      CONSTRAINT "booking_total_check" CHECK ("total" = "rental" + "gearTotal" + "gst" AND "total" = "advance" + "balance"),
      CONSTRAINT "booking_amounts_check" CHECK (LEAST("rental", "gearTotal", "gst", "deposit", "advance", "balance") >= 0),
      CONSTRAINT "booking_dates_check" CHECK ("pickupAt" < "returnAt"),
      CONSTRAINT "booking_end_reason_check" CHECK ("endReason" IN ('timeout', 'replaced', 'renter', 'hub', 'no_show')),
      CONSTRAINT "booking_status_check" CHECK ("status" IN ('held', 'confirmed', 'picked_up', 'returned', 'cancelled', 'expired')),
      CONSTRAINT "booking_no_overlap" EXCLUDE USING gist (tstzrange("occupiedFrom", "bufferEndsAt") WITH &&,
      "vehicleId" WITH =) WHERE ("status" IN ('held', 'confirmed', 'picked_up')),
      CONSTRAINT "PK_49171efc69702ed84c812f33540" PRIMARY KEY ("id"))`);
    await queryRunner.query(
      `CREATE INDEX "booking_user_live_idx" ON "booking"  ("userId", "pickupAt", "sequence") WHERE "status" IN ('held', 'confirmed', 'picked_up')`,
    );
    await queryRunner.query(
      `CREATE INDEX "booking_user_created_idx" ON "booking"  ("userId", "createdAt")`,
    );
    await queryRunner.query(`CREATE INDEX "booking_user_idx" ON "booking"  ("userId", "sequence")`);
    await queryRunner.query(
      `CREATE INDEX "booking_vehicle_idx" ON "booking"  ("vehicleId", "bufferEndsAt")`,
    );
    await queryRunner.query(
      `CREATE INDEX "booking_returned_idx" ON "booking"  ("bufferEndsAt") WHERE status = 'returned'`,
    );
    await queryRunner.query(
      `CREATE INDEX "booking_picked_up_idx" ON "booking"  ("returnAt") WHERE status = 'picked_up'`,
    );
    await queryRunner.query(
      `CREATE INDEX "booking_hold_expiry_idx" ON "booking"  ("holdExpiresAt") WHERE status = 'held'`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "booking_one_hold_idx" ON "booking"  ("userId") WHERE status = 'held'`,
    );
    await queryRunner.query(`CREATE TABLE "gear_item" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "sequence" SERIAL NOT NULL,
      "name" text NOT NULL,
      "group" text NOT NULL,
      "icon" text NOT NULL DEFAULT 'other',
      "dayRate" integer NOT NULL,
      "stock" integer NOT NULL,
      "active" boolean NOT NULL DEFAULT true,
      CONSTRAINT "gear_item_amounts_check" CHECK ("dayRate" >= 0 AND "stock" >= 0),
      CONSTRAINT "gear_item_group_check" CHECK ("group" IN ('riding', 'camping')),
      CONSTRAINT "PK_427f890ce899a79049e9a872cfb" PRIMARY KEY ("id"))`);
    await queryRunner.query(`CREATE TABLE "booking_gear" (
      "bookingId" uuid NOT NULL,
      "gearItemId" uuid NOT NULL,
      "name" text NOT NULL,
      "icon" text NOT NULL,
      "dayRate" integer NOT NULL,
      "qty" integer NOT NULL,
      "lineTotal" integer NOT NULL,
      CONSTRAINT "booking_gear_amounts_check" CHECK ("qty" > 0 AND "lineTotal" >= 0),
      CONSTRAINT "PK_052b64b0693e281d168d3b00cfb" PRIMARY KEY ("bookingId", "gearItemId"))`);
    await queryRunner.query(`CREATE TABLE "counter_record" (
      "bookingId" uuid NOT NULL,
      "pickedUpById" uuid NOT NULL,
      "pickedUpBy" text NOT NULL,
      "licenceChecked" boolean NOT NULL,
      "licenceCategory" text NOT NULL,
      "idType" text NOT NULL,
      "balanceCollected" integer NOT NULL,
      "balanceMethod" text NOT NULL,
      "depositCollected" integer NOT NULL,
      "depositMethod" text NOT NULL,
      "pickupOdometerKm" integer,
      "pickupFuelPercent" integer,
      "existingMarks" text NOT NULL DEFAULT '',
      "returnedById" uuid,
      "returnedBy" text,
      "extensionCollected" integer NOT NULL DEFAULT '0',
      "extensionMethod" text,
      "depositReturned" integer,
      "depositReturnMethod" text,
      "returnOdometerKm" integer,
      "returnFuelPercent" integer,
      "missingGear" jsonb NOT NULL DEFAULT '[]',
      "notes" text NOT NULL DEFAULT '',
      CONSTRAINT "counter_record_deposit_check" CHECK ("depositReturned" BETWEEN 0 AND "depositCollected"),
      CONSTRAINT "PK_00a7ac761d4c1adedc4d3d71d7d" PRIMARY KEY ("bookingId"))`);
    await queryRunner.query(`CREATE TABLE "payment" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "sequence" SERIAL NOT NULL,
      "bookingId" uuid NOT NULL,
      "kind" text NOT NULL,
      "status" text NOT NULL,
      "method" text NOT NULL,
      "amount" integer NOT NULL,
      "providerOrderId" text,
      "at" TIMESTAMP WITH TIME ZONE NOT NULL,
      "isApplied" boolean NOT NULL DEFAULT false,
      "sourcePaymentId" uuid,
      "refundReason" text,
      "recordedById" uuid,
      "attemptCount" integer NOT NULL DEFAULT '0',
      "nextAttemptAt" TIMESTAMP WITH TIME ZONE,
      CONSTRAINT "payment_source_check" CHECK (("kind" = 'refund') = ("sourcePaymentId" IS NOT NULL)),
      CONSTRAINT "payment_order_check" CHECK (("method" = 'online') = ("providerOrderId" IS NOT NULL)),
      CONSTRAINT "payment_amount_check" CHECK ("amount" >= 0),
      CONSTRAINT "payment_method_check" CHECK ("method" IN ('online', 'cash', 'upi', 'card')),
      CONSTRAINT "payment_status_check" CHECK ("status" IN ('pending', 'paid', 'failed', 'refunded')),
      CONSTRAINT "payment_kind_check" CHECK ("kind" IN ('advance', 'refund')),
      CONSTRAINT "PK_fcaec7df5adf9cac408c686b2ab" PRIMARY KEY ("id"))`);
    await queryRunner.query(
      `CREATE INDEX "payment_next_attempt_idx" ON "payment"  ("nextAttemptAt") WHERE "nextAttemptAt" IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "payment_one_applied_idx" ON "payment"  ("bookingId") WHERE "isApplied"`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "payment_order_idx" ON "payment"  ("providerOrderId") WHERE kind = 'advance'`,
    );
    await queryRunner.query(`CREATE INDEX "payment_booking_idx" ON "payment"  ("bookingId")`);
    await queryRunner.query(`CREATE TABLE "photo" (
      "id" uuid NOT NULL DEFAULT gen_random_uuid(),
      "thumb" bytea NOT NULL,
      "card" bytea NOT NULL,
      "full" bytea NOT NULL,
      "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
      CONSTRAINT "PK_723fa50bf70dcfd06fb5a44d4ff" PRIMARY KEY ("id"))`);
    await queryRunner.query(`CREATE TABLE "rate_limit" (
      "key" character varying(255) NOT NULL,
      "points" integer NOT NULL DEFAULT '0',
      "expire" bigint,
      CONSTRAINT "PK_e6c0c0608decdf78e4d4b263397" PRIMARY KEY ("key"))`);
    await queryRunner.query(`CREATE TABLE "session" (
      "tokenHash" text NOT NULL,
      "userId" uuid NOT NULL,
      "lastUsedAt" TIMESTAMP WITH TIME ZONE NOT NULL,
      CONSTRAINT "PK_ff3b5bfd0767bd32942e5ccaad0" PRIMARY KEY ("tokenHash"))`);
    await queryRunner.query(`CREATE INDEX "session_user_idx" ON "session"  ("userId")`);
    await queryRunner.query(`CREATE TABLE "settings" (
      "id" integer NOT NULL,
      "hubName" text NOT NULL DEFAULT 'Zoji hub',
      "hubAddress" text NOT NULL DEFAULT '',
      "hubLatitude" double precision,
      "hubLongitude" double precision,
      "supportPhone" text NOT NULL DEFAULT '',
      "supportHours" text NOT NULL DEFAULT '08:00–22:00',
      "gstRatePercent" double precision NOT NULL DEFAULT '18',
      "notice" jsonb,
      "gstin" text,
      "serviceCode" text,
      CONSTRAINT "settings_single_row_check" CHECK ("id" = 1),
      CONSTRAINT "PK_0669fe20e252eb692bf4d344975" PRIMARY KEY ("id"))`);
    await queryRunner.query(`CREATE TABLE "sign_in_code" (
      "phone" text NOT NULL,
      "codeHash" text NOT NULL,
      "expiresAt" TIMESTAMP WITH TIME ZONE NOT NULL,
      CONSTRAINT "PK_3ffcc2b9e6cbfc6930f530d3708" PRIMARY KEY ("phone"))`);
    await queryRunner.query(
      `ALTER TABLE "block" ADD CONSTRAINT "block_vehicle_fkey" FOREIGN KEY ("vehicleId") REFERENCES "vehicle"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "booking" ADD CONSTRAINT "booking_ended_by_fkey" FOREIGN KEY ("endedById") REFERENCES "app_user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "booking" ADD CONSTRAINT "booking_created_by_fkey" FOREIGN KEY ("createdById") REFERENCES "app_user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "booking" ADD CONSTRAINT "booking_vehicle_fkey" FOREIGN KEY ("vehicleId") REFERENCES "vehicle"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "booking" ADD CONSTRAINT "booking_user_fkey" FOREIGN KEY ("userId") REFERENCES "app_user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "booking_gear" ADD CONSTRAINT "booking_gear_item_fkey" FOREIGN KEY ("gearItemId") REFERENCES "gear_item"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "booking_gear" ADD CONSTRAINT "booking_gear_booking_fkey" FOREIGN KEY ("bookingId") REFERENCES "booking"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "counter_record" ADD CONSTRAINT "counter_record_return_by_fkey" FOREIGN KEY ("returnedById") REFERENCES "app_user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "counter_record" ADD CONSTRAINT "counter_record_pickup_by_fkey" FOREIGN KEY ("pickedUpById") REFERENCES "app_user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "counter_record" ADD CONSTRAINT "counter_record_booking_fkey" FOREIGN KEY ("bookingId") REFERENCES "booking"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "payment" ADD CONSTRAINT "payment_recorded_by_fkey" FOREIGN KEY ("recordedById") REFERENCES "app_user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "payment" ADD CONSTRAINT "payment_source_fkey" FOREIGN KEY ("sourcePaymentId") REFERENCES "payment"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "payment" ADD CONSTRAINT "payment_booking_fkey" FOREIGN KEY ("bookingId") REFERENCES "booking"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "session" ADD CONSTRAINT "session_user_fkey" FOREIGN KEY ("userId") REFERENCES "app_user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query('INSERT INTO "settings" ("id") VALUES (1)');
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`ALTER TABLE "session" DROP CONSTRAINT "session_user_fkey"`);
    await queryRunner.query(`ALTER TABLE "payment" DROP CONSTRAINT "payment_booking_fkey"`);
    await queryRunner.query(`ALTER TABLE "payment" DROP CONSTRAINT "payment_source_fkey"`);
    await queryRunner.query(`ALTER TABLE "payment" DROP CONSTRAINT "payment_recorded_by_fkey"`);
    await queryRunner.query(
      `ALTER TABLE "counter_record" DROP CONSTRAINT "counter_record_booking_fkey"`,
    );
    await queryRunner.query(
      `ALTER TABLE "counter_record" DROP CONSTRAINT "counter_record_pickup_by_fkey"`,
    );
    await queryRunner.query(
      `ALTER TABLE "counter_record" DROP CONSTRAINT "counter_record_return_by_fkey"`,
    );
    await queryRunner.query(
      `ALTER TABLE "booking_gear" DROP CONSTRAINT "booking_gear_booking_fkey"`,
    );
    await queryRunner.query(`ALTER TABLE "booking_gear" DROP CONSTRAINT "booking_gear_item_fkey"`);
    await queryRunner.query(`ALTER TABLE "booking" DROP CONSTRAINT "booking_user_fkey"`);
    await queryRunner.query(`ALTER TABLE "booking" DROP CONSTRAINT "booking_vehicle_fkey"`);
    await queryRunner.query(`ALTER TABLE "booking" DROP CONSTRAINT "booking_created_by_fkey"`);
    await queryRunner.query(`ALTER TABLE "booking" DROP CONSTRAINT "booking_ended_by_fkey"`);
    await queryRunner.query(`ALTER TABLE "block" DROP CONSTRAINT "block_vehicle_fkey"`);
    await queryRunner.query(`DROP TABLE "sign_in_code"`);
    await queryRunner.query(`DROP TABLE "settings"`);
    await queryRunner.query(`DROP INDEX "public"."session_user_idx"`);
    await queryRunner.query(`DROP TABLE "session"`);
    await queryRunner.query(`DROP TABLE "rate_limit"`);
    await queryRunner.query(`DROP TABLE "photo"`);
    await queryRunner.query(`DROP INDEX "public"."payment_booking_idx"`);
    await queryRunner.query(`DROP INDEX "public"."payment_order_idx"`);
    await queryRunner.query(`DROP INDEX "public"."payment_one_applied_idx"`);
    await queryRunner.query(`DROP INDEX "public"."payment_next_attempt_idx"`);
    await queryRunner.query(`DROP TABLE "payment"`);
    await queryRunner.query(`DROP TABLE "counter_record"`);
    await queryRunner.query(`DROP TABLE "booking_gear"`);
    await queryRunner.query(`DROP TABLE "gear_item"`);
    await queryRunner.query(`DROP INDEX "public"."booking_one_hold_idx"`);
    await queryRunner.query(`DROP INDEX "public"."booking_hold_expiry_idx"`);
    await queryRunner.query(`DROP INDEX "public"."booking_picked_up_idx"`);
    await queryRunner.query(`DROP INDEX "public"."booking_returned_idx"`);
    await queryRunner.query(`DROP INDEX "public"."booking_vehicle_idx"`);
    await queryRunner.query(`DROP INDEX "public"."booking_user_idx"`);
    await queryRunner.query(`DROP INDEX "public"."booking_user_created_idx"`);
    await queryRunner.query(`DROP INDEX "public"."booking_user_live_idx"`);
    await queryRunner.query(`DROP TABLE "booking"`);
    await queryRunner.query(`DROP TABLE "app_user"`);
    await queryRunner.query(`DROP INDEX "public"."block_dates_idx"`);
    await queryRunner.query(`DROP INDEX "public"."block_vehicle_idx"`);
    await queryRunner.query(`DROP TABLE "block"`);
    await queryRunner.query(`DROP TABLE "vehicle"`);
  }
}
