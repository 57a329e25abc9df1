import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddSupport1799382280559 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`CREATE TABLE "support_message" (
      "userId" uuid NOT NULL,
      "id" uuid NOT NULL,
      "sequence" SERIAL NOT NULL,
      "sender" text NOT NULL,
      "staffId" uuid,
      "staffName" text,
      "text" text NOT NULL,
      "bookingId" uuid,
      "createdAt" TIMESTAMP WITH TIME ZONE NOT NULL,
      "isRead" boolean NOT NULL DEFAULT false,
      CONSTRAINT "support_message_staff_check" CHECK (("sender" = 'staff') = ("staffId" IS NOT NULL)),
      CONSTRAINT "support_message_sender_check" CHECK ("sender" IN ('renter', 'staff')),
      CONSTRAINT "PK_64777622bc861eed4f511606d5c" PRIMARY KEY ("userId", "id"))`);
    await queryRunner.query(
      `CREATE INDEX "support_message_unread_idx" ON "support_message"  ("userId", "sender") WHERE NOT "isRead"`,
    );
    await queryRunner.query(
      `CREATE INDEX "support_message_thread_idx" ON "support_message"  ("userId", "sequence")`,
    );
    await queryRunner.query(`CREATE TABLE "support_thread" (
      "userId" uuid NOT NULL,
      "lastSequence" integer NOT NULL,
      "isUnread" boolean NOT NULL DEFAULT false,
      "bookingId" uuid,
      CONSTRAINT "PK_97b509726cbd54e56c9f970bacf" PRIMARY KEY ("userId"))`);
    await queryRunner.query(
      `CREATE INDEX "support_thread_inbox_idx" ON "support_thread"  ("isUnread", "lastSequence")`,
    );
    await queryRunner.query(
      `ALTER TABLE "support_message" ADD CONSTRAINT "support_message_booking_fkey" FOREIGN KEY ("bookingId") REFERENCES "booking"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "support_message" ADD CONSTRAINT "support_message_staff_fkey" FOREIGN KEY ("staffId") REFERENCES "app_user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "support_message" ADD CONSTRAINT "support_message_user_fkey" FOREIGN KEY ("userId") REFERENCES "app_user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "support_thread" ADD CONSTRAINT "support_thread_booking_fkey" FOREIGN KEY ("bookingId") REFERENCES "booking"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "support_thread" ADD CONSTRAINT "support_thread_user_fkey" FOREIGN KEY ("userId") REFERENCES "app_user"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "support_thread" DROP CONSTRAINT "support_thread_user_fkey"`,
    );
    await queryRunner.query(
      `ALTER TABLE "support_thread" DROP CONSTRAINT "support_thread_booking_fkey"`,
    );
    await queryRunner.query(
      `ALTER TABLE "support_message" DROP CONSTRAINT "support_message_user_fkey"`,
    );
    await queryRunner.query(
      `ALTER TABLE "support_message" DROP CONSTRAINT "support_message_staff_fkey"`,
    );
    await queryRunner.query(
      `ALTER TABLE "support_message" DROP CONSTRAINT "support_message_booking_fkey"`,
    );
    await queryRunner.query(`DROP INDEX "public"."support_thread_inbox_idx"`);
    await queryRunner.query(`DROP TABLE "support_thread"`);
    await queryRunner.query(`DROP INDEX "public"."support_message_thread_idx"`);
    await queryRunner.query(`DROP INDEX "public"."support_message_unread_idx"`);
    await queryRunner.query(`DROP TABLE "support_message"`);
  }
}
