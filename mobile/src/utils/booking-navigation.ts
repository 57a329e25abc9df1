import { router } from 'expo-router';

export function openBooking(id: string): void {
  router.push({ pathname: '/booking/[id]', params: { id } });
}

/** Ends the booking flow: Back from the pass leads to the tabs, not to a quote already paid. */
export function openNewBooking(id: string): void {
  router.dismissTo('/');
  openBooking(id);
}
