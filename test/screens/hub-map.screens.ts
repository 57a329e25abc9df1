import { defineScreen, expect } from './support/define-screen';

const LEH_HUB = {
  hubName: 'Zoji hub, Leh',
  hubAddress: 'Fort Road, Leh 194101',
  hubLatitude: 34.1642,
  hubLongitude: 77.5848,
};

defineScreen('hub-map', async ({ page, openApp }) => {
  await openApp('/hub-map');
  await expect(page.frameLocator('iframe').locator('.leaflet-tile-loaded').first()).toBeVisible();
});

defineScreen('hub-map-pin-outside', async ({ page, hub, openApp, t }) => {
  const json = { ...(await hub.guestApi.request('GET /settings')), ...LEH_HUB };
  await page.route('**/settings', (route) => route.fulfill({ json }));
  await openApp('/hub-map');
  await expect(page.getByText(t('map.unavailable.title'))).toBeVisible();
});
