import {
  ADVANCE_PERCENT,
  CANCELLATION_TERMS,
  formatOpeningHours,
  HUB_HOURS,
  toIsoString,
} from '@zoji/core';
import type { Settings } from '@zoji/core/contract';
import type { EntityManager } from 'typeorm';

import type { ServerContext } from '../context';
import { SETTINGS_ROW_ID, SettingsEntity } from '../db/entities/settings';

export function loadSettings(manager: EntityManager): Promise<SettingsEntity> {
  return manager.findOneByOrFail(SettingsEntity, { id: SETTINGS_ROW_ID });
}

/** Returns the stored settings together with the fixed terms and the server's time. */
export async function readSettings({ dataSource, clock }: ServerContext): Promise<Settings> {
  const { id, ...stored } = await loadSettings(dataSource.manager);
  return {
    ...stored,
    ...CANCELLATION_TERMS,
    advancePercent: ADVANCE_PERCENT,
    hubHours: formatOpeningHours(HUB_HOURS),
    serverTime: toIsoString(clock()),
  };
}
