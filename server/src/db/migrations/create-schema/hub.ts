export const HUB_SQL = `
  CREATE TABLE "settings" (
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
    CONSTRAINT "PK_0669fe20e252eb692bf4d344975" PRIMARY KEY ("id"),
    CONSTRAINT "settings_single_row_check" CHECK ("id" = 1)
  );
  INSERT INTO "settings" ("id") VALUES (1);

  CREATE TABLE "photo" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "thumb" bytea NOT NULL,
    "card" bytea NOT NULL,
    "full" bytea NOT NULL,
    "createdAt" timestamptz NOT NULL,
    CONSTRAINT "PK_723fa50bf70dcfd06fb5a44d4ff" PRIMARY KEY ("id")
  );

  CREATE TABLE "vehicle" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "sequence" serial,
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
    CONSTRAINT "PK_187fa17ba39d367e5604b3d1ec9" PRIMARY KEY ("id"),
    CONSTRAINT "vehicle_plate_key" UNIQUE ("normalizedPlate"),
    CONSTRAINT "vehicle_rates_check" CHECK ("dayRate" > 0 AND "weekRate" > 0 AND "deposit" >= 0),
    CONSTRAINT "vehicle_licence_check" CHECK ("licenceCategory" IN ('MCWG', 'MCWOG')),
    CONSTRAINT "vehicle_type_check"
      CHECK ("type" IN ('adventure', 'classic', 'dualsport', 'scooter'))
  );

  CREATE TABLE "block" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "vehicleId" uuid NOT NULL,
    "from" date NOT NULL,
    "to" date NOT NULL,
    "reason" text NOT NULL,
    CONSTRAINT "PK_d0925763efb591c2e2ffb267572" PRIMARY KEY ("id"),
    CONSTRAINT "block_vehicle_fkey" FOREIGN KEY ("vehicleId") REFERENCES "vehicle",
    CONSTRAINT "block_dates_check" CHECK ("from" <= "to")
  );
  CREATE INDEX "block_vehicle_idx" ON "block" ("vehicleId", "to");
  CREATE INDEX "block_dates_idx" ON "block" ("to", "from");

  CREATE TABLE "gear_item" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "sequence" serial,
    "name" text NOT NULL,
    "group" text NOT NULL,
    "icon" text NOT NULL DEFAULT 'other',
    "dayRate" integer NOT NULL,
    "stock" integer NOT NULL,
    "active" boolean NOT NULL DEFAULT true,
    CONSTRAINT "PK_427f890ce899a79049e9a872cfb" PRIMARY KEY ("id"),
    CONSTRAINT "gear_item_amounts_check" CHECK ("dayRate" >= 0 AND "stock" >= 0),
    CONSTRAINT "gear_item_group_check" CHECK ("group" IN ('riding', 'camping'))
  );
`;
