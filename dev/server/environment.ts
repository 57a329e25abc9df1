import { config } from 'dotenv';

config({ quiet: true });

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/zoji_dev';
