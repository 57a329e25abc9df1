import { HOUR_MS } from '@zoji/core';

import {
  createDuePickup,
  createDueReturn,
  createExtendedRide,
  createFutureBooking,
  createThreatenedPickup,
  recordPickup,
} from '../support/counter-scenarios';
import { defineScreen, expect, type ScreenFixtures } from './support/define-screen';

async function openPickup({ page, hub, openApp, t }: ScreenFixtures) {
  const { staff, booking } = await createDuePickup(hub);
  await openApp(`/staff/pickup/${booking.id}`, { session: staff });
  await expect(page.getByText(t('counter.pickup.documents'))).toBeVisible();
}

async function openLateReturn({ page, hub, openApp, t }: ScreenFixtures) {
  const { staff, booking } = await createDueReturn(hub, 3 * HOUR_MS);
  await openApp(`/staff/return/${booking.id}`, { session: staff });
  await page.getByLabel(t('common.stepper.decrease', { name: 'Touring jacket' })).click();
  await expect(page.getByText(t('counter.return.missing', { count: 1 }))).toBeVisible();
}

async function openCancelledBooking({ page, hub, openApp, t }: ScreenFixtures, screenName: string) {
  const { staff, booking } = await createFutureBooking(hub);
  await staff.api.request('POST /staff/bookings/:id/cancel', {
    params: { id: booking.id },
    body: { reason: 'hub', note: 'The pass is closed by snow.' },
  });
  await openApp(`/staff/${screenName}/${booking.id}`, { session: staff });
  await expect(page.getByText(t('counter.booking.cancelled.hub'), { exact: true })).toBeVisible();
}

defineScreen('pickup', async (fixtures) => {
  await openPickup(fixtures);
  await fixtures.page.getByRole('radio', { name: 'MCWG' }).click();
  await expect(fixtures.page.getByRole('radio', { checked: true })).toBeVisible();
});

defineScreen('pickup-incomplete', async (fixtures) => {
  const { page, t } = fixtures;
  await openPickup(fixtures);
  await page.getByRole('button', { name: t('counter.pickup.submit') }).click();
  await expect(page.getByText(t('counter.handover.incomplete'))).toBeVisible();
});

defineScreen('pickup-blocked', async ({ page, hub, openApp, t }) => {
  const { staff, booking } = await createThreatenedPickup(hub);
  await openApp(`/staff/pickup/${booking.id}`, { session: staff });
  await expect(page.getByText(t('counter.pickup.blocked'))).toBeVisible();
});

defineScreen('pickup-done', async ({ page, hub, openApp }) => {
  const { staff, booking } = await createDuePickup(hub);
  await recordPickup(staff, booking);
  await openApp(`/staff/pickup/${booking.id}`, { session: staff });
  await expect(page.getByTestId('handover-record')).toBeVisible();
});

defineScreen('pickup-cancelled', (fixtures) => openCancelledBooking(fixtures, 'pickup'));

defineScreen('return', openLateReturn);

defineScreen('return-done', async (fixtures) => {
  const { page, t } = fixtures;
  await openLateReturn(fixtures);
  await page.getByRole('button', { name: t('counter.return.submit') }).click();
  await expect(page.getByText(t('counter.stock.reduce', { stock: 4 }))).toBeVisible();
});

defineScreen('staff-booking', async ({ page, hub, openApp, t }) => {
  const { staff, booking } = await createDuePickup(hub);
  await openApp(`/staff/booking/${booking.id}`, { session: staff });
  await expect(page.getByText(t('counter.booking.startPickup'))).toBeVisible();
});

defineScreen('staff-booking-cancel', async ({ page, hub, openApp, t }) => {
  const { staff, booking } = await createFutureBooking(hub);
  await openApp(`/staff/booking/${booking.id}`, { session: staff });
  await page.getByRole('button', { name: t('counter.cancel.action') }).click();
  await expect(page.getByText(t('counter.cancel.refund'))).toBeVisible();
});

defineScreen('staff-booking-cancelled', (fixtures) => openCancelledBooking(fixtures, 'booking'));

defineScreen('return-extension', async ({ page, hub, openApp, t }) => {
  const { staff, booking } = await createExtendedRide(hub);
  await openApp(`/staff/return/${booking.id}`, { session: staff });
  await expect(page.getByText(t('counter.return.extension'))).toBeVisible();
});
