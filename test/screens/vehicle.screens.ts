import { defineScreen, expect } from './support/define-screen';
import { getHubDate, openSampleVehicle } from './support/sample-trip';

defineScreen('vehicle', async (fixtures) => {
  const { flow } = await openSampleVehicle(fixtures);
  await expect(flow.getButton(fixtures.t('vehicle.chooseDates'))).toBeVisible();
});

defineScreen('vehicle-with-dates', async (fixtures) => {
  const { flow, dates } = await openSampleVehicle(fixtures);
  await flow.selectDays(...dates);
  await expect(flow.getButton(fixtures.t('vehicle.addGear'))).toBeVisible();
});

defineScreen('vehicle-time-sheet', async (fixtures) => {
  const { flow, dates } = await openSampleVehicle(fixtures);
  await flow.selectDays(...dates);
  await flow.getHandover('pickup').click();
  await expect(fixtures.page.getByRole('radio', { name: '10:00' })).toBeChecked();
});

defineScreen('vehicle-saving', async (fixtures) => {
  const { flow, dates } = await openSampleVehicle(fixtures);
  await flow.selectDays(dates[0], await getHubDate(fixtures.hub, 9));
  await flow.selectTime('return', '12:00');
  await flow.getText(fixtures.t('vehicle.promises.papers.message')).scrollIntoViewIfNeeded();
  await expect(flow.getText(fixtures.t('vehicle.savings.accept'))).toBeVisible();
});

defineScreen('vehicle-taken', async (fixtures) => {
  const { page, t } = fixtures;
  const { flow, dates, takeDates } = await openSampleVehicle(fixtures);
  await flow.selectDays(...dates);
  await takeDates();
  await page.reload();
  await flow.getButton(t('quote.refusal.seeAlternatives')).click();
  await expect(flow.getText(t('vehicle.taken.nearest'))).toBeInViewport();
});

defineScreen('vehicle-offline', async (fixtures) => {
  const { flow } = await openSampleVehicle(fixtures);
  await fixtures.network.goOffline();
  await expect(flow.getText(fixtures.t('vehicle.unchecked'))).toBeVisible();
});

defineScreen('vehicle-retired', async ({ page, openApp, guard, t }) => {
  guard.allowHttpStatus(404);
  await openApp(`/vehicle/${crypto.randomUUID()}`);
  await expect(page.getByText(t('vehicle.retired.title'))).toBeVisible();
});

defineScreen('vehicle-loading', async ({ page, openApp, network }) => {
  await network.stallApi(/^\/vehicles/);
  await openApp(`/vehicle/${crypto.randomUUID()}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
});
