import { afterEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '@zoji/core';

import { storeBooking, useBooking, useMyBookings } from '@/api-client/bookings';
import { useApi } from '@/api-client/provider';
import { useSettings } from '@/api-client/settings';
import { useVehicle } from '@/api-client/vehicles';
import { useSession } from '@/context/session-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useServerNow } from '@/hooks/use-server-now';

import { device, storeSession } from './support/device';
import { hub } from './support/hub';
import { setOffline } from './support/render-app';
import { renderDataHook } from './support/render-data-hook';

const getRealNow = Date.now;

afterEach(() => {
  Date.now = getRealNow;
});

async function readDeviceStorage() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return JSON.stringify([rows, [...device.secureStore]]);
}

function waitUntilStored(text: string) {
  return waitFor(async () => expect(await readDeviceStorage()).toContain(text));
}

/** Signs a renter in and waits until their paid booking is on the device. */
async function cachePaidBooking() {
  const renter = await hub.createRenter();
  const booking = await hub.createPaidBooking(renter);
  storeSession(renter);
  const useBookingState = () => ({
    session: useSession(),
    queryClient: useQueryClient(),
    detail: { ...useBooking(booking.id) },
    upcoming: useMyBookings('upcoming').data,
  });
  const state = await renderDataHook(useBookingState);
  await waitFor(() => expect(state.current.queryClient.isFetching()).toBe(0));
  await waitUntilStored(booking.code);
  return { renter, booking, state, restart: () => renderDataHook(useBookingState) };
}

test('a vehicle that was never opened is shown offline 30 days later', async () => {
  const vehicle = await hub.createVehicle();
  await renderDataHook(useSession);
  await waitUntilStored(vehicle.id);
  setOffline(true);
  Date.now = () => getRealNow() + 30 * DAY_MS;

  const cachedVehicle = await renderDataHook(() => useVehicle(vehicle.id).data);

  expect(cachedVehicle.current?.model).toBe(vehicle.model);
});

test('a booking survives a failed refresh and another restart', async () => {
  const { booking, restart } = await cachePaidBooking();
  setOffline(true);
  const firstStart = await restart();
  await waitFor(() => expect(firstStart.current.detail.error?.code).toBe('network'));

  const secondStart = await restart();

  expect(secondStart.current.detail.data?.code).toBe(booking.code);
});

test('a corrupt catalogue row does not lose the booking', async () => {
  const { booking, restart } = await cachePaidBooking();
  setOffline(true);
  await AsyncStorage.setItem('zoji.query.public.["catalogue","vehicles"]', '{"version":');

  expect((await restart()).current.detail.data?.code).toBe(booking.code);
});

test('a booking confirmed just before the signal drops is listed after a restart', async () => {
  const { renter, state, restart } = await cachePaidBooking();
  const newBooking = await hub.createPaidBooking(renter);
  setOffline(true);

  storeBooking(state.current.queryClient, newBooking);

  expect((await restart()).current.upcoming).toContainEqual(newBooking);
});

test('signing out offline removes the account from the screen and the device', async () => {
  const { renter, state } = await cachePaidBooking();
  setOffline(true);

  await state.current.session.signOut();

  await waitFor(() => expect(state.current.detail.data ?? state.current.upcoming).toBeUndefined());
  expect(await readDeviceStorage()).not.toContain(renter.user.id);
});

test('signing out keeps the catalogue on the device', async () => {
  const { booking, state } = await cachePaidBooking();

  await state.current.session.signOut();

  expect(await readDeviceStorage()).toContain(booking.vehicleId);
});

test('signing out revokes the token', async () => {
  const { renter, state } = await cachePaidBooking();

  await state.current.session.signOut();

  await waitFor(() => expect(renter.api.request('GET /me')).rejects.toMatchObject({ status: 401 }));
});

test('a mutation that finishes after sign-out stores nothing', async () => {
  const { booking, state } = await cachePaidBooking();
  await state.current.session.signOut();

  storeBooking(state.current.queryClient, booking);

  expect(await readDeviceStorage()).not.toContain(booking.code);
});

test('a second account sees nothing of one whose session was unreadable', async () => {
  const { renter, restart } = await cachePaidBooking();
  jest.spyOn(device.secureStore, 'get').mockImplementationOnce(() => {
    throw new Error('Could not decrypt');
  });
  const guestState = await restart();
  expect(guestState.current.detail.data).toBeUndefined();

  const { token, user } = await hub.createRenter();
  await guestState.current.session.signIn({ token, user });

  expect(await readDeviceStorage()).not.toContain(renter.user.id);
});

test("a renter's booking that staff open stays off the device", async () => {
  const booking = await hub.createPaidBooking(await hub.createRenter());
  storeSession(await hub.createStaff());

  const openedBooking = await renderDataHook(() => useBooking(booking.id).data);

  await waitFor(() => expect(openedBooking.current?.code).toBe(booking.code));
  expect(await readDeviceStorage()).not.toContain(booking.code);
});

test('a mutation fails offline instead of being queued', async () => {
  setOffline(true);
  const state = await renderDataHook(() => {
    const api = useApi();
    const mutationFn = () => api.request('POST /auth/otp', { body: { phone: '+919160912345' } });
    return { isOffline: useIsOffline(), mutation: useMutation({ mutationFn }) };
  });
  await waitFor(() => expect(state.current.isOffline).toBe(true));

  await expect(state.current.mutation.mutateAsync()).rejects.toMatchObject({ code: 'network' });
});

test('the app is online again once the health check answers 200', async () => {
  setOffline(true);
  const isOffline = await renderDataHook(useIsOffline);
  await waitFor(() => expect(isOffline.current).toBe(true));

  setOffline(false);

  await waitFor(() => expect(isOffline.current).toBe(false));
});

test("the server's time applies after an offline restart", async () => {
  const serverNow = Date.now() + 100 * DAY_MS;
  await hub.setClock(serverNow);
  const hasSettings = await renderDataHook(() => useSettings().isSuccess);
  await waitFor(() => expect(hasSettings.current).toBe(true));
  setOffline(true);

  const now = await renderDataHook(() => useServerNow(MINUTE_MS));

  expect(Math.abs(now.current - serverNow)).toBeLessThan(MINUTE_MS);
});
