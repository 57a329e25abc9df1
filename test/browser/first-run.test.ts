import { createPhonePhoto } from '../support/photos';
import { runStaffCommand } from '../support/staff-command';
import { createBookingFlow } from './support/booking-flow';
import { finishPayment, signIn, submitProfile } from './support/checkout-steps';
import { fillPickupForm } from './support/counter';
import { createDedicatedServerTest } from './support/dedicated-server';
import { expect } from './support/fixtures';
import { fillFields, getButton, pickFiles, toJpegFile } from './support/staff-forms';

const test = createDedicatedServerTest('firstRunServer');

test('a hub goes from an empty database to its first return', async ({
  page,
  browser,
  server,
  hub,
  openApp,
  guard,
}) => {
  test.slow();
  // A first sign-in is answered with profile_required.
  guard.allowHttpStatus(400);
  await hub.setClock('2030-06-10T07:00:00+05:30');
  const renterPage = await browser.newPage();
  const renterFlow = createBookingFlow(renterPage);

  await test.step('a guest sees that there are no bikes', async () => {
    await renterPage.goto('/app/');
    await expect(renterPage.getByText('No bikes here yet')).toBeVisible();
  });

  await test.step('the first staff member is granted and signs in', async () => {
    expect((await runStaffCommand(server.databaseUrl, 'grant', '091609-12345')).exitCode).toBe(0);
    await openApp('/account');
    await getButton(page, /Sign in/).click();
    await signIn(page, '9160912345');
    await submitProfile(page, 'Sample staff A', '20/04/1985');
    await page.getByRole('tab', { name: 'Today' }).click();
    await expect(page.getByText('Set up your hub')).toBeVisible();
  });

  await test.step("staff enter the hub's details", async () => {
    await getButton(page, /^Add the hub’s details/).click();
    await fillFields(page, {
      Address: 'TRC Road, Srinagar',
      'Map pin': '34.0742, 74.8244',
      'Support phone': '90000 12345',
    });
    await getButton(page, 'Save').click();
    await expect(getButton(page, /^Add the hub’s details/)).toContainText('Done');
  });

  await test.step('staff add a bike with a phone photo', async () => {
    await getButton(page, /^Add a vehicle/).click();
    await pickFiles(page, [toJpegFile(await createPhonePhoto())]);
    await fillFields(page, {
      Model: 'Himalayan 411',
      'Registration plate': 'jk01 ab 4821',
      'Day rate': '1,500',
      'Week rate': '₹8000',
      'Refundable deposit': '5000.00',
    });
    await expect(page.getByText('Cover photo')).toBeVisible();
    await getButton(page, 'Add vehicle').click();
    await expect(page.getByTestId('setup-checklist')).toHaveCount(0);
  });

  await test.step('the guest finds the bike with its photo', async () => {
    await renterPage.reload();
    await expect(renterFlow.getCard('Himalayan 411').locator('img')).toHaveJSProperty(
      'naturalWidth',
      720,
    );
  });

  await test.step('the guest signs in, books and pays', async () => {
    await renterFlow.getCard('Himalayan 411').click();
    await renterFlow.openQuote('2030-06-10', '2030-06-13');
    await renterFlow.bookQuote();
    await signIn(renterPage, '9160954321');
    await submitProfile(renterPage, 'Sample renter A', '20/04/1995');
    await renterFlow.getButton('Book').click();
    await finishPayment(renterPage, 'paid');
    await expect(renterFlow.getText('Show this at the hub.')).toBeVisible();
  });

  await test.step('staff hand the bike over', async () => {
    await hub.setClock('2030-06-10T10:00:00+05:30');
    await openApp('/today');
    await getButton(page, /Sample renter A.*Himalayan 411/).click();
    await fillPickupForm(page);
    await getButton(page, 'Mark picked up').click();
    await expect(page.getByRole('heading', { name: 'Picked up' })).toBeVisible();
  });

  await test.step('staff take the bike back, and the renter sees it', async () => {
    await hub.setClock('2030-06-13T10:00:00+05:30');
    await openApp('/today');
    await getButton(page, /Sample renter A.*Himalayan 411/).click();
    await getButton(page, 'Mark returned').click();
    await expect(page.getByRole('heading', { name: 'Returned' })).toBeVisible();
    await renterPage.reload();
    await expect(renterFlow.getText('Deposit returned').first()).toBeVisible();
  });

  await renterPage.close();
});
