import type { RouteHandlers } from '../http/route-handlers';
import { readSettings } from './read-settings';
import { updateSettings } from './update-settings';

export const settingsHandlers = {
  'GET /health': async ({ dataSource }) => {
    await dataSource.query('SELECT 1');
    return { status: 'ok' };
  },
  'GET /settings': (context) => readSettings(context),
  'PATCH /staff/settings': (context, { body }) => updateSettings(context, body),
} satisfies Partial<RouteHandlers>;
