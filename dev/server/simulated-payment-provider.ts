import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

import type { PaymentProvider, ProviderOrder } from '@zoji/server/adapters';
import pg from 'pg';

const SIGNATURE_HEADER = 'x-simulated-signature';

export interface SimulatedOrder extends ProviderOrder {
  refunded: number;
}

/** A provider that moves no money. Its orders are in PostgreSQL so that they survive a restart. */
export class SimulatedPaymentProvider implements PaymentProvider {
  private readonly signingKey = randomBytes(32);

  private constructor(private readonly pool: pg.Pool) {}

  static async connect(databaseUrl: string): Promise<SimulatedPaymentProvider> {
    const pool = new pg.Pool({ connectionString: databaseUrl, max: 4 });
    pool.on('error', (error) =>
      console.error(`Simulated provider lost an idle connection: ${error.message}`),
    );
    await pool.query(`
      CREATE TABLE IF NOT EXISTS zoji_dev.provider_order (
        id text PRIMARY KEY, amount integer NOT NULL, status text NOT NULL DEFAULT 'pending');
      CREATE TABLE IF NOT EXISTS zoji_dev.provider_refund (
        idempotency_key text PRIMARY KEY,
        order_id text NOT NULL REFERENCES zoji_dev.provider_order,
        amount integer NOT NULL)`);
    return new SimulatedPaymentProvider(pool);
  }

  async createOrder({ amount }: { amount: number }): Promise<{ orderId: string }> {
    const orderId = `order_${randomUUID()}`;
    await this.pool.query('INSERT INTO zoji_dev.provider_order VALUES ($1, $2)', [orderId, amount]);
    return { orderId };
  }

  async getOrder(orderId: string): Promise<SimulatedOrder> {
    const order = await this.findOrder(orderId);
    if (!order) throw new Error(`Unknown order ${orderId}.`);
    return order;
  }

  verifyNotification({
    rawBody,
    headers,
  }: {
    rawBody: Buffer;
    headers: IncomingHttpHeaders;
  }): Promise<{ orderId: string } | null> {
    const body = rawBody.toString();
    const isAuthentic = headers[SIGNATURE_HEADER] === this.signBody(body);
    return Promise.resolve(isAuthentic ? (JSON.parse(body) as { orderId: string }) : null);
  }

  async refund({
    orderId,
    amount,
    idempotencyKey,
  }: Parameters<PaymentProvider['refund']>[0]): Promise<void> {
    await this.pool.query(
      'INSERT INTO zoji_dev.provider_refund VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
      [idempotencyKey, orderId, amount],
    );
  }

  async findOrder(orderId: string): Promise<SimulatedOrder | undefined> {
    const { rows } = await this.pool.query<SimulatedOrder>(
      `SELECT status, amount,
         (SELECT coalesce(sum(amount), 0)::integer FROM zoji_dev.provider_refund WHERE order_id = id) AS refunded
       FROM zoji_dev.provider_order WHERE id = $1`,
      [orderId],
    );
    return rows[0];
  }

  /** A paid order stays paid, as it would at a real provider. */
  async setOrderStatus(orderId: string, status: 'paid' | 'failed'): Promise<void> {
    await this.pool.query(
      `UPDATE zoji_dev.provider_order SET status = $2 WHERE id = $1 AND status <> 'paid'`,
      [orderId, status],
    );
  }

  async sendNotification(orderId: string, apiUrl: string): Promise<void> {
    const body = JSON.stringify({ orderId });
    const headers = { [SIGNATURE_HEADER]: this.signBody(body) };
    const response = await fetch(`${apiUrl}/payments/notify`, { method: 'POST', body, headers });
    if (!response.ok) throw new Error(`POST /payments/notify answered ${response.status}.`);
  }

  private signBody(body: string): string {
    return createHmac('sha256', this.signingKey).update(body).digest('hex');
  }
}
