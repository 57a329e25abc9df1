import { createBookingFlow } from '../browser/support/booking-flow';
import {
  enterCode,
  getWrongCode,
  requestCode,
  signIn,
  submitPhone,
} from '../browser/support/checkout-steps';
import { createPhoneNumber } from '../support/insert-account';
import { defineScreen, expect } from './support/define-screen';

defineScreen('sign-in-phone', async ({ page, openApp, t }) => {
  await openApp('/sign-in');
  await expect(page.getByLabel(t('auth.phone.label'))).toBeVisible();
});

defineScreen('sign-in-rate-limited', async ({ page, hub, openApp, guard, t }) => {
  const phone = createPhoneNumber();
  await hub.guestApi.request('POST /auth/otp', { body: { phone } });
  guard.allowHttpStatus(429);
  await openApp('/sign-in');
  await submitPhone(page, phone, t);
  await expect(page.getByRole('button', { name: t('auth.phone.haveCode') })).toBeVisible();
});

defineScreen('sign-in-wrong-code', async ({ page, openApp, guard, t }) => {
  guard.allowHttpStatus(400);
  await openApp('/sign-in');
  await enterCode(page, getWrongCode(await requestCode(page, createPhoneNumber(), t)), t);
  await expect(page.getByText(t('errors.api.wrong_code'))).toBeVisible();
});

defineScreen('sign-in-profile', async ({ page, openApp, guard, t }) => {
  guard.allowHttpStatus(400);
  await openApp('/sign-in');
  await signIn(page, createPhoneNumber(), t);
  await expect(page.getByLabel(t('auth.profile.name'))).toBeVisible();
});

defineScreen('sign-in-code-from-quote', async ({ page, hub, openApp, t }) => {
  await hub.setClock('2027-06-01T09:00:00+05:30');
  const vehicle = await hub.createVehicle({ model: 'Himalayan 411', type: 'adventure' });
  const flow = createBookingFlow(page, t);
  await openApp(`/vehicle/${vehicle.id}`);
  await flow.openQuote('2027-06-10', '2027-06-13');
  await flow.bookQuote();
  await enterCode(page, (await requestCode(page, createPhoneNumber(), t)).slice(0, 3), t);
  await expect(page.getByText(t('auth.quoteSaved'))).toBeVisible();
});
