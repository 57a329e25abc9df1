import { expect, test } from 'vitest';

import { parseCoordinates } from '../../mobile/src/utils/coordinates';

test.each([
  '34.075, 74.825',
  ' (34.075,74.825)\n',
  '34.075 74.825',
  '34.07500° N, 74.82500° E',
  `34°04'30.0"N 74°49'30.0"E`,
  '34° 4′ 30″ N, 74° 49′ 30″ E',
  '३४.०७५, ७४.८२५',
  'geo:34.075,74.825?z=17',
  'https://www.google.com/maps/@34.075,74.825,17z',
  'https://www.google.com/maps/place/Hub/@34.1,74.9,15z/data=!3d34.075!4d74.825',
  'https://maps.apple.com/?ll=34.075%2C74.825&q=Hub',
  'https://www.openstreetmap.org/?mlat=34.075&mlon=74.825#map=15/34.1/74.9',
])('reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual({ latitude: 34.075, longitude: 74.825 });
});

test.each(['-33.5, -70.25', '33.5 S, 70.25 W'])('reads the hemispheres of %j', (text) => {
  expect(parseCoordinates(text)).toEqual({ latitude: -33.5, longitude: -70.25 });
});

test.each([
  '',
  '34.075',
  '12 Boulevard Road 19',
  '34,075, 74,825',
  '34.0.75, 74.8',
  '134.075, 74.825',
  'https://maps.app.goo.gl/Ab12Cd34',
])('refuses %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
