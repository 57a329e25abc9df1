export const SUPPORT_SQL = `
  CREATE TABLE "support_message" (
    "userId" uuid NOT NULL,
    "id" uuid NOT NULL,
    "sequence" serial,
    "sender" text NOT NULL,
    "staffId" uuid,
    "staffName" text,
    "text" text NOT NULL,
    "bookingId" uuid,
    "createdAt" timestamptz NOT NULL,
    "isRead" boolean NOT NULL DEFAULT false,
    CONSTRAINT "PK_64777622bc861eed4f511606d5c" PRIMARY KEY ("userId", "id"),
    CONSTRAINT "support_message_user_fkey" FOREIGN KEY ("userId") REFERENCES "app_user",
    CONSTRAINT "support_message_staff_fkey" FOREIGN KEY ("staffId") REFERENCES "app_user",
    CONSTRAINT "support_message_booking_fkey" FOREIGN KEY ("bookingId") REFERENCES "booking",
    CONSTRAINT "support_message_staff_check" CHECK (("sender" = 'staff') = ("staffId" IS NOT NULL)),
    CONSTRAINT "support_message_sender_check" CHECK ("sender" IN ('renter', 'staff'))
  );
  CREATE INDEX "support_message_unread_idx" ON "support_message" ("userId", "sender")
    WHERE NOT "isRead";
  CREATE INDEX "support_message_thread_idx" ON "support_message" ("userId", "sequence");

  CREATE TABLE "support_thread" (
    "userId" uuid NOT NULL,
    "lastSequence" integer NOT NULL,
    "isUnread" boolean NOT NULL DEFAULT false,
    "bookingId" uuid,
    CONSTRAINT "PK_97b509726cbd54e56c9f970bacf" PRIMARY KEY ("userId"),
    CONSTRAINT "support_thread_user_fkey" FOREIGN KEY ("userId") REFERENCES "app_user",
    CONSTRAINT "support_thread_booking_fkey" FOREIGN KEY ("bookingId") REFERENCES "booking"
  );
  CREATE INDEX "support_thread_inbox_idx" ON "support_thread" ("isUnread", "lastSequence");
`;
