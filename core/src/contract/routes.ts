import type { z } from 'zod';

import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { availabilityRoutes } from './availability';
import { bookingRoutes } from './bookings';
import { catalogueRoutes } from './catalogue';
import { changeRoutes } from './changes';
import { counterRoutes } from './counter';
import { photoRoutes } from './photos';
import { quoteRoutes } from './quotes';
import { receiptRoutes } from './receipts';
import { reportRoutes } from './reports';
import { settingsRoutes } from './settings';
import { supportRoutes } from './support';
import { timelineRoutes } from './timeline';

/** Every route of the API, keyed by "METHOD /path". */
export const routes = {
  ...accountRoutes,
  ...authRoutes,
  ...availabilityRoutes,
  ...bookingRoutes,
  ...catalogueRoutes,
  ...changeRoutes,
  ...counterRoutes,
  ...photoRoutes,
  ...quoteRoutes,
  ...receiptRoutes,
  ...reportRoutes,
  ...settingsRoutes,
  ...supportRoutes,
  ...timelineRoutes,
};

export type Routes = typeof routes;
export type RouteKey = keyof Routes;

type RoutePart = 'params' | 'query' | 'body';

type SchemaOf<Key extends RouteKey, Part extends RoutePart | 'reply'> =
  Routes[Key] extends Record<Part, infer Schema> ? Schema : never;

type InputPart<Key extends RouteKey, Part extends RoutePart> = [SchemaOf<Key, Part>] extends [never]
  ? unknown
  : Record<never, never> extends z.input<SchemaOf<Key, Part>>
    ? Partial<Record<Part, z.input<SchemaOf<Key, Part>>>>
    : Record<Part, z.input<SchemaOf<Key, Part>>>;

/** What a client sends. A part is optional when all of its fields are. */
export type RouteInput<Key extends RouteKey> = InputPart<Key, 'params'> &
  InputPart<Key, 'query'> &
  InputPart<Key, 'body'>;

/** The JSON body that a client sends. */
export type RouteBody<Key extends RouteKey> = z.input<SchemaOf<Key, 'body'>>;

/** One part of a request after validation and normalization, as the server's handler gets it. */
export type Parsed<Key extends RouteKey, Part extends RoutePart> = z.output<SchemaOf<Key, Part>>;

export type RouteReply<Key extends RouteKey> = [SchemaOf<Key, 'reply'>] extends [never]
  ? void
  : z.output<SchemaOf<Key, 'reply'>>;
