export const MONEY_SQL = `
  CREATE TABLE "payment" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "sequence" serial,
    "bookingId" uuid NOT NULL,
    "kind" text NOT NULL,
    "status" text NOT NULL,
    "method" text NOT NULL,
    "amount" integer NOT NULL,
    "providerOrderId" text,
    "at" timestamptz NOT NULL,
    "isApplied" boolean NOT NULL DEFAULT false,
    "sourcePaymentId" uuid,
    "refundReason" text,
    "recordedById" uuid,
    "attemptCount" integer NOT NULL DEFAULT 0,
    "nextAttemptAt" timestamptz,
    CONSTRAINT "PK_fcaec7df5adf9cac408c686b2ab" PRIMARY KEY ("id"),
    CONSTRAINT "payment_booking_fkey" FOREIGN KEY ("bookingId") REFERENCES "booking",
    CONSTRAINT "payment_source_fkey" FOREIGN KEY ("sourcePaymentId") REFERENCES "payment",
    CONSTRAINT "payment_recorded_by_fkey" FOREIGN KEY ("recordedById") REFERENCES "app_user",
    CONSTRAINT "payment_source_check" CHECK (("kind" = 'refund') = ("sourcePaymentId" IS NOT NULL)),
    CONSTRAINT "payment_order_check"
      CHECK (("method" = 'online') = ("providerOrderId" IS NOT NULL)),
    CONSTRAINT "payment_amount_check" CHECK ("amount" >= 0),
    CONSTRAINT "payment_method_check" CHECK ("method" IN ('online', 'cash', 'upi', 'card')),
    CONSTRAINT "payment_status_check" CHECK ("status" IN ('pending', 'paid', 'failed', 'refunded')),
    CONSTRAINT "payment_kind_check" CHECK ("kind" IN ('advance', 'refund'))
  );
  CREATE INDEX "payment_next_attempt_idx" ON "payment" ("nextAttemptAt")
    WHERE "nextAttemptAt" IS NOT NULL;
  CREATE UNIQUE INDEX "payment_one_applied_idx" ON "payment" ("bookingId") WHERE "isApplied";
  CREATE UNIQUE INDEX "payment_order_idx" ON "payment" ("providerOrderId") WHERE kind = 'advance';
  CREATE INDEX "payment_booking_idx" ON "payment" ("bookingId");
  CREATE INDEX "payment_pending_refund_idx" ON "payment" ("sequence") WHERE kind = 'refund'
    AND status = 'pending';
  CREATE INDEX "payment_settled_idx" ON "payment" ("at") WHERE status IN ('paid', 'refunded');

  CREATE TABLE "receipt_series" (
    "kind" text NOT NULL,
    "financialYear" integer NOT NULL,
    "lastSerial" integer NOT NULL,
    CONSTRAINT "PK_08142228e3596d95faf3e7b308f" PRIMARY KEY ("kind", "financialYear")
  );

  CREATE TABLE "receipt" (
    "id" uuid NOT NULL DEFAULT gen_random_uuid(),
    "sequence" serial,
    "bookingId" uuid NOT NULL,
    "paymentId" uuid,
    "kind" text NOT NULL,
    "number" text NOT NULL,
    "amount" integer NOT NULL,
    "issuedAt" timestamptz NOT NULL,
    "snapshot" jsonb NOT NULL,
    CONSTRAINT "PK_b4b9ec7d164235fbba023da9832" PRIMARY KEY ("id"),
    CONSTRAINT "receipt_booking_fkey" FOREIGN KEY ("bookingId") REFERENCES "booking",
    CONSTRAINT "receipt_payment_fkey" FOREIGN KEY ("paymentId") REFERENCES "payment",
    CONSTRAINT "receipt_payment_key" UNIQUE ("paymentId"),
    CONSTRAINT "receipt_number_key" UNIQUE ("number"),
    CONSTRAINT "receipt_number_check" CHECK (length("number") <= 16),
    CONSTRAINT "receipt_payment_check" CHECK (("kind" = 'invoice') = ("paymentId" IS NULL)),
    CONSTRAINT "receipt_kind_check" CHECK ("kind" IN ('advance', 'refund', 'invoice'))
  );
  CREATE UNIQUE INDEX "receipt_one_invoice_idx" ON "receipt" ("bookingId") WHERE kind = 'invoice';
  CREATE INDEX "receipt_booking_idx" ON "receipt" ("bookingId");

  CREATE FUNCTION refuse_receipt_change() RETURNS trigger
    LANGUAGE plpgsql AS $$
      BEGIN
        RAISE EXCEPTION 'Issued receipts are immutable: % is not allowed.', TG_OP;
      END $$;
  CREATE TRIGGER "receipt_immutable" BEFORE UPDATE OR DELETE OR TRUNCATE ON "receipt"
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_receipt_change();
`;
