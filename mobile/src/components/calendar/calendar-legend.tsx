import { DAY_STATUSES } from '@zoji/core';
import { memo, type ReactNode } from 'react';

import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { useTranslation } from '@/context/language-context';

import { DayStatusMark } from './day-status-mark';

export const CalendarLegend = memo(function CalendarLegend(): ReactNode {
  const { t } = useTranslation();

  return (
    <Row wrap justify="space-evenly">
      {DAY_STATUSES.map((status) => (
        <Row key={status} gap="xs">
          <DayStatusMark status={status} size={14} />
          <Text variant="caption" color="textSoft">
            {t(`vehicle.calendar.status.${status}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
});
