import { createFinishedRide } from '../support/money-scenarios';
import { readPdfText } from '../support/read-files';
import { downloadFile } from './support/download-file';
import { expect, test } from './support/fixtures';

test('a renter downloads the advance receipt with the token in a header', async ({
  page,
  hub,
  openApp,
}) => {
  const renter = await hub.createRenter({ name: 'नमूना सवार' });
  const {
    id,
    receipts: [receipt],
  } = await hub.createPaidBooking(renter);
  await openApp(`/booking/${id}`, { session: renter });

  const pendingRequest = page.waitForRequest(`${hub.url}/receipts/${receipt.id}`);
  const file = await downloadFile(page.getByRole('button', { name: 'Advance receipt' }));

  expect((await pendingRequest).headers().authorization).toBe(`Bearer ${renter.token}`);
  expect(file.name).toBe(`Zoji-${receipt.number}.pdf`);
  expect(await readPdfText(file.content)).toMatch(/नमूना सवार.*₹1,328/);
});

test('staff download the final invoice from the booking', async ({ page, hub, openApp }) => {
  const { staff, booking } = await createFinishedRide(hub);
  await openApp(`/staff/booking/${booking.id}`, { session: staff });

  const file = await downloadFile(page.getByRole('button', { name: 'Final invoice' }));

  expect(await readPdfText(file.content)).toContain('Total paid ₹5,310.00');
});

test('a download with a revoked token ends the session', async ({
  page,
  hub,
  openApp,
  network,
  guard,
}) => {
  const { renter, booking } = await createFinishedRide(hub);
  await openApp(`/booking/${booking.id}`, { session: renter });
  await expect(page.getByTestId('receipt-list')).toBeVisible();

  guard.allowHttpStatus(401);
  await network.runBeforeRequest(/^\/receipts/, () => renter.api.request('POST /auth/sign-out'));
  await page.getByRole('button', { name: 'Final invoice' }).click();

  await expect.poll(() => page.evaluate(() => localStorage.getItem('zoji.session'))).toBeNull();
});
