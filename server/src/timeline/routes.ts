import type { RouteHandlers } from '../http/route-handlers';
import { readTimeline } from './read-timeline';

export const timelineHandlers = {
  'GET /staff/timeline': (context, { query }) => readTimeline(context, query),
} satisfies Partial<RouteHandlers>;
