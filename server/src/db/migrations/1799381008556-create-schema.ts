import type { MigrationInterface, QueryRunner } from 'typeorm';

import { ACCOUNTS_SQL } from './create-schema/accounts';
import { BOOKINGS_SQL } from './create-schema/bookings';
import { HUB_SQL } from './create-schema/hub';
import { MONEY_SQL } from './create-schema/money';
import { SUPPORT_SQL } from './create-schema/support';

export class CreateSchema1799381008556 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('CREATE EXTENSION IF NOT EXISTS btree_gist');
    await queryRunner.query('CREATE EXTENSION IF NOT EXISTS pg_trgm');
    await queryRunner.query(ACCOUNTS_SQL);
    await queryRunner.query(HUB_SQL);
    await queryRunner.query(BOOKINGS_SQL);
    await queryRunner.query(MONEY_SQL);
    await queryRunner.query(SUPPORT_SQL);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE
        "app_user", "session", "sign_in_code", "rate_limit",
        "settings", "photo", "vehicle", "block", "gear_item",
        "booking", "booking_gear", "booking_change", "vehicle_swap", "counter_record",
        "payment", "receipt_series", "receipt",
        "support_message", "support_thread"`);
    await queryRunner.query('DROP FUNCTION refuse_receipt_change');
  }
}
