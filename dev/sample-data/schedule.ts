/** A hub time on the day that is `dayOffset` days from the day of seeding. */
export type RelativeTime = [dayOffset: number, time: string];

export interface SampleBooking {
  vehicleIndex: number;
  pickup: RelativeTime;
  return: RelativeTime;
  /** Quantities by gear name. */
  gear?: Record<string, number>;
}

/** Both tents are out from day 5 to day 9, so that range shows unavailable gear. */
export const SAMPLE_BOOKINGS: SampleBooking[] = [
  { vehicleIndex: 10, pickup: [0, '08:30'], return: [2, '08:30'] },
  { vehicleIndex: 2, pickup: [0, '14:00'], return: [4, '14:00'], gear: { 'Riding jacket': 1 } },
  {
    vehicleIndex: 7,
    pickup: [0, '17:00'],
    return: [7, '17:00'],
    gear: { 'Riding jacket': 2, Saddlebags: 1 },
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

export const SAMPLE_BLOCKS = [
  { vehicleIndex: 0, firstDayOffset: 20, lastDayOffset: 21, reason: '10,000 km service' },
  { vehicleIndex: 6, firstDayOffset: 4, lastDayOffset: 6, reason: 'New tyres and chain' },
  { vehicleIndex: 9, firstDayOffset: 10, lastDayOffset: 10, reason: 'Pollution test' },
];
