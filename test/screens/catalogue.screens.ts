import { toHubDate } from '@zoji/core';

import { getButton, pickFiles, toJpegFile } from '../browser/support/staff-forms';
import { defineScreen, expect } from './support/define-screen';

defineScreen('catalogue', async ({ page, hub, openApp, t }) => {
  const staff = await hub.createStaff();
  const { items } = await staff.api.request('GET /staff/vehicles');
  items[1].insuranceExpiresOn = toHubDate(Date.parse(await hub.getHubInstant(12)));
  await page.route('**/staff/vehicles', (route) => route.fulfill({ json: { items } }));
  await openApp('/catalogue', { session: staff });
  await expect(page.getByText(t('counter.paper.insurance')).first()).toBeVisible();
});

defineScreen('catalogue-gear', async ({ page, hub, openApp }) => {
  await openApp('/catalogue?tab=gear', { session: await hub.createStaff() });
  await expect(page.getByText('Riding jacket')).toBeVisible();
});

defineScreen('catalogue-empty', async ({ page, hub, openApp, t }) => {
  await page.route('**/staff/vehicles', (route) => route.fulfill({ json: { items: [] } }));
  await openApp('/catalogue', { session: await hub.createStaff() });
  await expect(page.getByText(t('catalogue.vehicle.emptyTitle'))).toBeVisible();
});

defineScreen('catalogue-no-match', async ({ page, hub, openApp, t }) => {
  await openApp('/catalogue', { session: await hub.createStaff() });
  await page.getByRole('searchbox').fill('tractor');
  await expect(page.getByText(t('catalogue.noMatch.title'))).toBeVisible();
});

defineScreen('catalogue-loading', async ({ page, hub, openApp, network, t }) => {
  await network.stallApi(/staff\/vehicles/);
  await openApp('/catalogue', { session: await hub.createStaff() });
  await expect(page.getByText(t('catalogue.tagline'))).toBeVisible();
});

defineScreen('catalogue-error', async ({ page, hub, openApp, network, t }) => {
  await network.failApi(/staff\/vehicles/);
  await openApp('/catalogue', { session: await hub.createStaff() });
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
});

defineScreen('vehicle-form', async ({ page, hub, openApp, t }) => {
  const { items } = await hub.guestApi.request('GET /vehicles');
  await openApp(`/staff/vehicle/${items[0].id}`, { session: await hub.createStaff() });
  await expect(page.getByText(t('catalogue.photos.cover'))).toBeVisible();
});

defineScreen('vehicle-form-errors', async ({ page, hub, openApp, guard, t }) => {
  guard.allowHttpStatus(400);
  await openApp('/staff/vehicle/new', { session: await hub.createStaff() });
  await pickFiles(page, [toJpegFile(Buffer.from('no image'))], t('catalogue.photos.choose'));
  await expect(page.getByText(t('catalogue.photos.unreadable'))).toBeVisible();
  await getButton(page, t('catalogue.vehicle.add')).click();
  await expect(page.getByText(t('catalogue.form.hasErrors'))).toBeVisible();
});

defineScreen('vehicle-form-retired-offline', async ({ page, hub, openApp, network, t }) => {
  const { id } = await hub.createVehicle({ active: false });
  await openApp(`/staff/vehicle/${id}`, { session: await hub.createStaff() });
  await expect(page.getByText(t('catalogue.retirement.hidden'))).toBeVisible();
  await page.waitForLoadState('networkidle');
  await network.goOffline();
  await expect(page.getByText(t('common.offline.actionDisabled'))).toBeVisible();
});

defineScreen('vehicle-form-not-found', async ({ page, hub, openApp, t }) => {
  await openApp('/staff/vehicle/unknown', { session: await hub.createStaff() });
  await expect(page.getByText(t('common.notFound.title'))).toBeVisible();
});

defineScreen('vehicle-retire-conflict', async ({ page, hub, openApp, guard, t }) => {
  guard.allowHttpStatus(409);
  const { items } = await hub.guestApi.request('GET /vehicles');
  await openApp(`/staff/vehicle/${items[0].id}`, { session: await hub.createStaff() });
  await getButton(page, t('catalogue.vehicle.retire')).click();
  await getButton(page, t('catalogue.retirement.confirm')).click();
  await expect(page.getByText(t('catalogue.vehicle.conflictMessage'))).toBeVisible();
});

defineScreen('gear-form', async ({ page, hub, openApp, t }) => {
  const { items } = await hub.guestApi.request('GET /gear');
  await openApp(`/staff/gear/${items[0].id}`, { session: await hub.createStaff() });
  await expect(page.getByText(t('catalogue.gear.stockHint'))).toBeVisible();
});

defineScreen('blocks', async ({ page, hub, openApp }) => {
  const { items } = await hub.guestApi.request('GET /vehicles');
  const from = toHubDate(Date.parse(await hub.getHubInstant(3)));
  await openApp(`/staff/blocks/${items[0].id}?from=${from}`, { session: await hub.createStaff() });
  await expect(page.getByText('10,000 km service')).toBeVisible();
});

defineScreen('settings', async ({ page, hub, openApp }) => {
  await openApp('/staff/settings', { session: await hub.createStaff() });
  await expect(page.frameLocator('iframe:visible').locator('.tile path').first()).toBeAttached();
});

defineScreen('settings-loading', async ({ page, hub, openApp, network, t }) => {
  await network.stallApi(/settings/);
  await openApp('/staff/settings', { session: await hub.createStaff() });
  await expect(page.getByRole('heading', { name: t('settings.title') })).toBeVisible();
});
