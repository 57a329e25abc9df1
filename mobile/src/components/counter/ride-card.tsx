import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { RideDates } from '@/components/booking/ride-dates';
import { Card } from '@/components/common/card';
import { Divider } from '@/components/common/divider';
import { VehicleRow } from '@/components/vehicle/vehicle-row';

/** The bike and dates of a booking, with the plate that staff look for in the yard. */
export function RideCard({ booking }: { booking: Booking }): ReactNode {
  return (
    <Card>
      <VehicleRow vehicle={booking.vehicle} subtitle={booking.vehicle.plate} />
      <Divider />
      <RideDates booking={booking} />
    </Card>
  );
}
