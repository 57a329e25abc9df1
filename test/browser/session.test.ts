import { expect, test } from './support/fixtures';

test('a guest opens the app without being asked to sign in', async ({ page, openApp, t }) => {
  await openApp();

  await expect(page.getByRole('tab', { name: t('common.tabs.bookings') })).toBeVisible();
});

test('the account is known at a start with the API unreachable', async ({
  page,
  hub,
  openApp,
  network,
  t,
}) => {
  const staff = await hub.createStaff();
  await network.disconnectApi();

  await openApp('/', { session: staff });

  await expect(page.getByRole('tab', { name: t('common.tabs.today') })).toBeVisible();
});

test('a revoked token leaves nothing of the account in storage', async ({
  page,
  hub,
  openApp,
  guard,
}) => {
  const readStorage = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  const renter = await hub.createRenter();
  const booking = await hub.createPaidBooking(renter);
  await openApp('/', { session: renter });
  await expect.poll(readStorage).toContain(booking.code);

  guard.allowHttpStatus(401);
  await renter.api.request('POST /auth/sign-out');
  await page.reload();

  await expect
    .poll(readStorage)
    .not.toMatch(new RegExp(`${booking.code}|${renter.user.id}|${renter.token}`));
});
