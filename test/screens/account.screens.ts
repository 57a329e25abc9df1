import { defineScreen, expect } from './support/define-screen';

defineScreen('account', async ({ page, hub, openApp }) => {
  await openApp('/account', { session: await hub.createRenter() });
  await expect(page.getByText('Sample renter A')).toBeVisible();
});

defineScreen('account-guest', async ({ page, openApp, t }) => {
  await openApp('/account');
  await expect(page.getByText(t('account.guest.message'))).toBeVisible();
});

defineScreen('account-staff', async ({ page, hub, openApp, t }) => {
  await openApp('/account', { session: await hub.createStaff() });
  await expect(page.getByText(t('account.hub'))).toBeVisible();
});

defineScreen('account-sign-out', async ({ page, hub, openApp, t }) => {
  await openApp('/account', { session: await hub.createRenter() });
  await page.getByRole('button', { name: t('account.signOut.action') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

defineScreen('account-profile', async ({ page, hub, openApp, t }) => {
  await openApp('/account/profile', { session: await hub.createRenter() });
  await expect(page.getByLabel(t('auth.profile.name'))).toHaveValue('Sample renter A');
});

for (const [name, lastHeading] of [
  ['terms', 'account.terms.changes'],
  ['privacy', 'account.privacy.retained.title'],
  ['credits', 'account.credits.software.title'],
] as const) {
  defineScreen(`account-${name}`, async ({ page, openApp, t }) => {
    await openApp(`/account/${name}`);
    await expect(page.getByRole('heading', { name: t(lastHeading) })).toBeVisible();
  });
}

defineScreen('account-delete', async ({ page, hub, openApp, t }) => {
  await openApp('/account/delete', { session: await hub.createRenter() });
  await page.getByRole('button', { name: t('account.deletion.title') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

defineScreen('account-delete-refused', async ({ page, hub, openApp, guard, t }) => {
  guard.allowHttpStatus(409);
  const renter = await hub.createRenter();
  await hub.createPaidBooking(renter);
  await openApp('/account/delete', { session: renter });
  await page.getByRole('button', { name: t('account.deletion.title') }).click();
  await page.getByRole('button', { name: t('account.deletion.confirm') }).click();
  await expect(page.getByText(t('account.deletion.refused'))).toBeVisible();
});
