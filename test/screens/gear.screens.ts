import { defineScreen, expect } from './support/define-screen';
import { openSampleVehicle } from './support/sample-trip';

defineScreen('gear', async (fixtures) => {
  const { flow, dates } = await openSampleVehicle(fixtures);
  await flow.openGear(...dates);
  await flow.addGear('Riding jacket', 'Saddlebags');
  await expect(flow.getText('₹6,266')).toBeVisible();
});

defineScreen('gear-unavailable', async (fixtures) => {
  const { flow, dates } = await openSampleVehicle(fixtures);
  await flow.openGear(...dates);
  await flow.addGear('Cookware');
  await expect(flow.getTestId('gear-Tent')).toContainText(fixtures.t('gear.unavailable'));
});

defineScreen('gear-unchecked', async (fixtures) => {
  const { flow, dates } = await openSampleVehicle(fixtures);
  await fixtures.network.failApi(/^\/gear/);
  await flow.openGear(...dates);
  await expect(flow.getText(fixtures.t('gear.unchecked'))).toBeVisible();
});

defineScreen('gear-empty', async (fixtures) => {
  await fixtures.page.route(
    (url) => url.pathname === '/gear',
    (route) => route.fulfill({ json: { items: [] } }),
  );
  const { flow, dates } = await openSampleVehicle(fixtures);
  await flow.openGear(...dates);
  await expect(flow.getText(fixtures.t('gear.empty.title'))).toBeVisible();
});
