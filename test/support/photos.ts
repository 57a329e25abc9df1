import sharp from 'sharp';

const ROTATE_90_CLOCKWISE = 6;

export function createImage(background: string, width = 640, height = 400) {
  return sharp({ create: { width, height, channels: 3, background } });
}

/**
 * A 12-megapixel portrait photo as a phone stores it: sideways, with an orientation tag and a
 * location. Upright, its top half is red and its bottom half blue.
 */
export function createPhonePhoto() {
  return createImage('red', 2016, 3024)
    .extend({ right: 2016, background: 'blue' })
    .withMetadata({ orientation: ROTATE_90_CLOCKWISE })
    .withExif({
      IFD0: { Model: 'Sample phone' },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '34/1 4/1 20/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '74/1 49/1 25/1',
        GPSMapDatum: 'WGS-84',
      },
    })
    .jpeg()
    .toBuffer();
}
