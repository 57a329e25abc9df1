import { normalizeDigits } from '@zoji/core';

import type { Coordinates } from '../map-page/map-bounds';

const DECIMAL = String.raw`([-+]?\d+(?:\.\d+)?)`;

/** In order of preference: a link's marked place comes before the centre of its view. */
const LINK_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|ll|coordinate)=${DECIMAL}(?:,|%2C)(?:%20)?${DECIMAL}`,
  `(?:/@?|^geo:)${DECIMAL},${DECIMAL}`,
  String.raw`#map=\d+/${DECIMAL}/${DECIMAL}`,
].map((source) => new RegExp(source, 'i'));

/** Decimal degrees, or degrees, minutes and seconds. */
const ANGLE = String.raw`([-+]?[\d.]+(?: ?[°º](?: ?[\d.]+['′’](?: ?[\d.]+["″”])?)?)?)`;
const ANGLE_PAIR = new RegExp(String.raw`^\(?${ANGLE} ?([NS])?[,; ]+${ANGLE} ?([EW])?\)?$`, 'i');

function parseAngle(angle = '', hemisphere = ''): number {
  const [degrees = 0, minutes = 0, seconds = 0] = (angle.match(/[\d.]+/g) ?? []).map(Number);
  const sign = angle.startsWith('-') || /[SW]/i.test(hemisphere) ? -1 : 1;
  // Six decimals locate a point to about 10 cm.
  return sign * Number((degrees + minutes / 60 + seconds / 3600).toFixed(6));
}

function matchCoordinates(text: string): Coordinates | null {
  for (const pattern of LINK_PATTERNS) {
    const link = pattern.exec(text);
    if (link) return { latitude: parseAngle(link[1]), longitude: parseAngle(link[2]) };
  }
  const pair = ANGLE_PAIR.exec(text);
  return (
    pair && { latitude: parseAngle(pair[1], pair[2]), longitude: parseAngle(pair[3], pair[4]) }
  );
}

/** Reads a latitude and longitude as maps apps copy them, bare or in a link. */
export function parseCoordinates(text: string): Coordinates | null {
  const pin = matchCoordinates(normalizeDigits(text).trim().replace(/\s+/g, ' '));
  return pin && Math.abs(pin.latitude) <= 90 && Math.abs(pin.longitude) <= 180 ? pin : null;
}
