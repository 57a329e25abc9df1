import { getButton } from '../browser/support/staff-forms';
import { createBusyFleet } from '../support/timeline-scenario';
import { defineScreen, expect } from './support/define-screen';
import { openOnSampleDay } from './support/sample-day';

defineScreen('timeline', async (fixtures) => {
  const { page } = fixtures;
  await openOnSampleDay(fixtures, '/staff/timeline');
  await expect(page.getByRole('button', { name: 'Sample renter' }).first()).toBeVisible();
});

defineScreen('timeline-search', async ({ page, hub, openApp, t }) => {
  const { staff } = await createBusyFleet(hub, 'Tourer');
  await openApp('/staff/timeline', { session: staff });
  await getButton(page, t('timeline.search')).click();
  await page.getByRole('searchbox').fill('Tourer');
  await expect(page.getByText('New tyres').first()).toBeVisible();
});

defineScreen('timeline-gap', async (fixtures) => {
  const { page, t } = fixtures;
  await openOnSampleDay(fixtures, '/staff/timeline');
  const name = new RegExp(t('timeline.gap.label', { vehicle: '.*', date: '.*' }));
  await getButton(page, name).first().click();
  await expect(getButton(page, t('timeline.gap.block'))).toBeVisible();
});

defineScreen('timeline-unblock', async (fixtures) => {
  const { page, t } = fixtures;
  await openOnSampleDay(fixtures, '/staff/timeline');
  await getButton(page, /New tyres and chain/).click();
  await expect(page.getByText(t('catalogue.blocks.unblockMessage'))).toBeVisible();
});

defineScreen('timeline-loading', async ({ page, hub, openApp, network, t }) => {
  await network.stallApi(/timeline/);
  await openApp('/staff/timeline', { session: await hub.createStaff() });
  await expect(page.getByText(t('timeline.buffer'))).toBeVisible();
});

defineScreen('timeline-error', async ({ page, hub, openApp, network, t }) => {
  await network.failApi(/timeline/);
  await openApp('/staff/timeline', { session: await hub.createStaff() });
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
});
