import { createChangeFlow } from '../browser/support/change-flow';
import { toHubInstant } from '../support/change-scenarios';
import { defineScreen, expect, type ScreenFixtures } from './support/define-screen';

async function selectDates({ page, hub, openApp, t }: ScreenFixtures) {
  const flow = createChangeFlow(page, t);
  await hub.setClock(toHubInstant('06-10 10:10'));
  await openApp('/staff/walk-in', { session: await hub.createStaff() });
  await flow.selectDay('2027-06-10');
  await flow.selectDay('2027-06-13');
  return flow;
}

async function selectVehicle(fixtures: ScreenFixtures) {
  const flow = await selectDates(fixtures);
  await flow.goToNextStep();
  await flow.vehicleOptions.first().click();
  return flow;
}

async function selectGear(fixtures: ScreenFixtures) {
  const flow = await selectVehicle(fixtures);
  await flow.goToNextStep();
  await flow.pressButton(fixtures.t('common.stepper.increase', { name: 'Riding jacket' }));
  return flow;
}

defineScreen('walk-in-dates', async (fixtures) => {
  const { page, t } = fixtures;
  await selectDates(fixtures);
  await expect(page.getByRole('button', { name: t('common.continue') })).toBeEnabled();
});

defineScreen('walk-in-bike', async (fixtures) => {
  const flow = await selectVehicle(fixtures);
  await expect(flow.vehicleOptions.first()).toBeChecked();
});

defineScreen('walk-in-bike-loading', async (fixtures) => {
  await fixtures.network.stallApi(/walk-in-options/);
  await (await selectDates(fixtures)).goToNextStep();
  await expect(
    fixtures.page.getByRole('progressbar', { name: fixtures.t('common.loading') }),
  ).toBeVisible();
});

defineScreen('walk-in-bike-empty', async (fixtures) => {
  const { page, t } = fixtures;
  await page.route(/walk-in-options/, (route) => route.fulfill({ json: { items: [] } }));
  await (await selectDates(fixtures)).goToNextStep();
  await expect(page.getByText(t('changes.noVehicles.title'))).toBeVisible();
});

defineScreen('walk-in-gear', async (fixtures) => {
  await selectGear(fixtures);
  await expect(fixtures.page.getByTestId('gear-Riding jacket')).toBeVisible();
});

defineScreen('walk-in-renter', async (fixtures) => {
  const flow = await selectGear(fixtures);
  await flow.goToNextStep();
  await flow.fillRenter();
  await expect(fixtures.page.getByTestId('price-total')).toBeVisible();
});

defineScreen('walk-in-renter-invalid', async (fixtures) => {
  const { page, t } = fixtures;
  const flow = await selectGear(fixtures);
  await flow.goToNextStep();
  await flow.fillRenter({ phone: '12345', dateOfBirth: '31021990' });
  await flow.pressButton(t('walkIn.confirm'));
  await expect(page.getByText(t('errors.field.invalid_phone'))).toBeVisible();
});
