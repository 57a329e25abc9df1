import { calculateAmountToCollect, formatRupees, sumBy, toHubDate } from '@zoji/core';
import type { HubDay } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { Row } from '@/components/common/row';
import { StatTile } from '@/components/common/stat-tile';
import { Columns } from '@/components/counter/columns';
import { GearListCard } from '@/components/counter/gear-list-card';
import { useTranslation } from '@/context/language-context';

import { FollowUps } from './follow-ups';
import { HandoverList } from './handover-list';
import { HubShortcuts } from './hub-shortcuts';
import { LateRideAlerts } from './late-ride-alerts';
import { SetupChecklist } from './setup-checklist';

export function DayBoard({ day, now }: { day: HubDay; now: number }): ReactNode {
  const { t } = useTranslation();
  const isToday = day.date === toHubDate(now);

  return (
    <>
      <SetupChecklist />
      <Columns start={<DayTotals day={day} />} end={<HubShortcuts />} />
      {isToday && <LateRideAlerts day={day} now={now} />}
      <Columns
        start={
          <>
            <HandoverList kind="pickups" bookings={day.pickups} now={now} />
            <GearListCard title={t('counter.today.packingList')} lines={day.packingList} />
          </>
        }
        end={
          <>
            <HandoverList kind="returns" bookings={day.returns} now={now} />
            {isToday && <FollowUps day={day} />}
          </>
        }
      />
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
