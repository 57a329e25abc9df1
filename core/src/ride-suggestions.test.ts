import { expect, test } from 'vitest';

import { toInstant } from './hub-time';
import {
  findCheaperLongerRide,
  findDaySavingReturn,
  findNearestAvailableRide,
} from './ride-suggestions';

const pricing = {
  vehicle: { dayRate: 150_000, weekRate: 800_000, deposit: 0 },
  gear: [],
  gstRatePercent: 18,
};

function buildJunePeriod(firstDay: number, lastDay: number, endTime = '10:00') {
  return {
    start: toInstant(`2027-06-${firstDay}`, '10:00'),
    end: toInstant(`2027-06-${lastDay}`, endTime),
  };
}

test('a return 30 minutes into a fourth day suggests the time that saves it', () => {
  expect(findDaySavingReturn(buildJunePeriod(10, 13, '10:30'))).toBe(
    toInstant('2027-06-13', '10:00'),
  );
});

test('whole days have no day-saving return', () => {
  expect(findDaySavingReturn(buildJunePeriod(10, 13))).toBeNull();
});

test('six days suggest the cheaper week', () => {
  expect(findCheaperLongerRide(buildJunePeriod(10, 16), pricing, [])).toEqual({
    ride: buildJunePeriod(10, 17),
    saving: 118_000,
  });
});

test('the week is not suggested when its last day is unavailable', () => {
  expect(
    findCheaperLongerRide(buildJunePeriod(10, 16), pricing, [buildJunePeriod(16, 20)]),
  ).toBeNull();
});

test('the week is not suggested when another day of gear outweighs the saving', () => {
  const gear = [{ dayRate: 100_000, qty: 1 }];
  expect(findCheaperLongerRide(buildJunePeriod(10, 16), { ...pricing, gear }, [])).toBeNull();
});

test('the nearest available ride may be earlier', () => {
  const constraints = { unavailable: [buildJunePeriod(13, 20)], now: toInstant('2027-06-01') };
  expect(findNearestAvailableRide(buildJunePeriod(12, 14), constraints)).toEqual(
    buildJunePeriod(11, 13),
  );
});

test('the nearest available ride is never in the past', () => {
  const constraints = { unavailable: [buildJunePeriod(13, 20)], now: toInstant('2027-06-12') };
  expect(findNearestAvailableRide(buildJunePeriod(12, 14), constraints)).toEqual(
    buildJunePeriod(20, 22),
  );
});
