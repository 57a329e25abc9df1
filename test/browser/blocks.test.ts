import { formatBookingCode } from '@zoji/core';

import { expect, test } from './support/fixtures';
import { fillFields, getButton, getField } from './support/staff-forms';

test.beforeEach(({ hub }) => hub.setClock('2030-06-01T10:00:00+05:30'));

test('a range is blocked and unblocked on the calendar', async ({ page, hub, openApp }) => {
  await openApp(`/staff/blocks/${(await hub.createVehicle()).id}`, {
    session: await hub.createStaff(),
  });
  await page.getByTestId('day-2030-06-10').click();
  await page.getByTestId('day-2030-06-12').click();
  await getButton(page, 'Repair').click();
  await getButton(page, 'Block 10–12 Jun').click();
  await expect(page.getByTestId('day-2030-06-11')).toHaveAccessibleName(/In service/);

  await getButton(page, 'Unblock 10–12 Jun').click();
  await getButton(page, 'Unblock').click();
  await expect(page.getByText('No days are blocked.')).toBeVisible();
  await expect(page.getByTestId('day-2030-06-11')).toHaveAccessibleName(/Free/);
});

test('a block over a ride lists the booking and keeps the reason', async ({
  page,
  hub,
  openApp,
  guard,
}) => {
  guard.allowHttpStatus(409);
  const booking = await hub.createPaidBooking(await hub.createRenter());
  await openApp(`/staff/blocks/${booking.vehicleId}?from=2030-06-09`, {
    session: await hub.createStaff(),
  });
  await fillFields(page, { Reason: 'Fork seals' });
  await getButton(page, 'Block 9 Jun').click();

  await expect(page.getByRole('dialog')).toContainText(formatBookingCode(booking.code));
  await getButton(page, 'Close').click();
  await expect(getField(page, 'Reason')).toHaveValue('Fork seals');
});
