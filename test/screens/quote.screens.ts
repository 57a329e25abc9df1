import { finishPayment } from '../browser/support/checkout-steps';
import type { Account } from '../support/hub';
import { defineScreen, expect, type ScreenFixtures } from './support/define-screen';
import { getHubDate, openSampleVehicle } from './support/sample-trip';

async function openSampleQuote(fixtures: ScreenFixtures, session?: Account) {
  fixtures.guard.allowHttpStatus(400, 409);
  const sample = await openSampleVehicle(fixtures, session);
  await sample.flow.openQuote(...sample.dates, ['Riding jacket']);
  return sample;
}

defineScreen('quote', async (fixtures) => {
  const { flow } = await openSampleQuote(fixtures);
  await expect(flow.getTestId('price-total')).toBeVisible();
});

defineScreen('quote-checklist', async (fixtures) => {
  const { page, t } = fixtures;
  const { flow } = await openSampleQuote(fixtures);
  await page.getByRole('checkbox').first().check();
  await page.getByRole('checkbox').last().check();
  await flow.getButton(t('quote.book')).click();
  await expect(flow.getText(t('quote.checklist.required'))).toBeInViewport();
});

defineScreen('quote-under-age', async (fixtures) => {
  const { hub, t } = fixtures;
  const minor = await hub.createRenter({ dateOfBirth: await getHubDate(hub, -17 * 365) });
  const { flow } = await openSampleQuote(fixtures, minor);
  await expect(flow.getText(t('errors.api.under_age'))).toBeVisible();
});

defineScreen('quote-price-changed', async (fixtures) => {
  const { flow, vehicle, staff } = await openSampleQuote(
    fixtures,
    await fixtures.hub.createRenter(),
  );
  await staff.api.request('PATCH /staff/vehicles/:id', {
    params: { id: vehicle.id },
    body: { dayRate: 160_000 },
  });
  await flow.bookQuote();
  await expect(flow.getText(fixtures.t('quote.refusal.priceTitle'))).toBeVisible();
});

defineScreen('quote-clash', async (fixtures) => {
  const { flow, takeDates } = await openSampleQuote(fixtures, await fixtures.hub.createRenter());
  await takeDates();
  await flow.bookQuote();
  await flow.waitForCalendar();
  await expect(flow.getText(fixtures.t('errors.api.vehicle_unavailable'))).toBeVisible();
});

defineScreen('quote-gear-taken', async (fixtures) => {
  const { hub, guard, t } = fixtures;
  guard.allowHttpStatus(409);
  const item = await hub.createGear({ name: 'Rain suit' });
  const { flow, dates, staff } = await openSampleVehicle(fixtures, await hub.createRenter());
  await flow.openQuote(...dates, [item.name]);
  await staff.api.request('PATCH /staff/gear/:id', {
    params: { id: item.id },
    body: { active: false },
  });
  await flow.bookQuote();
  await expect(flow.getText(t('quote.refusal.gearTitle'))).toBeVisible();
});

defineScreen('quote-after-failed-payment', async (fixtures) => {
  const { flow, dates } = await openSampleVehicle(fixtures, await fixtures.hub.createRenter());
  await flow.openQuote(...dates);
  await flow.bookQuote();
  await finishPayment(fixtures.page, 'failed');
  await expect(flow.getButton(fixtures.t('quote.retryPayment'))).toBeVisible();
});

defineScreen('quote-signed-out-hold', async (fixtures) => {
  const { page, hub, guard, t } = fixtures;
  guard.allowHttpStatus(401, 409);
  const renter = await hub.createRenter();
  const { flow, dates } = await openSampleVehicle(fixtures, renter);
  await flow.openQuote(...dates);
  await flow.bookQuote();
  await finishPayment(page, 'failed');
  await expect(flow.getButton(t('quote.retryPayment'))).toBeVisible();
  await renter.api.request('POST /auth/sign-out');
  await page.reload();
  await expect(flow.getText(t('quote.signedOut.message'))).toBeVisible();
});

for (const step of ['gear', 'quote']) {
  defineScreen(`${step}-loading`, async (fixtures) => {
    const { page, network, openApp } = fixtures;
    const { flow, dates } = await openSampleVehicle(fixtures);
    await flow.openGear(...dates);
    // The skeleton shows only for a stored draft whose catalogue is not cached.
    await page.addInitScript(() => {
      const cacheKeys = Object.keys(localStorage).filter((key) => key.startsWith('zoji.query.'));
      for (const key of cacheKeys) localStorage.removeItem(key);
    });
    await network.stallApi(/^\/gear/);
    await openApp(`/booking/${step}`);
    await expect(page.getByRole('progressbar')).toBeVisible();
  });
}

defineScreen('quote-stale-dates', async (fixtures) => {
  const { page, hub, t } = fixtures;
  const { flow } = await openSampleQuote(fixtures);
  await hub.setClock(await hub.getHubInstant(5, '09:00'));
  await page.reload();
  await expect(flow.getText(t('quote.refusal.datesTitle'))).toBeVisible();
});

defineScreen('quote-offline', async (fixtures) => {
  const { flow } = await openSampleQuote(fixtures);
  await fixtures.network.goOffline();
  await expect(flow.getText(fixtures.t('quote.offline'))).toBeVisible();
});

defineScreen('quote-empty', async ({ page, openApp, t }) => {
  await openApp('/booking/quote');
  await expect(page.getByText(t('quote.empty.title'))).toBeVisible();
});
