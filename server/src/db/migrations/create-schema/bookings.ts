export const BOOKINGS_SQL = `
  CREATE TABLE "booking" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "sequence" serial,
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
    "pickupAt" timestamptz NOT NULL,
    "returnAt" timestamptz NOT NULL,
    "occupiedFrom" timestamptz NOT NULL,
    "bufferEndsAt" timestamptz NOT NULL,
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
    "createdAt" timestamptz NOT NULL,
    "createdById" uuid,
    "createdBy" text,
    "holdExpiresAt" timestamptz NOT NULL,
    "confirmedAt" timestamptz,
    "pickedUpAt" timestamptz,
    "returnedAt" timestamptz,
    "endedAt" timestamptz,
    "endReason" text,
    "endedById" uuid,
    "endedBy" text,
    "endNote" text,
    CONSTRAINT "PK_49171efc69702ed84c812f33540" PRIMARY KEY ("id"),
    CONSTRAINT "booking_user_fkey" FOREIGN KEY ("userId") REFERENCES "app_user",
    CONSTRAINT "booking_vehicle_fkey" FOREIGN KEY ("vehicleId") REFERENCES "vehicle",
    CONSTRAINT "booking_created_by_fkey" FOREIGN KEY ("createdById") REFERENCES "app_user",
    CONSTRAINT "booking_ended_by_fkey" FOREIGN KEY ("endedById") REFERENCES "app_user",
    CONSTRAINT "booking_code_key" UNIQUE ("code"),
    CONSTRAINT "booking_total_check"
      CHECK ("total" = "rental" + "gearTotal" + "gst" AND "total" = "advance" + "balance"),
    CONSTRAINT "booking_amounts_check"
      CHECK (LEAST("rental", "gearTotal", "gst", "deposit", "advance", "balance") >= 0),
    CONSTRAINT "booking_dates_check" CHECK ("pickupAt" < "returnAt"),
    CONSTRAINT "booking_end_reason_check"
      CHECK ("endReason" IN ('timeout', 'replaced', 'renter', 'hub', 'no_show')),
    CONSTRAINT "booking_status_check"
      CHECK ("status" IN ('held', 'confirmed', 'picked_up', 'returned', 'cancelled', 'expired')),
    CONSTRAINT "booking_no_overlap"
      EXCLUDE USING gist (tstzrange("occupiedFrom", "bufferEndsAt") WITH &&, "vehicleId" WITH =)
      WHERE ("status" IN ('held', 'confirmed', 'picked_up'))
  );
  CREATE INDEX "booking_user_live_idx" ON "booking" ("userId", "pickupAt", "sequence")
    WHERE "status" IN ('held', 'confirmed', 'picked_up');
  CREATE INDEX "booking_user_created_idx" ON "booking" ("userId", "createdAt");
  CREATE INDEX "booking_user_idx" ON "booking" ("userId", "sequence");
  CREATE INDEX "booking_vehicle_idx" ON "booking" ("vehicleId", "bufferEndsAt");
  CREATE INDEX "booking_returned_idx" ON "booking" ("bufferEndsAt") WHERE status = 'returned';
  CREATE INDEX "booking_picked_up_idx" ON "booking" ("returnAt") WHERE status = 'picked_up';
  CREATE INDEX "booking_hold_expiry_idx" ON "booking" ("holdExpiresAt") WHERE status = 'held';
  CREATE UNIQUE INDEX "booking_one_hold_idx" ON "booking" ("userId") WHERE status = 'held';
  CREATE INDEX "booking_phone_idx" ON "booking" ("renterPhone", "pickupAt")
    WHERE "confirmedAt" IS NOT NULL;
  CREATE INDEX "booking_live_pickup_idx" ON "booking" ("pickupAt")
    WHERE status IN ('confirmed', 'picked_up');
  CREATE INDEX "booking_pickup_idx" ON "booking" ("pickupAt") WHERE "confirmedAt" IS NOT NULL;
  -- Without fastupdate there is no pending list, which every search would scan in full.
  CREATE INDEX "booking_search_idx" ON "booking"
    USING gin ("renterName" gin_trgm_ops, "renterPhone" gin_trgm_ops, "code" gin_trgm_ops)
    WITH (fastupdate = off) WHERE "confirmedAt" IS NOT NULL;
  CREATE INDEX "booking_cancelled_at_idx" ON "booking" ("endedAt") WHERE status = 'cancelled';
  CREATE INDEX "booking_returned_at_idx" ON "booking" ("returnedAt") WHERE "returnedAt" IS NOT NULL;
  CREATE INDEX "booking_picked_up_at_idx" ON "booking" ("pickedUpAt")
    WHERE "pickedUpAt" IS NOT NULL;
  CREATE INDEX "booking_on_road_idx" ON "booking"
    USING gist (tstzrange(LEAST("pickedUpAt", "returnedAt"), "returnedAt"))
    WHERE "pickedUpAt" IS NOT NULL;

  CREATE TABLE "booking_gear" (
    "bookingId" uuid NOT NULL,
    "gearItemId" uuid NOT NULL,
    "name" text NOT NULL,
    "icon" text NOT NULL,
    "dayRate" integer NOT NULL,
    "qty" integer NOT NULL,
    "lineTotal" integer NOT NULL,
    CONSTRAINT "PK_052b64b0693e281d168d3b00cfb" PRIMARY KEY ("bookingId", "gearItemId"),
    CONSTRAINT "booking_gear_booking_fkey" FOREIGN KEY ("bookingId") REFERENCES "booking",
    CONSTRAINT "booking_gear_item_fkey" FOREIGN KEY ("gearItemId") REFERENCES "gear_item",
    CONSTRAINT "booking_gear_amounts_check" CHECK ("qty" > 0 AND "lineTotal" >= 0)
  );

  CREATE TABLE "booking_change" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "sequence" serial,
    "bookingId" uuid NOT NULL,
    "at" timestamptz NOT NULL,
    "changedById" uuid,
    "changedBy" text,
    "cause" text NOT NULL,
    "renterAgreed" boolean NOT NULL,
    "before" jsonb NOT NULL,
    "after" jsonb NOT NULL,
    "refund" integer NOT NULL,
    CONSTRAINT "PK_5ab441bfa8875ab83953731bba6" PRIMARY KEY ("id"),
    CONSTRAINT "booking_change_booking_fkey" FOREIGN KEY ("bookingId") REFERENCES "booking",
    CONSTRAINT "booking_change_changed_by_fkey" FOREIGN KEY ("changedById") REFERENCES "app_user",
    CONSTRAINT "booking_change_cause_check" CHECK ("cause" IN ('renter', 'hub'))
  );
  CREATE INDEX "booking_change_booking_idx" ON "booking_change" ("bookingId");

  CREATE TABLE "vehicle_swap" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "bookingId" uuid NOT NULL,
    "vehicleId" uuid NOT NULL,
    "occupiedFrom" timestamptz NOT NULL,
    "returnedAt" timestamptz NOT NULL,
    "bufferEndsAt" timestamptz NOT NULL,
    "pickupOdometerKm" integer,
    "pickupFuelPercent" integer,
    "existingMarks" text NOT NULL,
    CONSTRAINT "PK_ce828196590d05fa3e6ac7c80d7" PRIMARY KEY ("id"),
    CONSTRAINT "vehicle_swap_booking_fkey" FOREIGN KEY ("bookingId") REFERENCES "booking",
    CONSTRAINT "vehicle_swap_vehicle_fkey" FOREIGN KEY ("vehicleId") REFERENCES "vehicle"
  );
  CREATE INDEX "vehicle_swap_buffer_idx" ON "vehicle_swap" ("bufferEndsAt");

  CREATE TABLE "counter_record" (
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
    "extensionCollected" integer NOT NULL DEFAULT 0,
    "extensionMethod" text,
    "depositReturned" integer,
    "depositReturnMethod" text,
    "returnOdometerKm" integer,
    "returnFuelPercent" integer,
    "missingGear" jsonb NOT NULL DEFAULT '[]',
    "notes" text NOT NULL DEFAULT '',
    CONSTRAINT "PK_00a7ac761d4c1adedc4d3d71d7d" PRIMARY KEY ("bookingId"),
    CONSTRAINT "counter_record_booking_fkey" FOREIGN KEY ("bookingId") REFERENCES "booking",
    CONSTRAINT "counter_record_pickup_by_fkey" FOREIGN KEY ("pickedUpById") REFERENCES "app_user",
    CONSTRAINT "counter_record_return_by_fkey" FOREIGN KEY ("returnedById") REFERENCES "app_user",
    CONSTRAINT "counter_record_deposit_check"
      CHECK ("depositReturned" BETWEEN 0 AND "depositCollected")
  );
`;
