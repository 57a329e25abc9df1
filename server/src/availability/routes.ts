import type { User } from '@zoji/core/contract';

import type { RouteHandlers } from '../http/route-handlers';
import { listGear } from './list-gear';
import { readBookableYear, readCalendar } from './read-calendar';
import { readVehicle } from './read-vehicle';
import { searchVehicles } from './search-vehicles';

function getViewer(user: User | null, { purpose }: { purpose?: 'walk_in' }): User | null {
  return purpose === 'walk_in' ? null : user;
}

export const availabilityHandlers = {
  'GET /vehicles': (context, { user, query }) => searchVehicles(context, user, query),
  'GET /vehicles/:id': (context, { params }) => readVehicle(context, params.id),
  'GET /vehicles/:id/calendar': (context, { user, params, query }) =>
    readCalendar(context, { ...query, vehicleId: params.id, viewer: getViewer(user, query) }),
  'GET /vehicles/:id/availability': (context, { user, params, query }) =>
    readBookableYear(context, { ...query, vehicleId: params.id, viewer: getViewer(user, query) }),
  'GET /gear': (context, { user, query }) => listGear(context, getViewer(user, query), query),
} satisfies Partial<RouteHandlers>;
