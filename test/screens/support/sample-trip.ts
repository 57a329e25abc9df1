import { toHubDate } from '@zoji/core';

import { SAMPLE_FLEET } from '../../../dev/sample-data/fleet';
import { createBookingFlow } from '../../browser/support/booking-flow';
import type { Account, Hub } from '../../support/hub';
import type { ScreenFixtures } from './define-screen';

export async function getHubDate(hub: Hub, dayCount: number) {
  return toHubDate(Date.parse(await hub.getHubInstant(dayCount)));
}

/** Opens a copy of the first sample vehicle, so that no scene takes the dates of another. */
export async function openSampleVehicle(
  { page, hub, openApp, t }: ScreenFixtures,
  session?: Account,
) {
  const { artwork, plate, ...fields } = SAMPLE_FLEET[0]!;
  const vehicle = await hub.createVehicle(fields);
  await hub.createPaidBooking(await hub.createRenter(), {
    vehicleId: vehicle.id,
    pickupAt: await hub.getHubInstant(14, '12:00'),
  });
  const block = { from: await getHubDate(hub, 21), to: await getHubDate(hub, 22) };
  const staff = await hub.createStaff();
  await staff.api.request('POST /staff/blocks', {
    body: { ...block, vehicleId: vehicle.id, reason: 'Service' },
  });

  await openApp(`/vehicle/${vehicle.id}`, { session });
  const flow = createBookingFlow(page, t);
  await flow.waitForCalendar();
  const dates = [await getHubDate(hub, 5), await getHubDate(hub, 8)] as const;
  const takeDates = async () =>
    hub.createHold(await hub.createRenter(), {
      vehicleId: vehicle.id,
      pickupAt: await hub.getHubInstant(5),
    });
  return { flow, vehicle, staff, dates, takeDates };
}
