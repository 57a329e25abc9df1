import { defineScreen, expect } from './support/define-screen';

defineScreen('not-found', async ({ page, openApp }) => {
  await openApp('/no-such-page');
  await expect(page.getByRole('heading').first()).toBeVisible();
});
