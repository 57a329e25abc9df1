import { SAMPLE_FLEET } from './fleet';

/** A hub time on the day that is `dayOffset` days from the day of seeding. */
export type RelativeTime = [dayOffset: number, time: string];

export interface SampleBooking {
  vehicleIndex: number;
  pickup: RelativeTime;
  return: RelativeTime;
  /** Quantities by gear name. */
  gear?: Record<string, number>;
  /** The last status that the booking reaches. By default, every handover that is due happens. */
  finalStatus?: 'confirmed' | 'picked_up' | 'cancelled';
  /** What the hub keeps of the deposit, in paise, and why. */
  damage?: { amount: number; notes: string };
}

/** Both tents are out from day 5 to day 9, so that range shows unavailable gear. */
const UPCOMING_BOOKINGS: SampleBooking[] = [
  { vehicleIndex: 10, pickup: [0, '08:30'], return: [2, '08:30'] },
  {
    vehicleIndex: 2,
    pickup: [0, '14:00'],
    return: [4, '14:00'],
    gear: { 'Riding jacket': 1 },
    finalStatus: 'confirmed',
  },
  {
    vehicleIndex: 7,
    pickup: [0, '17:00'],
    return: [7, '17:00'],
    gear: { 'Riding jacket': 2, Saddlebags: 1 },
    finalStatus: 'confirmed',
  },
  { vehicleIndex: 4, pickup: [1, '09:00'], return: [4, '09:00'] },
  { vehicleIndex: 9, pickup: [2, '10:00'], return: [3, '18:00'] },
  { vehicleIndex: 5, pickup: [3, '11:00'], return: [6, '11:00'], gear: { 'Extra helmet': 1 } },
  { vehicleIndex: 1, pickup: [5, '10:00'], return: [9, '10:00'], gear: { Tent: 2, Torch: 1 } },
  { vehicleIndex: 8, pickup: [8, '09:30'], return: [10, '09:30'] },
  { vehicleIndex: 0, pickup: [12, '12:00'], return: [15, '12:00'], gear: { 'Phone mount': 1 } },
  { vehicleIndex: 3, pickup: [13, '08:00'], return: [20, '08:00'], gear: { 'Spare fuel can': 2 } },
  { vehicleIndex: 4, pickup: [15, '10:00'], return: [18, '16:00'] },
  { vehicleIndex: 1, pickup: [19, '15:00'], return: [26, '15:00'], gear: { Saddlebags: 1 } },
  { vehicleIndex: 11, pickup: [21, '10:00'], return: [23, '10:00'] },
  { vehicleIndex: 0, pickup: [32, '10:00'], return: [39, '10:00'] },
];

const CURRENT_BOOKINGS: SampleBooking[] = [
  { vehicleIndex: 9, pickup: [-2, '09:00'], return: [0, '09:00'] },
  {
    vehicleIndex: 5,
    pickup: [-3, '20:00'],
    return: [0, '20:00'],
    gear: { 'Riding jacket': 1, 'Sleeping bag': 2 },
  },
  { vehicleIndex: 3, pickup: [-2, '10:00'], return: [3, '10:00'], gear: { 'Tail bag': 1 } },
  // An overdue ride, and the pickup that it threatens at any hour of the day of seeding.
  { vehicleIndex: 8, pickup: [-4, '18:00'], return: [-1, '18:00'], finalStatus: 'picked_up' },
  { vehicleIndex: 8, pickup: [0, '19:00'], return: [2, '19:00'], finalStatus: 'confirmed' },
  { vehicleIndex: 11, pickup: [3, '10:00'], return: [5, '10:00'], finalStatus: 'cancelled' },
  {
    vehicleIndex: 6,
    pickup: [-4, '10:00'],
    return: [-1, '10:00'],
    damage: { amount: 85_000, notes: 'Left mirror broken in a fall.' },
  },
];

const PAST_RIDE_COUNT = 24;
const PAST_RIDE_DAYS = [2, 4, 1, 7, 3];
const PAST_RIDE_TIMES = ['09:00', '10:30', '12:00', '16:00'];
const PAST_RIDE_GEAR: SampleBooking['gear'][] = [
  { 'Riding jacket': 1, 'Riding gloves': 1 },
  {},
  { 'Extra helmet': 1, 'Phone mount': 1 },
];

/** One return a day, ending six days ago. A vehicle's rides are a fleet's length of days apart. */
const PAST_BOOKINGS = Array.from({ length: PAST_RIDE_COUNT }, (_, index): SampleBooking => {
  const returnDayOffset = -6 - index;
  const dayCount = PAST_RIDE_DAYS[index % PAST_RIDE_DAYS.length] ?? 1;
  const time = PAST_RIDE_TIMES[index % PAST_RIDE_TIMES.length] ?? '10:00';
  return {
    vehicleIndex: index % SAMPLE_FLEET.length,
    pickup: [returnDayOffset - dayCount, time],
    return: [returnDayOffset, time],
    gear: PAST_RIDE_GEAR[index % PAST_RIDE_GEAR.length],
  };
});

export const SAMPLE_BOOKINGS = [...UPCOMING_BOOKINGS, ...CURRENT_BOOKINGS, ...PAST_BOOKINGS];

export const SAMPLE_BLOCKS = [
  { vehicleIndex: 0, firstDayOffset: 20, lastDayOffset: 21, reason: '10,000 km service' },
  { vehicleIndex: 6, firstDayOffset: 4, lastDayOffset: 6, reason: 'New tyres and chain' },
  { vehicleIndex: 9, firstDayOffset: 10, lastDayOffset: 10, reason: 'Pollution test' },
];
