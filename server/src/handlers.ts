import { accountHandlers } from './account/routes';
import { authHandlers } from './auth/routes';
import { availabilityHandlers } from './availability/routes';
import { bookingHandlers } from './bookings/routes';
import { catalogueHandlers } from './catalogue/routes';
import { changeHandlers } from './changes/routes';
import { counterHandlers } from './counter/routes';
import type { RouteHandlers } from './http/route-handlers';
import { photoHandlers } from './photos/routes';
import { receiptHandlers } from './receipts/routes';
import { reportHandlers } from './reports/routes';
import { settingsHandlers } from './settings/routes';
import { supportHandlers } from './support/routes';
import { timelineHandlers } from './timeline/routes';

/** The type check fails here if a route of the contract has no handler. */
export const handlers: RouteHandlers = {
  ...accountHandlers,
  ...authHandlers,
  ...availabilityHandlers,
  ...bookingHandlers,
  ...catalogueHandlers,
  ...changeHandlers,
  ...counterHandlers,
  ...photoHandlers,
  ...receiptHandlers,
  ...reportHandlers,
  ...settingsHandlers,
  ...supportHandlers,
  ...timelineHandlers,
};
