import { getDatesPeriod } from '@zoji/core';
import { expect, test } from 'vitest';

import { placeEntries } from '../../mobile/src/components/timeline/timeline-layout';

const PAGE = getDatesPeriod('2027-06-10', '2027-06-15');

function buildRide(from: string, to: string) {
  return { from: `2027-06-${from}:00+05:30`, to: `2027-06-${to}:00+05:30` };
}

test('a two-hour ride has a target of one whole day', () => {
  const rides = [buildRide('11T10:00', '11T12:00')];
  expect(placeEntries({ rides, blocks: [] }, PAGE)).toMatchObject([
    { firstDayIndex: 1, endDayIndex: 2 },
  ]);
});

test('a block covers exactly its own days', () => {
  const blocks = [{ from: '2027-06-11', to: '2027-06-12' }];
  expect(placeEntries({ rides: [], blocks }, PAGE)).toMatchObject([
    { firstDayIndex: 1, endDayIndex: 3 },
  ]);
});

test('a ride longer than the page is clipped to it', () => {
  const rides = [buildRide('01T10:00', '25T10:00')];
  expect(placeEntries({ rides, blocks: [] }, PAGE)).toMatchObject([
    { firstDayIndex: 0, endDayIndex: 6 },
  ]);
});

test('a ride before the page is not placed', () => {
  expect(placeEntries({ rides: [buildRide('07T10:00', '09T18:00')], blocks: [] }, PAGE)).toEqual(
    [],
  );
});

test('only a ride that shares a day with another takes a second lane', () => {
  const rides = [
    buildRide('08T10:00', '11T09:00'),
    buildRide('11T10:00', '12T10:00'),
    buildRide('14T10:00', '15T10:00'),
  ];
  expect(placeEntries({ rides, blocks: [] }, PAGE).map(({ laneIndex }) => laneIndex)).toEqual([
    0, 1, 0,
  ]);
});
