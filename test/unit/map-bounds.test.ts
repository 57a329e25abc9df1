import { describe, expect, it } from 'vitest';

import { getHubPin } from '../../mobile/src/map-page/map-bounds';

const bounds = { west: 74.74, south: 33.98, east: 74.93, north: 34.18 };

describe('getHubPin', () => {
  it('returns the coordinates of a hub inside the tiles', () => {
    const pin = getHubPin({ hubLatitude: 34.0742, hubLongitude: 74.8244 }, bounds);
    expect(pin).toEqual({ latitude: 34.0742, longitude: 74.8244 });
  });

  it.each([
    ['north of the tiles', 34.19, 74.82],
    ['south of the tiles', 33.97, 74.82],
    ['east of the tiles', 34.07, 74.94],
    ['west of the tiles', 34.07, 74.73],
    ['on the edge of the tiles', 34.18, 74.82],
    ['with latitude and longitude swapped', 74.8244, 34.0742],
    ['without a latitude', null, 74.82],
    ['without a longitude', 34.07, null],
  ])('returns null for a hub %s', (_description, hubLatitude, hubLongitude) => {
    expect(getHubPin({ hubLatitude, hubLongitude }, bounds)).toBeNull();
  });
});
