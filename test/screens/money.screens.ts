import { createBusyMonth, createFinishedRide } from '../support/money-scenarios';
import { defineScreen, expect, type ScreenFixtures } from './support/define-screen';

/** The screens only read it, so all of a worker's screens share one month. */
let busyMonth: Awaited<ReturnType<typeof createBusyMonth>> | undefined;

async function openBusyDay({ page, hub, openApp }: ScreenFixtures) {
  busyMonth ??= await createBusyMonth(hub);
  await busyMonth.setDay(27);
  await openApp('/staff/money', { session: busyMonth.staff });
  await expect(page.getByTestId('money-refunds-owed')).toBeVisible();
}

async function openBusyMonth(fixtures: ScreenFixtures) {
  const { page, t } = fixtures;
  await openBusyDay(fixtures);
  await page.getByRole('tab', { name: t('money.period.month') }).click();
  await expect(page.getByTestId('money-takings').getByRole('img')).toBeVisible();
}

async function openEmptyDay({ hub, openApp }: ScreenFixtures) {
  await hub.setClock('2020-06-10T04:30:00Z');
  await openApp('/staff/money', { session: await hub.createStaff() });
}

async function openExportSheet(fixtures: ScreenFixtures) {
  const { page, t } = fixtures;
  await openEmptyDay(fixtures);
  await expect(page.getByText(t('money.empty.title'))).toBeVisible();
  await page.getByRole('button', { name: t('money.export.title') }).click();
  await expect(page.getByLabel(t('money.export.from'))).toBeVisible();
}

async function openReceipts({ page, hub, openApp }: ScreenFixtures) {
  const { renter, booking } = await createFinishedRide(hub);
  await openApp(`/booking/${booking.id}`, { session: renter });
  await page.getByTestId('receipt-list').scrollIntoViewIfNeeded();
}

defineScreen('money-day', openBusyDay);

defineScreen('money-month', openBusyMonth);

defineScreen('money-vehicles', async (fixtures) => {
  await openBusyMonth(fixtures);
  await fixtures.page.getByTestId('money-vehicles').scrollIntoViewIfNeeded();
});

defineScreen('money-method', async (fixtures) => {
  const { page, t } = fixtures;
  await openBusyDay(fixtures);
  await page.getByRole('button', { name: t('common.paymentMethod.cash') }).click();
  await expect(page.getByTestId('method-breakdown')).toBeVisible();
});

defineScreen('money-empty', async (fixtures) => {
  await openEmptyDay(fixtures);
  await expect(fixtures.page.getByText(fixtures.t('money.empty.title'))).toBeVisible();
});

defineScreen('money-calendar', async (fixtures) => {
  await openEmptyDay(fixtures);
  await fixtures.page.getByTestId('money-period').click();
  await expect(fixtures.page.getByTestId('day-2020-06-01')).toBeVisible();
});

defineScreen('money-loading', async (fixtures) => {
  await fixtures.network.stallApi(/^\/staff\/money/);
  await openEmptyDay(fixtures);
  await expect(fixtures.page.getByTestId('money-period')).toBeVisible();
});

defineScreen('money-error', async (fixtures) => {
  await fixtures.network.failApi(/^\/staff\/money/);
  await openEmptyDay(fixtures);
  await expect(fixtures.page.getByText(fixtures.t('common.loadFailed'))).toBeVisible();
});

defineScreen('money-offline', async ({ page, hub, openApp, network, t }) => {
  const { staff } = await createFinishedRide(hub);
  await openApp('/staff/money', { session: staff });
  await expect(page.getByTestId('money-drawer')).toContainText('₹4,200');
  await network.goOffline();
  await expect(page.getByText(t('money.outdated'))).toBeVisible();
});

defineScreen('money-export', openExportSheet);

defineScreen('money-export-error', async (fixtures) => {
  const { page, network, t } = fixtures;
  await network.failApi(/^\/staff\/money\/export/);
  await openExportSheet(fixtures);
  await page.getByRole('button', { name: t('money.export.submit') }).click();
  await expect(page.getByText(t('errors.api.unavailable'))).toBeVisible();
});

defineScreen('receipts', openReceipts);

defineScreen('receipts-offline', async (fixtures) => {
  await openReceipts(fixtures);
  await fixtures.network.goOffline();
  await fixtures.page.getByText(fixtures.t('money.receipts.offline')).scrollIntoViewIfNeeded();
});
