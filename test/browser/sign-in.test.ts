import { MINUTE_MS } from '@zoji/core';

import { createPhoneNumber } from '../support/insert-account';
import {
  enterCode,
  getWrongCode,
  requestCode,
  signIn,
  submitPhone,
  submitProfile,
} from './support/checkout-steps';
import { expect, test } from './support/fixtures';

const SIGN_IN_ROUTE = '/sign-in?returnTo=/bookings';

test('a new account returns to My bookings and sees the empty state', async ({
  page,
  openApp,
  guard,
}) => {
  guard.allowHttpStatus(400);
  await openApp('/bookings');
  await page.getByRole('button', { name: 'Booked before? Sign in' }).click();

  await signIn(page, createPhoneNumber());
  await submitProfile(page, 'नमूना ग्राहक', '20/04/1995');

  await expect(page.getByRole('heading', { name: 'No bookings yet' })).toBeVisible();
  await expect(page.getByTestId('test-sms')).toBeHidden();
  await page.getByRole('button', { name: 'Browse bikes' }).click();
  await expect(page.getByRole('tab', { name: 'Browse', selected: true })).toBeVisible();
});

test('sign-in returns to the screen that opened it after a reload', async ({
  page,
  hub,
  openApp,
}) => {
  const { user } = await hub.createRenter();
  await openApp('/bookings');
  await page.getByRole('button', { name: 'Booked before? Sign in' }).click();
  await expect(page.getByLabel('Mobile number')).toBeVisible();

  await page.reload();
  await signIn(page, user.phone);

  await expect(page.getByRole('heading', { name: 'No bookings yet' })).toBeVisible();
});

test('staff who sign in from Account land on Today', async ({ page, hub, openApp }) => {
  const { user } = await hub.createStaff();
  await openApp('/account');
  await page.getByRole('button', { name: /sign in/i }).click();

  await signIn(page, user.phone);

  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});

test('a number typed with a trunk prefix and a dash gets its code', async ({ page, openApp }) => {
  await openApp(SIGN_IN_ROUTE);

  await submitPhone(page, '091609-12345');

  await expect(page.getByText('Sent to +91 91609 12345')).toBeVisible();
});

test('a landline number is refused at its field', async ({ page, openApp }) => {
  await openApp(SIGN_IN_ROUTE);

  await submitPhone(page, '2234567895');

  await expect(page.getByRole('alert')).toContainText('Enter a valid mobile number');
});

test('a whole pasted SMS signs in', async ({ page, hub, openApp }) => {
  await openApp(SIGN_IN_ROUTE);
  const code = await requestCode(page, (await hub.createRenter()).user.phone);

  await enterCode(page, `Valid for 10 minutes: ${code} is your Zoji code`);

  await expect(page.getByRole('heading', { name: 'No bookings yet' })).toBeVisible();
});

test('a wrong code shows an error and leaves room for the right one', async ({
  page,
  hub,
  openApp,
  guard,
}) => {
  guard.allowHttpStatus(400);
  await openApp(SIGN_IN_ROUTE);
  const code = await requestCode(page, (await hub.createRenter()).user.phone);

  await enterCode(page, getWrongCode(code));
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await page.keyboard.type(code);

  await expect(page.getByRole('heading', { name: 'No bookings yet' })).toBeVisible();
});

test('an expired code asks for a new one', async ({ page, hub, openApp, guard }) => {
  guard.allowHttpStatus(400);
  await openApp(SIGN_IN_ROUTE);
  const code = await requestCode(page, createPhoneNumber());
  await hub.setClock(Date.now() + 10 * MINUTE_MS);

  await enterCode(page, code);

  await expect(page.getByRole('alert')).toContainText('That code has expired');
});

test('a sixth attempt shows when to try again', async ({ page, openApp, guard }) => {
  guard.allowHttpStatus(400, 429);
  await openApp(SIGN_IN_ROUTE);
  const code = await requestCode(page, createPhoneNumber());
  for (let attempt = 1; attempt <= 5; attempt += 1) {
    await enterCode(page, getWrongCode(code));
    await expect(page.getByLabel('6-digit code')).toHaveValue('');
  }

  await enterCode(page, code);

  await expect(page.getByRole('alert')).toContainText(
    'Too many attempts. Try again in 15 minutes.',
  );
});

test('Send again unlocks when its countdown ends', async ({ page, openApp }) => {
  await page.clock.install();
  await openApp(SIGN_IN_ROUTE);
  await requestCode(page, createPhoneNumber());
  await expect(page.getByRole('button', { name: /Send again in 0:\d\d/ })).toBeDisabled();

  await page.clock.fastForward(30_000);

  await expect(page.getByRole('button', { name: 'Send again', exact: true })).toBeEnabled();
});

test('Change number and back to the same number keeps the first code valid', async ({
  page,
  hub,
  openApp,
}) => {
  await openApp(SIGN_IN_ROUTE);
  const code = await requestCode(page, (await hub.createRenter()).user.phone);

  await page.getByRole('button', { name: 'Change number' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterCode(page, code);

  await expect(page.getByRole('heading', { name: 'No bookings yet' })).toBeVisible();
});

test('a code sent before a restart can be used while a resend is refused', async ({
  page,
  hub,
  openApp,
  guard,
}) => {
  const { phone } = (await hub.createRenter()).user;
  guard.allowHttpStatus(429);
  await openApp(SIGN_IN_ROUTE);
  await hub.guestApi.request('POST /auth/otp', { body: { phone } });

  await submitPhone(page, phone);
  await page.getByRole('button', { name: 'I already have a code' }).click();
  await enterCode(page, await hub.getSmsCode(phone));

  await expect(page.getByRole('heading', { name: 'No bookings yet' })).toBeVisible();
});

test('an unreachable server keeps the number for a retry', async ({ page, openApp, network }) => {
  await openApp(SIGN_IN_ROUTE);
  await network.disconnectApi();
  await submitPhone(page, '91609 54321');
  await expect(page.getByRole('alert')).toContainText('Couldn’t reach Zoji');

  await network.goOnline();
  await page.getByRole('button', { name: 'Send code' }).click();

  await expect(page.getByText('Sent to +91 91609 54321')).toBeVisible();
});

test('a date of birth in the future is refused at its field', async ({ page, openApp, guard }) => {
  guard.allowHttpStatus(400);
  await openApp(SIGN_IN_ROUTE);
  await signIn(page, createPhoneNumber());

  await submitProfile(page, 'Sample renter A', '20/04/2095');

  await expect(page.getByRole('alert')).toContainText('This date is in the future');
});
