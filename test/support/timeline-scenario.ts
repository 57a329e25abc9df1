import { recordPickup } from './counter-scenarios';
import type { Hub } from './hub';

/**
 * Gives new vehicles named `model` one ride in each state, and a block. Leaves the clock at
 * 14:00 on 10 June 2030, when no sample booking is live.
 */
export async function createBusyFleet(hub: Hub, model: string) {
  const toIso = (dayAndTime: string) => `2030-06-${dayAndTime}:00+05:30`;
  const staff = await hub.createStaff();
  const vehicles = [];
  for (const type of ['adventure', 'classic', 'dualsport', 'scooter', 'classic'] as const) {
    vehicles.push(await hub.createVehicle({ type, model: `${model} ${vehicles.length + 1}` }));
  }
  const buildTrip = (index: number, from: string, to: string) => ({
    vehicleId: vehicles[index].id,
    pickupAt: toIso(from),
    returnAt: toIso(to),
  });
  const bookTrip = async (letter: string, trip: ReturnType<typeof buildTrip>) =>
    hub.createPaidBooking(await hub.createRenter({ name: `Sample renter ${letter}` }), trip);

  await hub.setClock(toIso('07T07:00'));
  const overdue = await bookTrip('A', buildTrip(0, '07T10:00', '09T10:00'));
  const onRoad = await bookTrip('B', buildTrip(1, '07T10:00', '12T18:00'));
  const returned = await bookTrip('C', buildTrip(2, '07T10:00', '09T18:00'));
  await bookTrip('D', buildTrip(0, '10T16:00', '13T16:00'));
  const confirmed = await bookTrip('E', buildTrip(2, '12T09:00', '17T09:00'));

  await hub.setClock(toIso('07T10:00'));
  for (const booking of [overdue, onRoad, returned]) await recordPickup(staff, booking);
  await hub.setClock(returned.returnAt);
  await staff.api.request('POST /staff/bookings/:id/return', {
    params: { id: returned.id },
    body: { depositReturned: returned.deposit },
  });

  await hub.setClock(toIso('10T14:00'));
  await hub.createHold(
    await hub.createRenter({ name: 'Sample renter F' }),
    buildTrip(3, '11T10:00', '13T18:00'),
  );
  await staff.api.request('POST /staff/blocks', {
    body: { vehicleId: vehicles[4].id, from: '2030-06-11', to: '2030-06-12', reason: 'New tyres' },
  });
  return { staff, vehicles, confirmed };
}
