import { randomInt } from 'node:crypto';

import { addHubDays, DAY_MS, toHubDate, toInstant, toIsoString } from '@zoji/core';
import type { Booking, GearItem, RouteBody, User, Vehicle } from '@zoji/core/contract';
import axios from 'axios';

import { createApiClient, type ApiClient } from '../../mobile/src/api-client/client';
import type { ServerAddresses } from './dev-server';
import { insertAccount, type AccountFields } from './insert-account';

/** A signed-in user. `api` sends their token. */
export interface Account {
  token: string;
  user: User;
  api: ApiClient;
}

type TripFields = Partial<RouteBody<'POST /bookings'>>;

/** Arranges data on a running development server. Shared by the browser and native tests. */
export function createHub({ url, databaseUrl }: ServerAddresses) {
  const createClient = (token?: string) => createApiClient({ baseUrl: url, getToken: () => token });
  const guestApi = createClient();
  const controls = axios.create({ baseURL: `${url}/dev` });

  async function createAccount(fields: AccountFields): Promise<Account> {
    const token = await insertAccount(databaseUrl, fields);
    const api = createClient(token);
    return { token, api, user: await api.request('GET /me') };
  }

  const createRenter = (fields: Partial<AccountFields> = {}) =>
    createAccount({ role: 'renter', name: 'Sample renter A', ...fields });

  const createStaff = (fields: Partial<AccountFields> = {}) =>
    createAccount({ role: 'staff', name: 'Sample staff A', ...fields });

  /** Stops the server's clock at `now`. Null returns it to real time. */
  async function setClock(now: string | number | null) {
    await controls.post('/clock', { now: typeof now === 'number' ? toIsoString(now) : now });
  }

  /** The ISO instant of hub time `time`, `dayCount` days after the server's today. */
  async function getHubInstant(dayCount: number, time = '10:00') {
    const { serverTime } = await guestApi.request('GET /settings');
    return toIsoString(toInstant(addHubDays(toHubDate(Date.parse(serverTime)), dayCount), time));
  }

  async function getSmsCode(phone: string) {
    return (await controls.get<{ code: string }>('/sms', { params: { phone } })).data.code;
  }

  /** Defaults to a classic at ₹1,500 a day, with the photos of a sample vehicle of its type. */
  async function createVehicle(fields: Partial<Omit<Vehicle, 'id'>> = {}): Promise<Vehicle> {
    const { type = 'classic' } = fields;
    const { items } = await guestApi.request('GET /vehicles', { query: { type } });
    const serial = randomInt(1000, 10_000);
    const body = {
      model: `Test bike ${serial}`,
      type,
      licenceCategory: type === 'scooter' ? ('MCWOG' as const) : ('MCWG' as const),
      plate: `JK${randomInt(10, 100)}ZZ${serial}`,
      photos: items.find((vehicle) => vehicle.photos.length > 0)?.photos,
      dayRate: 150_000,
      weekRate: 800_000,
      deposit: 500_000,
      ...fields,
    };
    return (await createStaff()).api.request('POST /staff/vehicles', { body });
  }

  /** Defaults to five jackets at ₹150 a day. */
  async function createGear(fields: Partial<Omit<GearItem, 'id'>> = {}): Promise<GearItem> {
    const name = `Test jacket ${randomInt(1000, 10_000)}`;
    return (await createStaff()).api.request('POST /staff/gear', {
      body: { name, group: 'riding', icon: 'jacket', dayRate: 15_000, stock: 5, ...fields },
    });
  }

  /** Defaults to a new vehicle for three days, from 10:00 a week ahead. */
  async function createHold(renter: Account, trip: TripFields = {}): Promise<Booking> {
    const vehicleId = trip.vehicleId ?? (await createVehicle()).id;
    const pickupAt = trip.pickupAt ?? (await getHubInstant(7));
    const returnAt = trip.returnAt ?? toIsoString(Date.parse(pickupAt) + 3 * DAY_MS);
    return renter.api.request('POST /bookings', {
      body: { ...trip, vehicleId, pickupAt, returnAt },
    });
  }

  /** Sets an order's result at the stand-in provider, which notifies the server by default. */
  async function settleOrder(orderId: string, status: 'paid' | 'failed', { notify = true } = {}) {
    await controls.post(`/payments/${orderId}`, { status, notify });
  }

  async function createPaidBooking(renter: Account, trip: TripFields = {}): Promise<Booking> {
    const params = { id: (await createHold(renter, trip)).id };
    const { orderId } = await renter.api.request('POST /bookings/:id/pay', { params });
    await settleOrder(orderId, 'paid');
    return renter.api.request('GET /bookings/:id', { params });
  }

  return {
    url,
    guestApi,
    createRenter,
    createStaff,
    setClock,
    getHubInstant,
    getSmsCode,
    createVehicle,
    createGear,
    createHold,
    settleOrder,
    createPaidBooking,
  };
}

export type Hub = ReturnType<typeof createHub>;
