import { calculateAmountToCollect, formatRupees, sumBy, toHubDate } from '@zoji/core';
import type { HubDay } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/common/row';
import { StatTile } from '@/components/common/stat-tile';
import { GearListCard } from '@/components/counter/gear-list-card';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

import { FollowUps } from './follow-ups';
import { HandoverList } from './handover-list';
import { HubShortcuts } from './hub-shortcuts';
import { LateRideAlerts } from './late-ride-alerts';
import { SetupChecklist } from './setup-checklist';

const MIN_COLUMNS_WIDTH = 1000;

export function DayBoard({ day, now }: { day: HubDay; now: number }): ReactNode {
  const { t } = useTranslation();
  const hasColumns = useWindowDimensions().width >= MIN_COLUMNS_WIDTH;
  const isToday = day.date === toHubDate(now);
  const rowStyle = [styles.stack, hasColumns && styles.row];
  const columnStyle = [styles.stack, hasColumns && styles.column];

  return (
    <>
      <SetupChecklist />
      <View style={rowStyle}>
        <View style={columnStyle}>
          <DayTotals day={day} />
        </View>
        <View style={columnStyle}>
          <HubShortcuts />
        </View>
      </View>
      {isToday && <LateRideAlerts day={day} now={now} />}
      <View style={rowStyle}>
        <View style={columnStyle}>
          <HandoverList kind="pickups" bookings={day.pickups} now={now} />
          <GearListCard title={t('counter.today.packingList')} lines={day.packingList} />
        </View>
        <View style={columnStyle}>
          <HandoverList kind="returns" bookings={day.returns} now={now} />
          {isToday && <FollowUps day={day} />}
        </View>
      </View>
    </>
  );
}

function DayTotals({ day: { pickups, returns } }: { day: HubDay }): ReactNode {
  const { t } = useTranslation();
  const pendingHandovers = [
    ...pickups.filter(({ status }) => status === 'confirmed'),
    ...returns.filter(({ status }) => status === 'picked_up'),
  ];
  return (
    <Row wrap align="stretch">
      <StatTile label={t('counter.today.pickups')} value={String(pickups.length)} />
      <StatTile label={t('counter.today.returns')} value={String(returns.length)} />
      <StatTile
        highlighted
        testID="to-collect"
        label={t('counter.toCollect')}
        value={formatRupees(sumBy(pendingHandovers, calculateAmountToCollect))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.xl },
  column: { flex: 1 },
});
