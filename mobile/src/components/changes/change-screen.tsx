import { type ChangeCause, listChangeableFields, MINUTE_MS, type Role } from '@zoji/core';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

import { useBooking } from '@/api-client/bookings';
import { Button } from '@/components/common/button';
import { EmptyState } from '@/components/common/empty-state';
import { QueryState } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { Skeleton } from '@/components/common/skeleton';
import { StackHeader } from '@/components/common/stack-header';
import { sizes } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useGoBack } from '@/hooks/use-go-back';
import { useServerNow } from '@/hooks/use-server-now';

import { CalendarSkeleton } from './calendar-skeleton';
import type { EditorTab } from './change-editor';
import { ChangeFlow } from './change-flow';

interface ChangeScreenProps {
  bookingId: string;
  role: Role;
  initialCause: ChangeCause;
  initialTab: EditorTab;
  /** Where Back leads after a deep link. */
  bookingHref: Href;
}

export function ChangeScreen({ bookingId, ...flowProps }: ChangeScreenProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow(MINUTE_MS);
  const goBack = useGoBack(flowProps.bookingHref);
  const bookingQuery = useBooking(bookingId);
  const booking = bookingQuery.data;
  const fields = booking ? listChangeableFields(booking, flowProps.role, now) : [];

  if (booking && fields.length > 0) {
    return <ChangeFlow booking={booking} changeableFields={fields} {...flowProps} />;
  }

  return (
    <Screen header={<StackHeader title={t('changes.kind.booking')} onBack={goBack} />}>
      {booking ? (
        <EmptyState
          icon="calendar-lock-outline"
          title={t('changes.final.title')}
          message={t('changes.final.message')}
        >
          <Button title={t('changes.final.action')} variant="outline" onPress={goBack} />
        </EmptyState>
      ) : (
        <QueryState
          query={bookingQuery}
          skeleton={
            <>
              <Skeleton height={sizes.control} radius="pill" />
              <CalendarSkeleton />
            </>
          }
        />
      )}
    </Screen>
  );
}
