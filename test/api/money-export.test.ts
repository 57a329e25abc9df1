import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { formatBookingCode } from '@zoji/core';
import { MAX_CONCURRENT_EXPORTS } from '@zoji/server/http/limits';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { createReturnedBooking } from './support/counter-factories';
import { createConfirmedBooking, createHold, createRenter, createStaff } from './support/factories';
import { deleteAllBookings, readExport, requestExport } from './support/money-factories';
import {
  DEFAULT_NOW,
  queryDatabase,
  server,
  setClock,
  setUpTestServer,
} from './support/test-server';

setUpTestServer();

describe('content', () => {
  beforeEach(deleteAllBookings);

  test('an empty range gives a named file with a byte order mark and the header', async () => {
    const response = await requestExport('06-01', '06-30');
    expect(response.text).toMatch(/^\ufeff"Date","Time",[^\n]*\r\n$/);
    expect(response.headers).toMatchObject({
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': expect.stringContaining('Zoji-money-2027-06-01-to-2027-06-30.csv'),
    });
  });

  test('lists the entries of a ride in order, in hub time, with their documents', async () => {
    const { booking } = await createReturnedBooking(undefined, undefined, {
      depositReturned: 420_050,
      notes: 'Broken mirror',
    });
    const records = await readExport('06-01', '06-30');
    expect(records.map((record) => Object.values(record).slice(0, 9).join('|'))).toEqual([
      '2027-06-01|10:00|Advance|Online|1460.00||||ADV-2728-00001',
      '2027-06-10|10:00|Balance|Cash|4381.00||||',
      '2027-06-10|10:00|Deposit collected|Cash|5000.00||||',
      '2027-06-13|10:00|Deposit returned|Cash|-4200.50||||',
      '2027-06-13|10:00|Kept from deposit|Cash||799.50|||',
      '2027-06-13|10:00|Invoice||||5841.00|891.00|INV-2728-00001',
    ]);
    expect(records[0].Booking).toBe(formatBookingCode(booking.code));
  });

  test('a negative amount is written as a bare number', async () => {
    await createReturnedBooking();
    expect((await requestExport('06-13')).text).toContain('"Cash",-5000.00,');
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['+1+1', "'+1+1"],
    ['-1+1', "'-1+1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['Sample, "A"', 'Sample, "A"'],
    ['नमूना यात्री', 'नमूना यात्री'],
  ])('the name %s is written as the text %s', async (name, expected) => {
    await createConfirmedBooking(undefined, await createRenter({ name }));
    expect((await readExport('06-01'))[0].Renter).toBe(expected);
  });
});

describe('streaming', { timeout: 120_000 }, () => {
  // With the longest name, this is several times what the socket buffers can hold.
  const ROW_COUNT = 60_000;

  beforeAll(async () => {
    await deleteAllBookings();
    setClock(DEFAULT_NOW);
    const { booking } = await createHold(undefined, await createRenter({ name: 'क'.repeat(80) }));
    await queryDatabase(
      `INSERT INTO payment ("bookingId", kind, status, method, amount, at)
       SELECT $1, 'advance', 'paid', 'cash', 100, $2 FROM generate_series(1, $3)`,
      [booking.id, booking.createdAt, ROW_COUNT],
    );
  });

  async function startExport() {
    const { port } = server.http.address() as AddressInfo;
    const { token } = await createStaff();
    return get(`http://127.0.0.1:${port}/staff/money/export?from=2000-01-01&to=2099-12-31`, {
      headers: { authorization: `Bearer ${token}` },
    });
  }

  async function waitForOpenExports(expectedCount: number) {
    const listOpenExports = () =>
      queryDatabase(`SELECT pid FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid() AND backend_type = 'client backend'
          AND state <> 'idle' AND query LIKE '%receiptNumber%'`);
    await expect.poll(listOpenExports, { timeout: 20_000 }).toHaveLength(expectedCount);
  }

  async function waitForIdlePool() {
    const pool = server.context.dataSource.driver.master;
    await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
  }

  test('a client that pauses keeps the cursor open, and then receives every row', async () => {
    const [response] = (await once(await startExport(), 'response')) as [IncomingMessage];
    await waitForOpenExports(1);
    expect((await text(response)).trimEnd().split('\r\n')).toHaveLength(ROW_COUNT + 1);
  });

  test('a disconnect during the download closes the cursor and releases the connection', async () => {
    const [response] = await once(await startExport(), 'response');
    await waitForOpenExports(1);
    response.destroy();
    await waitForOpenExports(0);
    await waitForIdlePool();
  });

  test('stalled downloads cannot take more than their share of the pool', async () => {
    const responses: IncomingMessage[] = [];
    for (let index = 0; index <= MAX_CONCURRENT_EXPORTS; index += 1) {
      const [response] = await once(await startExport(), 'response');
      responses.push(response);
    }
    for (const response of responses) response.destroy();
    await waitForOpenExports(0);
    await waitForIdlePool();
    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200, 429]);
  });

  test('a disconnect before the first row releases the connection', async () => {
    await server.context.dataSource.transaction(async (manager) => {
      await manager.query('LOCK TABLE payment');
      const request = await startExport();
      await waitForOpenExports(1);
      await once(request.destroy(), 'error');
    });
    await waitForOpenExports(0);
    await waitForIdlePool();
  });
});
