import type { Page } from '@playwright/test';

import { createChatScenario } from '../support/chat-scenario';
import { getChatText } from './support/chat-steps';
import { expect, test } from './support/fixtures';

const DARK_TEXT_COLOR = 'rgb(243, 245, 246)';

async function confirmDeletion(page: Page) {
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
}

test('Hindi survives a restart', async ({ page, openApp }) => {
  await openApp('/account');
  await page.getByRole('tab', { name: 'हिन्दी' }).click();
  await expect(page.getByRole('heading', { name: 'खाता' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'खाता' })).toBeVisible();
});

test('the dark appearance survives a restart', async ({ page, openApp }) => {
  await openApp('/account');
  await page.getByRole('tab', { name: 'Dark' }).click();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Account' })).toHaveCSS('color', DARK_TEXT_COLOR);
});

test('a saved name shows on Account', async ({ page, hub, openApp }) => {
  await openApp('/account', { session: await hub.createRenter() });
  await page.getByRole('button', { name: /Sample renter A/ }).click();
  await page.getByLabel('Full name').fill('Sample renter B');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /Sample renter B/ })).toBeVisible();
});

test('a date of birth that is under age for a booking is refused and kept', async ({
  page,
  hub,
  openApp,
  guard,
}) => {
  guard.allowHttpStatus(409);
  const renter = await hub.createRenter();
  await hub.createPaidBooking(renter);
  const dateOfBirth = `01/01/${new Date().getFullYear() - 10}`;
  await openApp('/account/profile', { session: renter });
  await page.getByLabel('Date of birth').fill(dateOfBirth);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/you would be under 18/)).toBeVisible();
  await expect(page.getByLabel('Date of birth')).toHaveValue(dateOfBirth);
});

test('signing out leaves no profile, message or draft on the device', async ({
  page,
  hub,
  openApp,
}) => {
  const { renter, sendMessage } = await createChatScenario(hub);
  await sendMessage('A private message');
  await openApp('/support-chat', { session: renter });
  await expect(getChatText(page, 'A private message')).toBeVisible();
  await page.getByRole('textbox').fill('A private draft');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: /Account/ }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`A private|Sample renter|${renter.user.id}`));
});

test('deleting the account returns to the guest Account', async ({ page, hub, openApp }) => {
  const renter = await hub.createRenter();
  await openApp('/account', { session: renter });
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('What deletion erases')).toBeVisible();
  await confirmDeletion(page);

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(renter.api.request('GET /me')).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('deletion is refused with a link to the live booking', async ({
  page,
  hub,
  openApp,
  guard,
}) => {
  guard.allowHttpStatus(409);
  const renter = await hub.createRenter();
  const booking = await hub.createPaidBooking(renter);
  await openApp('/account/delete', { session: renter });
  await confirmDeletion(page);

  await expect(page.getByText('Your account can’t be deleted yet')).toBeVisible();
  await page.getByRole('button', { name: booking.vehicle.model }).click();
  await expect(page).toHaveURL(new RegExp(`/booking/${booking.id}$`));
});

test('staff open Hub settings, the timeline and Money from Account', async ({
  page,
  hub,
  openApp,
}) => {
  await openApp('/account', { session: await hub.createStaff() });
  for (const name of ['Hub settings', 'Fleet timeline', 'Money']) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});
