import { HOUR_MS, MINUTE_MS } from '@zoji/core';

import { detachSheetFromProvider, finishPayment } from '../browser/support/checkout-steps';
import { createBookingScenarios, SERVER_PHASES } from '../support/booking-scenarios';
import { defineScreen, expect, type ScreenFixtures } from './support/define-screen';

async function openPass(
  { page, hub, openApp, t }: ScreenFixtures,
  phase: (typeof SERVER_PHASES)[number],
) {
  const { renter, createByPhase } = await createBookingScenarios(hub);
  const booking = await createByPhase[phase]();
  await openApp(`/booking/${booking.id}`, { session: renter });
  await expect(page.getByRole('heading', { name: t(`bookings.headline.${phase}`) })).toBeVisible();
  return booking;
}

async function openPaymentSheet(fixtures: ScreenFixtures) {
  const { page, t } = fixtures;
  await openPass(fixtures, 'held');
  await page.getByRole('button', { name: t('payment.pay', { amount: '₹1,460' }) }).click();
  await expect(page.getByRole('radio', { name: 'UPI' })).toBeVisible();
}

async function openConfirmingPass(fixtures: ScreenFixtures) {
  const { page, t } = fixtures;
  await detachSheetFromProvider(page);
  await openPaymentSheet(fixtures);
  await finishPayment(page, 'unknown');
  await expect(page.getByRole('heading', { name: t('payment.confirming') })).toBeVisible();
}

for (const phase of SERVER_PHASES) {
  defineScreen(`pass-${phase.replaceAll('_', '-')}`, async (fixtures) => {
    await openPass(fixtures, phase);
  });
}

defineScreen('payment-sheet', openPaymentSheet);

defineScreen('pass-confirming', openConfirmingPass);

defineScreen('pass-confirming-delayed', async (fixtures) => {
  const { page, hub, t } = fixtures;
  await openConfirmingPass(fixtures);
  await hub.setClock(Date.now() + 2 * MINUTE_MS);
  await expect(page.getByText(t('payment.delayed.title'))).toBeVisible();
});

defineScreen('pass-payment-failed', async (fixtures) => {
  const { page, t } = fixtures;
  await openPaymentSheet(fixtures);
  await finishPayment(page, 'failed');
  await expect(page.getByText(t('payment.failed.title'))).toBeVisible();
});

defineScreen('pass-offline', async (fixtures) => {
  const { page, network, t } = fixtures;
  await openPass(fixtures, 'confirmed');
  await network.disconnectApi();
  await page.reload();
  await expect(page.getByText(t('bookings.pass.offline'))).toBeVisible();
});

defineScreen('pass-offline-after-return-time', async (fixtures) => {
  const { page, network, t } = fixtures;
  await openPass(fixtures, 'overdue');
  await network.goOffline();
  await expect(page.getByText(t('bookings.explanation.returnUnknown'))).toBeVisible();
});

defineScreen('pass-guest', async ({ page, openApp, t }) => {
  await openApp(`/booking/${crypto.randomUUID()}`);
  await expect(page.getByText(t('bookings.guest.passTitle'))).toBeVisible();
});

defineScreen('pass-not-found', async ({ page, hub, openApp, guard, t }) => {
  guard.allowHttpStatus(404);
  await openApp(`/booking/${crypto.randomUUID()}`, { session: await hub.createRenter() });
  await expect(page.getByText(t('bookings.notFound.title'))).toBeVisible();
});

for (const [rule, hoursToPickup] of Object.entries({ full: 72, half: 30, none: 5 })) {
  defineScreen(`cancel-refund-${rule}`, async (fixtures) => {
    const { page, hub, t } = fixtures;
    const booking = await openPass(fixtures, 'confirmed');
    await hub.setClock(Date.parse(booking.pickupAt) - hoursToPickup * HOUR_MS);
    await page.getByRole('button', { name: t('common.cancel'), exact: true }).click();
    await expect(page.getByTestId('refund-amount')).toBeVisible();
  });
}

defineScreen('cancel-hold', async (fixtures) => {
  const { page, t } = fixtures;
  await openPass(fixtures, 'held');
  await page.getByRole('button', { name: t('bookings.cancel.release') }).click();
  await expect(page.getByText(t('bookings.cancel.holdMessage'))).toBeVisible();
});

defineScreen('bookings-guest', async ({ page, openApp, t }) => {
  await openApp('/bookings');
  await expect(page.getByText(t('bookings.guest.title'))).toBeVisible();
});

defineScreen('bookings-empty', async ({ page, hub, openApp, t }) => {
  await openApp('/bookings', { session: await hub.createRenter() });
  await expect(page.getByText(t('bookings.empty.all.title'))).toBeVisible();
});

defineScreen('bookings-loading', async ({ page, hub, openApp, network }) => {
  await network.stallApi(/bookings\/mine/);
  await openApp('/bookings', { session: await hub.createRenter() });
  await expect(page.getByRole('progressbar')).toBeVisible();
});

defineScreen('bookings-error', async ({ page, hub, openApp, network, t }) => {
  await network.failApi(/bookings\/mine/);
  await openApp('/bookings', { session: await hub.createRenter() });
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
});

for (const phase of ['held', 'confirmed', 'overdue'] as const) {
  defineScreen(`bookings-${phase}`, async ({ page, hub, openApp }) => {
    const { renter, createByPhase } = await createBookingScenarios(hub);
    await createByPhase[phase]();
    await openApp('/bookings', { session: renter });
    await expect(page.getByTestId('booking-card')).toBeVisible();
  });
}

defineScreen('bookings-past', async ({ page, hub, openApp, t }) => {
  const { renter, createByPhase } = await createBookingScenarios(hub);
  for (const phase of ['expired', 'cancelled_by_hub', 'cancelled', 'returned'] as const) {
    await createByPhase[phase]();
  }
  await openApp('/bookings', { session: renter });
  await page.getByRole('tab', { name: t('bookings.tabs.past') }).click();
  await expect(page.getByTestId('booking-card')).toHaveCount(4);
});
