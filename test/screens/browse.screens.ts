import { createBookingFlow } from '../browser/support/booking-flow';
import { defineScreen, expect, type ScreenFixtures } from './support/define-screen';
import { getHubDate, openSampleVehicle } from './support/sample-trip';

async function openFilteredBrowse({ page, hub, openApp, t }: ScreenFixtures) {
  await openApp();
  const flow = createBookingFlow(page, t);
  await flow.filterByDates(await getHubDate(hub, 5), await getHubDate(hub, 8));
  return flow;
}

defineScreen('browse', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByTestId('vehicle-card').first()).toBeVisible();
});

defineScreen('browse-dates-sheet', async ({ page, hub, openApp, t }) => {
  await openApp();
  const flow = createBookingFlow(page, t);
  await flow.getTestId('dates-filter').click();
  await flow.selectDays(await getHubDate(hub, 5), await getHubDate(hub, 8));
  await expect(flow.getButton(t('browse.dates.apply'))).toBeEnabled();
});

defineScreen('browse-with-dates', async (fixtures) => {
  const flow = await openFilteredBrowse(fixtures);
  await expect(flow.getText(fixtures.t('browse.free')).first()).toBeVisible();
});

defineScreen('browse-notice-and-saved-quote', async (fixtures) => {
  const { page, hub, openApp, t } = fixtures;
  const text = 'Zoji La is open to two-wheelers from 06:00 to 14:00 only.';
  const notice = { text, from: await getHubDate(hub, 0), to: await getHubDate(hub, 6) };
  const json = { ...(await hub.guestApi.request('GET /settings')), notice };
  await page.route('**/settings', (route) => route.fulfill({ json }));
  const { flow, dates } = await openSampleVehicle(fixtures);
  await flow.openQuote(...dates);
  await openApp();
  await expect(flow.getText(t('browse.savedQuote.resume'))).toBeVisible();
});

defineScreen('browse-offline', async (fixtures) => {
  const flow = await openFilteredBrowse(fixtures);
  await fixtures.network.goOffline();
  await expect(flow.getText(fixtures.t('browse.unchecked'))).toBeVisible();
});

defineScreen('browse-nothing-free', async (fixtures) => {
  await fixtures.page.route(/\/vehicles\?from/, (route) => route.fulfill({ json: { items: [] } }));
  const flow = await openFilteredBrowse(fixtures);
  await expect(flow.getText(fixtures.t('browse.nothingFree.message'))).toBeVisible();
});

defineScreen('browse-empty', async ({ page, openApp, t }) => {
  await page.route('**/vehicles', (route) => route.fulfill({ json: { items: [] } }));
  await openApp();
  await expect(page.getByText(t('browse.emptyFleet.title'))).toBeVisible();
});

defineScreen('browse-loading', async ({ page, openApp, network }) => {
  await network.stallApi(/^\/vehicles/);
  await openApp();
  await expect(page.getByRole('progressbar')).toBeVisible();
});

defineScreen('browse-error', async ({ page, openApp, network, t }) => {
  await network.failApi(/^\/vehicles/);
  await openApp();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
});
