import { DAY_MS, MAX_PHOTO_BYTES, MAX_PHOTOS_PER_VEHICLE } from '@zoji/core';
import { deleteUnusedPhotos } from '@zoji/server/photos/photo-store';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';

import { createImage, createPhonePhoto } from '../support/photos';
import { createStaff, createVehicle, expectError } from './support/factories';
import { advanceClock, createClient, server, setUpTestServer } from './support/test-server';

setUpTestServer();

let staff;
beforeAll(async () => {
  staff = await createStaff();
});

function postPhoto(image: Buffer) {
  return staff.post('/staff/photos').type('application/octet-stream').send(image);
}

async function uploadPhoto(image?: Buffer): Promise<string> {
  image ??= await createImage('teal').jpeg().toBuffer();
  return (await postPhoto(image).expect(200)).body.url;
}

async function downloadPhoto(url: string): Promise<Buffer> {
  return (await createClient().get(url).expect(200)).body;
}

describe('a 12-megapixel phone photo', () => {
  let original: Buffer;
  let url: string;
  beforeAll(async () => {
    original = await createPhonePhoto();
    url = await uploadPhoto(original);
  });

  test.each([
    ['full', 1200, 1600],
    ['card', 720, 960],
    ['thumb', 270, 360],
  ])('is resized for size %s', async (size, width, height) => {
    const stored = await downloadPhoto(`${url}?size=${size}`);
    expect(await sharp(stored).metadata()).toMatchObject({ width, height });
  });

  test('comes out upright', async () => {
    const topRightPixel = await sharp(await downloadPhoto(url))
      .extract({ left: 1199, top: 0, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect([...topRightPixel].map((channel) => Math.round(channel / 255))).toEqual([1, 0, 0]);
  });

  test('loses its location and all other metadata', async () => {
    const { exif, xmp, iptc, orientation } = await sharp(await downloadPhoto(url)).metadata();
    expect((await sharp(original).metadata()).exif?.includes('WGS-84')).toBe(true);
    expect([exif, xmp, iptc, orientation].filter(Boolean)).toEqual([]);
  });
});

test.each(['png', 'webp'] as const)('accepts a %s without enlarging it', async (format) => {
  const url = await uploadPhoto(await createImage('teal').toFormat(format).toBuffer());
  expect(await sharp(await downloadPhoto(url)).metadata()).toMatchObject({
    width: 640,
    height: 400,
  });
});

test('serves a photo as immutable', async () => {
  await createClient()
    .get(await uploadPhoto())
    .expect('Content-Type', 'image/webp')
    .expect('Cache-Control', /immutable/);
});

test.each([
  ['an empty body', async () => Buffer.alloc(0)],
  ['a file that is no image', async () => Buffer.from('%PDF-1.7 insurance policy')],
  [
    'an SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['a truncated JPEG', async () => (await createImage('teal').jpeg().toBuffer()).subarray(0, -500)],
  ['a truncated PNG', async () => (await createImage('teal').png().toBuffer()).subarray(0, -500)],
])('refuses %s', async (_label, createFile) => {
  expectError(await postPhoto(await createFile()), 400, 'invalid_request', {
    reason: 'unsupported_image',
  });
});

test('accepts a photo of exactly the size limit', async () => {
  const image = await createImage('teal').jpeg().toBuffer();
  await postPhoto(Buffer.concat([image], MAX_PHOTO_BYTES)).expect(200);
});

test('refuses a photo one byte over the size limit', async () => {
  const image = await createImage('teal').jpeg().toBuffer();
  expectError(await postPhoto(Buffer.concat([image], MAX_PHOTO_BYTES + 1)), 413, 'too_large');
});

test('guests see photos in the order that staff saved', async () => {
  const [first, second, third] = [await uploadPhoto(), await uploadPhoto(), await uploadPhoto()];
  const { id } = await createVehicle({ photos: [first, second, third] });
  await staff
    .patch(`/staff/vehicles/${id}`)
    .send({ photos: [third, first] })
    .expect(200);
  expect((await createClient().get(`/vehicles/${id}`)).body.photos).toEqual([third, first]);
});

test('refuses a photo address that was never uploaded', async () => {
  const { id } = await createVehicle();
  const response = await staff
    .patch(`/staff/vehicles/${id}`)
    .send({ photos: [`/photos/${crypto.randomUUID()}`] });
  expectError(response, 400, 'invalid_request', { fields: { photos: 'invalid' } });
});

test('refuses more photos than the limit', async () => {
  const { id } = await createVehicle();
  const photos = Array(MAX_PHOTOS_PER_VEHICLE + 1).fill(await uploadPhoto());
  const response = await staff.patch(`/staff/vehicles/${id}`).send({ photos });
  expectError(response, 400, 'invalid_request', { fields: { photos: 'too_large' } });
});

test.each([
  ['deletes an unused photo after 8 days', 8, 404],
  ['keeps an unused photo for 7 days', 7, 200],
])('clean-up %s', async (_label, dayCount, expectedStatus) => {
  const url = await uploadPhoto();
  advanceClock(dayCount * DAY_MS);
  await deleteUnusedPhotos(server.context);
  await createClient().get(url).expect(expectedStatus);
});

test("clean-up keeps a retired vehicle's photo", async () => {
  const url = await uploadPhoto();
  await createVehicle({ photos: [url], active: false });
  advanceClock(8 * DAY_MS);
  await deleteUnusedPhotos(server.context);
  await createClient().get(url).expect(200);
});
