import type { Trip } from '@zoji/core';
import type { ReactNode } from 'react';

import { useTranslation } from '@/context/language-context';

import { openCalendar } from './open-calendar';
import { RefusalFooter } from './refusal-footer';

export function InvalidDatesFooter({ trip, message }: { trip: Trip; message: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <RefusalFooter
      title={t('quote.refusal.datesTitle')}
      message={message}
      actionTitle={t('quote.refusal.chooseDates')}
      onAction={() => openCalendar(trip)}
    />
  );
}
