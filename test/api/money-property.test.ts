import {
  addHubDays,
  COUNTER_METHODS,
  DAY_MS,
  HOUR_MS,
  PAYMENT_METHODS,
  sumBy,
  toHubDate,
  toIsoString,
} from '@zoji/core';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import { changeBooking } from './support/change-factories';
import { postPickup, postReturn } from './support/counter-factories';
import { createConfirmedBooking, createStaff, createVehicle } from './support/factories';
import { createWalkIn, readExport, readReport } from './support/money-factories';
import {
  advanceClock,
  queryDatabase,
  server,
  setClock,
  setUpTestServer,
  toIso,
} from './support/test-server';

setUpTestServer();

const SEED = 2027;
const methodArbitrary = fc.constantFrom(...COUNTER_METHODS);
const scenarioArbitrary = fc.record({
  bookingHour: fc.nat(120),
  pickupDay: fc.nat(8),
  days: fc.integer({ min: 1, max: 12 }),
  dayRate: fc.integer({ min: 20_000, max: 300_000 }),
  advanceMethod: fc.oneof(fc.constant('online'), methodArbitrary),
  isShortened: fc.boolean(),
  outcome: fc.constantFrom('returned', 'extended', 'picked_up', 'cancelled', 'no_show'),
  cancelLeadHours: fc.constantFrom(72, 30, 3),
  methods: fc.tuple(methodArbitrary, methodArbitrary, methodArbitrary),
  depositKept: fc.oneof(fc.constant(0), fc.nat(500_000)),
});
const rangeArbitrary = fc
  .tuple(fc.nat(25), fc.nat(15))
  .map(([offset, length]) =>
    [offset, offset + length].map((days) => addHubDays('2027-06-01', days).slice(5)),
  );

/** What the test itself paid and received, recorded without reading the database. */
const journal: { date: string; field: string; method: string; amount: number }[] = [];
let staff;

function addEntry(field: string, method: string, amount: number) {
  journal.push({ date: toHubDate(server.context.clock()).slice(5), field, method, amount });
}

function moveClockTo(instant: string, offsetMs = 0) {
  advanceClock(Date.parse(instant) + offsetMs - server.context.clock());
}

/** An online refund has already been sent. A counter refund is paid out a day later. */
async function settleRefund(booking, amount: number, { advanceMethod, methods: [method] }) {
  if (amount === 0) return;
  if (advanceMethod === 'online') return addEntry('refunds', 'online', amount);
  advanceClock(DAY_MS);
  await staff
    .post(`/staff/refunds/${booking.payments.at(-1).id}/payout`)
    .send({ method })
    .expect(200);
  addEntry('refunds', method, amount);
}

async function runCancellation(booking, renter, scenario) {
  const isNoShow = scenario.outcome === 'no_show';
  moveClockTo(booking.pickupAt, isNoShow ? DAY_MS : -scenario.cancelLeadHours * HOUR_MS);
  const request =
    renter && !isNoShow
      ? renter.post(`/bookings/${booking.id}/cancel`)
      : staff
          .post(`/staff/bookings/${booking.id}/cancel`)
          .send({ reason: isNoShow ? 'no_show' : 'hub' });
  const { body: cancelled } = await request.expect(200);
  const refund = cancelled.payments[booking.payments.length]?.amount ?? 0;
  addEntry('kept', scenario.advanceMethod, booking.advance - refund);
  await settleRefund(cancelled, refund, scenario);
}

async function runRide(booking, { outcome, methods, depositKept }) {
  const [balanceMethod, depositMethod, returnMethod] = methods;
  moveClockTo(booking.pickupAt);
  await postPickup(staff, booking, { balanceMethod, depositMethod }).expect(200);
  addEntry('balances', balanceMethod, booking.balance);
  addEntry('depositsCollected', depositMethod, booking.deposit);
  if (outcome === 'picked_up') return;

  const returnAt = toIsoString(
    Date.parse(booking.returnAt) + (outcome === 'extended' ? DAY_MS : 0),
  );
  const { total } = await changeBooking(staff, booking, { returnAt, renterAgreed: true });
  const depositReturned = booking.deposit - depositKept;
  moveClockTo(returnAt);
  await postReturn(staff, booking, {
    depositReturned,
    depositReturnMethod: returnMethod,
    extensionMethod: balanceMethod,
    notes: 'Checked',
  }).expect(200);
  addEntry('extensions', balanceMethod, total - booking.total);
  addEntry('depositsReturned', returnMethod, depositReturned);
  addEntry('kept', depositMethod, depositKept);
}

