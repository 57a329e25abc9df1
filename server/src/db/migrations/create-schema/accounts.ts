export const ACCOUNTS_SQL = `
  CREATE TABLE "app_user" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "phone" text,
    "name" text,
    "dateOfBirth" date,
    "role" text NOT NULL DEFAULT 'renter',
    "createdAt" timestamptz NOT NULL,
    CONSTRAINT "PK_22a5c4a3d9b2fb8e4e73fc4ada1" PRIMARY KEY ("id"),
    CONSTRAINT "app_user_phone_key" UNIQUE ("phone"),
    CONSTRAINT "app_user_role_check" CHECK ("role" IN ('renter', 'staff'))
  );

  CREATE TABLE "session" (
    "tokenHash" text NOT NULL,
    "userId" uuid NOT NULL,
    "lastUsedAt" timestamptz NOT NULL,
    CONSTRAINT "PK_ff3b5bfd0767bd32942e5ccaad0" PRIMARY KEY ("tokenHash"),
    CONSTRAINT "session_user_fkey" FOREIGN KEY ("userId") REFERENCES "app_user"
  );
  CREATE INDEX "session_user_idx" ON "session" ("userId");

  CREATE TABLE "sign_in_code" (
    "phone" text NOT NULL,
    "codeHash" text NOT NULL,
    "expiresAt" timestamptz NOT NULL,
    CONSTRAINT "PK_3ffcc2b9e6cbfc6930f530d3708" PRIMARY KEY ("phone")
  );

  CREATE TABLE "rate_limit" (
    "key" varchar(255) NOT NULL,
    "points" integer NOT NULL DEFAULT 0,
    "expire" bigint,
    CONSTRAINT "PK_e6c0c0608decdf78e4d4b263397" PRIMARY KEY ("key")
  );
`;
