import { formatBookingCode, MAX_PHOTO_BYTES } from '@zoji/core';

import { createImage } from '../support/photos';
import { expect, test } from './support/fixtures';
import {
  fillFields,
  getButton,
  getField,
  pickFiles,
  saveChanges,
  toJpegFile,
} from './support/staff-forms';

async function createPhotoFiles(count: number) {
  return Array(count).fill(toJpegFile(await createImage('teal').jpeg().toBuffer()));
}

test('an edit sends only the changed field and shows in the list', async ({
  page,
  hub,
  openApp,
}) => {
  const { model } = await hub.createVehicle({ plate: 'JK04 QR 7788' });
  await openApp('/catalogue', { session: await hub.createStaff() });
  await page.getByRole('searchbox').fill('jk04qr77');
  await page.getByRole('button', { name: model }).click();
  await fillFields(page, { 'Day rate': '₹1750.00', 'Week rate': '8000' });

  expect(await saveChanges(page)).toEqual({ dayRate: 175_000 });
  await expect(page.getByRole('button', { name: model })).toContainText('₹1,750/day');
});

test("a refetch shows a colleague's edit and keeps typed text", async ({ page, hub, openApp }) => {
  const [staff, { id }] = await Promise.all([hub.createStaff(), hub.createVehicle()]);
  await openApp(`/staff/vehicle/${id}`, { session: staff });
  await fillFields(page, { Engine: '349' });
  await staff.api.request('PATCH /staff/vehicles/:id', {
    params: { id },
    body: { deposit: 700_000 },
  });
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true })),
  );

  await expect(getField(page, 'Refundable deposit')).toHaveValue('7,000');
  expect(await saveChanges(page)).toEqual({ engineCc: 349 });
});

test('a duplicate keeps the rates and needs its own plate', async ({
  page,
  hub,
  openApp,
  guard,
}) => {
  guard.allowHttpStatus(400);
  const { id, model } = await hub.createVehicle({ plate: 'JK04 DD 1000', dayRate: 123_400 });
  await openApp(`/staff/vehicle/${id}`, { session: await hub.createStaff() });
  await getButton(page, 'Duplicate').click();
  await expect(getField(page, 'Registration plate')).toHaveValue('');
  await fillFields(page, { 'Registration plate': 'jk-04-dd-1000' });
  await getButton(page, 'Add vehicle').click();
  await expect(page.getByRole('alert')).toContainText('Another vehicle has this plate.');

  await fillFields(page, { 'Registration plate': 'JK04 DD 2000' });
  await getButton(page, 'Add vehicle').click();
  await page.getByRole('searchbox').fill('DD 2000');
  await expect(page.getByRole('button', { name: model })).toContainText('₹1,234/day');
});

test('leaving with unsaved text asks first', async ({ page, hub, openApp }) => {
  await openApp('/staff/vehicle/new', { session: await hub.createStaff() });
  await fillFields(page, { Model: 'Hunter 350' });
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Model')).toHaveValue('Hunter 350');
});

test('discarding a deep-linked form leads to the catalogue', async ({ page, hub, openApp }) => {
  await openApp('/staff/gear/new', { session: await hub.createStaff() });
  await fillFields(page, { Name: 'Rain suit' });
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(page).toHaveURL('/app/catalogue?tab=gear');
});

