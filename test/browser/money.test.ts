import { createFinishedRide } from '../support/money-scenarios';
import { readCsvRecords } from '../support/read-files';
import { downloadFile } from './support/download-file';
import { expect, test } from './support/fixtures';

let ride: Awaited<ReturnType<typeof createFinishedRide>>;

test.beforeEach(async ({ page, hub, openApp }) => {
  ride = await createFinishedRide(hub);
  await openApp('/staff/money', { session: ride.staff });
  await expect(page.getByTestId('money-kept')).toContainText('₹800');
});

test("opens on the server's today, with the cash that left the drawer", async ({ page }) => {
  await expect(page.getByTestId('money-period')).toContainText('Today, 5 ');
  await expect(page.getByTestId('money-drawer')).toContainText('Deposits returned−₹4,200');
});

test('a day chosen in the calendar shows its money by method', async ({ page }) => {
  await page.getByTestId('money-period').click();
  await page.getByTestId(`day-${ride.getDate(2)}`).click();
  await page.getByRole('button', { name: 'UPI ₹3,982' }).click();

  await expect(page.getByTestId('method-breakdown')).toContainText('Balances at pickup₹3,982');
});

test("the month shows the takings and each bike's days on the road", async ({ page }) => {
  await page.getByRole('tab', { name: 'Month' }).click();

  await expect(page.getByTestId('money-takings')).toContainText('₹5,310');
  await expect(page.getByRole('img', { name: 'earned ₹5,310, 3 days on the road' })).toBeVisible();
});

test("exports the month's entries as a CSV file", async ({ page, t }) => {
  await page.getByRole('button', { name: t('money.export.title') }).click();
  await page.getByRole('radio', { name: /^[A-Za-z]+$/ }).click();
  const file = await downloadFile(page.getByRole('button', { name: t('money.export.submit') }));

  expect(file.name).toContain(`Zoji-money-${ride.getDate(1)}-to-`);
  expect(
    readCsvRecords(file.content)
      .map(({ Amount }) => Amount)
      .filter(Boolean),
  ).toEqual(['1328.00', '3982.00', '5000.00', '-4200.00']);
});

test('an export range that ends before it starts is refused at its field', async ({ page, t }) => {
  await page.getByRole('button', { name: t('money.export.title') }).click();
  await page.getByLabel(t('money.export.to')).fill('01/01/2020');
  await page.getByRole('button', { name: t('money.export.submit') }).click();

  await expect(page.getByText(t('errors.field.invalid_range'))).toBeVisible();
});
