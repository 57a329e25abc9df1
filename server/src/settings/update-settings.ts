import type { Parsed, Settings } from '@zoji/core/contract';

import type { ServerContext } from '../context';
import { SETTINGS_ROW_ID, SettingsEntity } from '../db/entities/settings';
import { readSettings } from './read-settings';

export async function updateSettings(
  context: ServerContext,
  changes: Parsed<'PATCH /staff/settings', 'body'>,
): Promise<Settings> {
  await context.dataSource.manager.save(SettingsEntity, { ...changes, id: SETTINGS_ROW_ID });
  return readSettings(context);
}
