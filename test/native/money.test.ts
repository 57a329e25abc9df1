import { afterEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { createFinishedRide } from '../support/money-scenarios';
import { storedFiles } from './support/file-system-mock';
import { hub } from './support/hub';
import { pressButton } from './support/press-button';
import { renderApp } from './support/render-app';

jest.mock('expo-file-system', () => jest.requireActual('./support/file-system-mock'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

afterEach(() => storedFiles.clear());

async function waitForSharedFile(shareCount = 1) {
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(shareCount));
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  return { ...options, uri, text: Buffer.from(storedFiles.get(uri)!).toString() };
}

async function shareInvoice() {
  const { renter, booking } = await createFinishedRide(hub);
  renderApp({ url: `/booking/${booking.id}`, session: renter });
  await pressButton(/Final invoice/);
  return { renter, invoice: booking.receipts[1], file: await waitForSharedFile() };
}

test("Money shows the month's takings and each bike's share", async () => {
  renderApp({ url: '/staff/money', session: (await createFinishedRide(hub)).staff });

  fireEvent.press(await screen.findByRole('tab', { name: 'Month' }));

  expect(await screen.findByLabelText(/earned ₹5,310, 3 days on the road/)).toBeOnTheScreen();
});

test('the export opens the share sheet with a CSV file', async () => {
  renderApp({ url: '/staff/money', session: (await createFinishedRide(hub)).staff });

  await pressButton(/Export for the accountant/);
  await pressButton('Export CSV');

  expect(await waitForSharedFile()).toMatchObject({
    mimeType: 'text/csv',
    text: expect.stringContaining('"Deposit returned","Cash",-4200.00'),
  });
});

test('a receipt opens the share sheet with its PDF', async () => {
  const { invoice, file } = await shareInvoice();

  expect(file).toMatchObject({
    uri: `file:///cache/shared-files/Zoji-${invoice.number}.pdf`,
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    text: expect.stringMatching(/^%PDF/),
  });
});

test('a share sheet that never reports back does not block the next share', async () => {
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => undefined));
  const { file } = await shareInvoice();

  await pressButton(/Final invoice/);

  expect(await waitForSharedFile(2)).toEqual(file);
});

test('shared files are deleted when the session ends', async () => {
  const { renter } = await shareInvoice();

  await renter.api.request('POST /auth/sign-out');
  await pressButton(/Final invoice/);

  await waitFor(() => expect(storedFiles.size).toBe(0));
});
