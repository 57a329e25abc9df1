import { withClient } from '../../../dev/server/prepare-database';

/** Makes the simulated provider reject every refund. Returns the function that ends the outage. */
export async function startRefundOutage(databaseUrl: string) {
  const alterRefundTable = (change: string) =>
    withClient(databaseUrl, (client) =>
      client.query(`ALTER TABLE zoji_dev.provider_refund ${change}`),
    );
  await alterRefundTable('ADD CONSTRAINT outage CHECK (false) NOT VALID');
  return () => alterRefundTable('DROP CONSTRAINT outage');
}
