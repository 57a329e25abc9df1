import { toHubInstant } from '../support/change-scenarios';
import { createChangeFlow } from './support/change-flow';
import { expect, test } from './support/fixtures';

test.beforeEach(({ hub }) => hub.setClock(toHubInstant('06-10 10:10')));

/** Opens the last step for a new bike from 20 to 21 June, as a gap in the fleet timeline does. */
async function openRenterStep({ page, hub, openApp, t }) {
  const flow = createChangeFlow(page, t);
  const vehicle = await hub.createVehicle();
  const staff = await hub.createStaff();
  await openApp(`/staff/walk-in?vehicleId=${vehicle.id}&date=2027-06-20`, { session: staff });
  for (const step of ['dates', 'vehicle', 'gear']) {
    await expect(page.getByRole('heading', { name: t(`walkIn.steps.${step}`) })).toBeVisible();
    await flow.goToNextStep();
  }
  return { flow, vehicle, staff };
}

test('a walk-in for the current slot leads straight to Pickup', async ({
  page,
  hub,
  openApp,
  t,
}) => {
  const flow = createChangeFlow(page, t);
  const vehicle = await hub.createVehicle();
  const jacket = await hub.createGear();
  const staff = await hub.createStaff();
  await openApp('/staff/walk-in', { session: staff });

  await flow.selectDay('2027-06-10');
  await flow.selectDay('2027-06-13');
  await flow.goToNextStep();
  await flow.selectVehicle(vehicle.plate);
  await flow.goToNextStep();
  await flow.pressButton(`Add ${jacket.name}`);
  await flow.goToNextStep();
  await flow.fillRenter();
  await page.getByRole('radio', { name: 'UPI' }).click();
  await flow.pressButton(t('walkIn.confirm'));

  await expect(page).toHaveURL(/\/staff\/pickup\//);
  const { items } = await staff.api.request('GET /staff/bookings', { query: { q: vehicle.plate } });
  expect(items).toMatchObject([
    {
      status: 'confirmed',
      total: 584_100,
      renter: { phone: '+442079460958' },
      payments: [{ status: 'paid', method: 'upi', amount: 146_000 }],
    },
  ]);
});

test("a phone booking appears in that number's account", async ({ page, hub, openApp, t }) => {
  const renter = await hub.createRenter();
  const { flow, vehicle } = await openRenterStep({ page, hub, openApp, t });
  await flow.fillRenter({ phone: renter.user.phone });
  await flow.pressButton(t('walkIn.confirm'));
  await expect(page).toHaveURL(/\/staff\/booking\//);

  await openApp('/bookings', { session: renter });

  await expect(page.getByText(vehicle.model)).toBeVisible();
});

test('a bike chosen in the timeline shows its whole plate', async ({ page, hub, openApp }) => {
  const { id, plate } = await hub.createVehicle();
  await openApp(`/staff/walk-in?vehicleId=${id}`, { session: await hub.createStaff() });

  await expect(page.getByText(plate)).toBeVisible();
});

test('a renter under 18 is refused at the date of birth', async ({ page, hub, openApp, t }) => {
  const { flow } = await openRenterStep({ page, hub, openApp, t });
  await flow.fillRenter({ dateOfBirth: '21062009' });

  await flow.pressButton(t('walkIn.confirm'));

  await expect(page.getByText('Renters must be 18 or over')).toBeVisible();
});

test('a retry after a lost reply opens the booking that was made', async ({
  page,
  hub,
  openApp,
  guard,
  t,
}) => {
  const { flow, vehicle, staff } = await openRenterStep({ page, hub, openApp, t });
  await flow.fillRenter();
  guard.allowHttpStatus(504);
  await page.route(
    '**/staff/bookings',
    async (route) => {
      await route.fetch();
      await route.fulfill({ status: 504 });
    },
    { times: 1 },
  );
  await flow.pressButton(t('walkIn.confirm'));
  await expect(page.getByText(t('errors.api.unavailable'))).toBeVisible();

  await flow.pressButton(t('walkIn.confirm'));

  await expect(page).toHaveURL(/\/staff\/booking\//);
  const { items } = await staff.api.request('GET /staff/bookings', { query: { q: vehicle.plate } });
  expect(items).toHaveLength(1);
});
