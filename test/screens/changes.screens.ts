import { createChangeFlow } from '../browser/support/change-flow';
import { createJuneBooking, createJuneRide, toHubInstant } from '../support/change-scenarios';
import { defineScreen, expect, type ScreenFixtures } from './support/define-screen';

async function openAsRenter(
  { page, hub, openApp, t }: ScreenFixtures,
  createScenario = createJuneBooking,
) {
  const { renter, booking } = await createScenario(hub);
  const nextTrip = { vehicleId: booking.vehicleId, pickupAt: toHubInstant('06-20 10:00') };
  await hub.createPaidBooking(await hub.createRenter(), nextTrip);
  await openApp(`/booking/change/${booking.id}`, { session: renter });
  return { flow: createChangeFlow(page, t), booking };
}

async function openAsStaff({ page, hub, openApp, t }: ScreenFixtures, query = '') {
  const { staff, booking } = await createJuneBooking(hub);
  await openApp(`/staff/change/${booking.id}${query}`, { session: staff });
  return createChangeFlow(page, t);
}

function expectPreview({ page, t }: ScreenFixtures) {
  return expect(page.getByRole('button', { name: t('changes.review') })).toBeEnabled();
}

function expectReview({ page }: ScreenFixtures) {
  return expect(page.getByTestId('change-outcome')).toBeVisible();
}

defineScreen('change-dates', async (fixtures) => {
  const { flow } = await openAsRenter(fixtures);
  await flow.selectReturnOnly('2027-06-14');
  await expectPreview(fixtures);
});

defineScreen('change-bike', async (fixtures) => {
  const { flow } = await openAsRenter(fixtures);
  await flow.openTab(fixtures.t('changes.tabs.vehicleId'));
  await flow.vehicleOptions.nth(2).click();
  await expectPreview(fixtures);
});

defineScreen('change-review', async (fixtures) => {
  const { flow } = await openAsRenter(fixtures);
  await flow.selectReturnOnly('2027-06-14');
  await flow.openTab(fixtures.t('changes.tabs.vehicleId'));
  await flow.vehicleOptions.nth(3).click();
  await flow.openReview();
  await expectReview(fixtures);
});

defineScreen('change-gear-only', async ({ page, hub, openApp }) => {
  const { renter, booking } = await createJuneBooking(hub);
  await hub.setClock(toHubInstant('06-09 10:00'));
  await openApp(`/booking/change/${booking.id}`, { session: renter });
  await expect(page.getByTestId('gear-Touring jacket')).toBeVisible();
});

defineScreen('change-refused', async (fixtures) => {
  const { page, hub, guard, t } = fixtures;
  const { flow, booking } = await openAsRenter(fixtures);
  await expect(page.getByTestId('day-2027-06-15')).toBeEnabled();
  const pickupAt = toHubInstant('06-15 10:00');
  await hub.createHold(await hub.createRenter(), { vehicleId: booking.vehicleId, pickupAt });
  guard.allowHttpStatus(409);
  await flow.selectReturnOnly('2027-06-15');
  await expect(page.getByText(t('changes.errors.vehicle_unavailable'))).toBeVisible();
});

defineScreen('change-loading', async (fixtures) => {
  await fixtures.network.stallApi(/availability/);
  await openAsRenter(fixtures);
  await expect(fixtures.page.getByText(fixtures.t('changes.bookedTotal'))).toBeVisible();
});

defineScreen('change-error', async (fixtures) => {
  await fixtures.network.failApi(/availability/);
  await openAsRenter(fixtures);
  await expect(fixtures.page.getByText(fixtures.t('common.loadFailed'))).toBeVisible();
});

defineScreen('change-offline', async (fixtures) => {
  const { page, network, t } = fixtures;
  await openAsRenter(fixtures);
  await expect(page.getByTestId('day-2027-06-15')).toBeVisible();
  await network.goOffline();
  await expect(page.getByText(t('common.offline.actionDisabled'))).toBeVisible();
});

defineScreen('change-closed', async ({ page, hub, openApp, t }) => {
  const { renter, booking } = await createJuneBooking(hub);
  await renter.api.request('POST /bookings/:id/cancel', { params: { id: booking.id } });
  await openApp(`/booking/change/${booking.id}`, { session: renter });
  await expect(page.getByText(t('changes.final.title'))).toBeVisible();
});

defineScreen('change-extension', async (fixtures) => {
  const { flow } = await openAsRenter(fixtures, createJuneRide);
  await flow.selectDay('2027-06-15');
  await expectPreview(fixtures);
});

defineScreen('change-extension-review', async (fixtures) => {
  const { flow } = await openAsRenter(fixtures, createJuneRide);
  await flow.selectDay('2027-06-15');
  await flow.openReview();
  await expectReview(fixtures);
});

defineScreen('change-staff-move', async (fixtures) => {
  const flow = await openAsStaff(fixtures, '?cause=hub');
  await flow.vehicleOptions.nth(1).click();
  await expectPreview(fixtures);
});

defineScreen('change-staff-agreement', async (fixtures) => {
  const flow = await openAsStaff(fixtures);
  await flow.selectReturnOnly('2027-06-14');
  await flow.openReview();
  await expectReview(fixtures);
});

defineScreen('change-history', async ({ page, hub, openApp }) => {
  const { renter, staff, booking } = await createJuneBooking(hub);
  const spare = await hub.createVehicle({ model: 'Himalayan 411', type: 'adventure' });
  const params = { id: booking.id };
  await staff.api.request('POST /bookings/:id/change', {
    params,
    body: { returnAt: toHubInstant('06-14 10:00'), renterAgreed: true },
  });
  await staff.api.request('POST /bookings/:id/change', {
    params,
    body: { vehicleId: spare.id, cause: 'hub' },
  });
  await openApp(`/booking/${booking.id}`, { session: renter });
  await page.getByTestId('change-history').scrollIntoViewIfNeeded();
  await expect(page.getByTestId('change-history')).toBeInViewport();
});