async function runScenario(scenario) {
  const { bookingHour, pickupDay, days, dayRate, advanceMethod } = scenario;
  const getInstant = (dayCount: number) => toIso('06-12 10:00', (pickupDay + dayCount) * DAY_MS);
  const { id: vehicleId } = await createVehicle({ dayRate, weekRate: 6 * dayRate });
  const trip = { vehicleId, pickupAt: getInstant(0), returnAt: getInstant(days) };

  setClock('06-01 00:00', bookingHour * HOUR_MS);
  const { renter, booking: original } =
    advanceMethod === 'online'
      ? await createConfirmedBooking(trip)
      : { renter: null, booking: await createWalkIn(staff, trip, advanceMethod) };
  addEntry('advances', advanceMethod, original.advance);

  const booking = await changeBooking(staff, original, {
    returnAt: getInstant(scenario.isShortened ? 1 : days),
  });
  await settleRefund(booking, original.advance - booking.advance, scenario);

  if (['cancelled', 'no_show'].includes(scenario.outcome))
    await runCancellation(booking, renter, scenario);
  else await runRide(booking, scenario);
}

function sumJournal([from, to]: string[], method?: string) {
  const entries = journal.filter(
    (entry) => entry.date >= from && entry.date <= to && (!method || entry.method === method),
  );
  const sumField = (field: string) =>
    sumBy(entries, (entry) => (entry.field === field ? entry.amount : 0));
  const fields = [
    'advances',
    'balances',
    'extensions',
    'refunds',
    'depositsCollected',
    'depositsReturned',
    'kept',
  ];
  const sums = Object.fromEntries(fields.map((field) => [field, sumField(field)]));
  const takings = sums.advances + sums.balances + sums.extensions - sums.refunds;
  return { ...sums, takings, net: takings + sums.depositsCollected - sums.depositsReturned };
}

function assertForAnyRange(check: (range: string[]) => Promise<void>) {
  return fc.assert(fc.asyncProperty(rangeArbitrary, check), { seed: SEED, numRuns: 25 });
}

beforeAll(async () => {
  staff = await createStaff();
  for (const scenario of fc.sample(scenarioArbitrary, { seed: SEED, numRuns: 40 }))
    await runScenario(scenario);
}, 180_000);

test('the generated history has every kind of entry', () => {
  expect(Object.values(sumJournal(['01-01', '12-31']))).not.toContain(0);
});

test('the report of any range equals the money that changed hands, by method', () =>
  assertForAnyRange(async (range) => {
    const { total, byMethod, kept } = await readReport(range[0], range[1]);
    expect({ ...total, kept: kept.total }).toEqual(sumJournal(range));
    for (const method of PAYMENT_METHODS) {
      expect({ ...byMethod[method], kept: kept.byMethod[method] }).toEqual(
        sumJournal(range, method),
      );
    }
  }));

test('the days and the vehicles of any range each add up to its takings', () =>
  assertForAnyRange(async (range) => {
    const { days, vehicles } = await readReport(range[0], range[1]);
    expect(sumBy(days, (day) => day.takings)).toBe(sumJournal(range).takings);
    expect(sumBy(vehicles, (vehicle) => vehicle.earnings)).toBe(sumJournal(range).takings);
  }));

test('the CSV of any range equals the money that changed hands, by method', () =>
  assertForAnyRange(async (range) => {
    const records = await readExport(range[0], range[1]);
    for (const method of PAYMENT_METHODS) {
      const rows = records.filter(({ Method }) => Method.toLowerCase() === method);
      const sumColumn = (column: string) =>
        sumBy(rows, (row) => Number(row[column].replace('.', '')));
      expect(sumJournal(range, method)).toMatchObject({
        net: sumColumn('Amount'),
        kept: sumColumn('Kept'),
      });
    }
  }));

test("the online totals equal the provider's", async () => {
  const { orders, refunds } = server.provider;
  expect((await readReport('01-01', '12-31')).byMethod.online).toMatchObject({
    advances: sumBy([...orders.values()], ({ amount }) => amount),
    refunds: sumBy([...refunds.values()], ({ amount }) => amount),
  });
});

test('every payment has a receipt for its amount', async () => {
  const rows = await queryDatabase(`SELECT DISTINCT payment.amount - receipt.amount AS difference
    FROM payment LEFT JOIN receipt ON "paymentId" = payment.id`);
  expect(rows).toEqual([{ difference: 0 }]);
});

test('the payments on every invoice add up to its total', async () => {
  const invoices = await queryDatabase(
    `SELECT amount, snapshot FROM receipt WHERE kind = 'invoice'`,
  );
  const amountsDue = invoices.map(
    ({ amount, snapshot }) => amount - sumBy(snapshot.payments, (payment) => payment.amount),
  );
  expect(new Set(amountsDue)).toEqual(new Set([0]));
});
