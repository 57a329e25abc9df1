/** Strings of the test logins, the control routes and the stand-ins in dev/. */
const DEVELOPMENT_MARKERS = [
  '+919000000001',
  '+919000000002',
  '/dev/clock',
  '/dev/payments',
  '/dev/sms',
  'test-sms',
  'x-simulated-signature',
  'zoji_dev',
];

export function findDevelopmentMarkers(content: Buffer | string) {
  return DEVELOPMENT_MARKERS.filter((marker) => content.includes(marker));
}