test('a failed save keeps the text for another try', async ({ page, hub, openApp, network }) => {
  await openApp(`/staff/vehicle/${(await hub.createVehicle()).id}`, {
    session: await hub.createStaff(),
  });
  await fillFields(page, { Insurance: '1/9/2031' });
  await network.failApi(/staff\/vehicles\//);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Zoji is having trouble')).toBeVisible();

  await network.goOnline();
  expect(await saveChanges(page)).toEqual({ insuranceExpiresOn: '2031-09-01' });
});

test('photos are added, reordered and removed', async ({ page, hub, openApp }) => {
  const uploads: Promise<{ url: string }>[] = [];
  page.on('response', (response) => {
    if (response.url().endsWith('/staff/photos')) uploads.push(response.json());
  });
  await openApp(`/staff/vehicle/${(await hub.createVehicle({ photos: [] })).id}`, {
    session: await hub.createStaff(),
  });
  await pickFiles(page, await createPhotoFiles(3));
  await page.getByRole('radio', { name: 'Photo 3 of 3' }).click();
  await getButton(page, 'Move earlier').click();
  await page.getByRole('radio', { name: 'Photo 1 of 3' }).click();
  await getButton(page, 'Remove photo').click();

  const [, second, third] = await Promise.all(uploads);
  expect(await saveChanges(page)).toEqual({ photos: [third.url, second.url] });
});

test('a ninth photo is refused and the first eight are kept', async ({ page, hub, openApp }) => {
  await openApp('/staff/vehicle/new', { session: await hub.createStaff() });
  await pickFiles(page, await createPhotoFiles(9));
  await expect(page.getByText('A photo wasn’t added')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Photo 8 of 8' })).toBeVisible();
});

for (const [label, file, expectedMessage] of [
  [
    'a PDF',
    { name: 'policy.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF') },
    'That file isn’t a photo',
  ],
  [
    'an oversized photo',
    toJpegFile(Buffer.alloc(MAX_PHOTO_BYTES + 1)),
    'A photo can be up to 15 MB',
  ],
] as const) {
  test(`${label} gets a clear error`, async ({ page, hub, openApp }) => {
    await openApp('/staff/vehicle/new', { session: await hub.createStaff() });
    await pickFiles(page, [file]);
    await expect(page.getByText(expectedMessage)).toBeVisible();
  });
}

test('a failed upload is retried without choosing the photo again', async ({
  page,
  hub,
  openApp,
  network,
}) => {
  await network.failApi(/staff\/photos/);
  await openApp('/staff/vehicle/new', { session: await hub.createStaff() });
  await pickFiles(page, await createPhotoFiles(1));
  await expect(page.getByText('A photo wasn’t added')).toBeVisible();
  await network.goOnline();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Cover photo')).toBeVisible();
});

test('a vehicle is retired and restored', async ({ page, hub, openApp }) => {
  const { id } = await hub.createVehicle();
  const readPublicVehicle = () => hub.guestApi.request('GET /vehicles/:id', { params: { id } });
  await openApp(`/staff/vehicle/${id}`, { session: await hub.createStaff() });
  await getButton(page, 'Retire vehicle').click();
  await getButton(page, 'Retire').click();
  await expect(getButton(page, 'Restore')).toBeVisible();
  await expect(readPublicVehicle()).rejects.toMatchObject({ code: 'not_found' });

  await getButton(page, 'Restore').click();
  await expect(getButton(page, 'Block dates')).toBeVisible();
  expect(await readPublicVehicle()).toMatchObject({ active: true });
});

test('retiring a booked vehicle offers to move its booking', async ({
  page,
  hub,
  openApp,
  guard,
}) => {
  guard.allowHttpStatus(409);
  const booking = await hub.createPaidBooking(await hub.createRenter());
  await openApp(`/staff/vehicle/${booking.vehicleId}`, { session: await hub.createStaff() });
  await getButton(page, 'Retire vehicle').click();
  await getButton(page, 'Retire').click();
  await getButton(page, 'Move to another bike').click();
  await expect(page).toHaveURL(`/app/staff/change/${booking.id}?cause=hub&tab=vehicle`);
});

test('new gear is on sale with its group and icon', async ({ page, hub, openApp }) => {
  await openApp('/staff/gear/new', { session: await hub.createStaff() });
  await fillFields(page, { Name: 'Dome tent', 'Day rate': '350', Stock: '4' });
  await page.getByRole('radio', { name: 'Camping' }).click();
  await page.getByRole('radio', { name: 'Tent' }).click();
  await getButton(page, 'Add gear').click();

  await expect(page.getByText('Dome tent added')).toBeVisible();
  expect((await hub.guestApi.request('GET /gear')).items).toContainEqual(
    expect.objectContaining({
      name: 'Dome tent',
      group: 'camping',
      icon: 'tent',
      dayRate: 35_000,
      stock: 4,
    }),
  );
});

test('a stock cut below what is booked lists the booking', async ({
  page,
  hub,
  openApp,
  guard,
}) => {
  guard.allowHttpStatus(409);
  const { id } = await hub.createGear();
  const booking = await hub.createPaidBooking(await hub.createRenter(), {
    gear: [{ gearItemId: id, qty: 2 }],
  });
  await openApp(`/staff/gear/${id}`, { session: await hub.createStaff() });
  await fillFields(page, { Stock: '1' });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(formatBookingCode(booking.code));
});
