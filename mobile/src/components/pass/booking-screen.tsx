import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';

import { isRecordMissing } from '@/api-client/api-error';
import { Button } from '@/components/common/button';
import { CardSkeleton } from '@/components/common/card-skeleton';
import { EmptyState } from '@/components/common/empty-state';
import { QueryState } from '@/components/common/query-view';
import { Row } from '@/components/common/row';
import { Screen } from '@/components/common/screen';
import { Skeleton } from '@/components/common/skeleton';
import { StackHeader } from '@/components/common/stack-header';
import { useTranslation } from '@/context/language-context';
import { useSession } from '@/context/session-context';
import { useOpenSignIn } from '@/hooks/use-open-sign-in';
import { usePolledBooking } from '@/hooks/use-polled-booking';

import { BookingPass } from './booking-pass';

const SKELETON = (
  <>
    <CardSkeleton lineCount={3}>
      <Skeleton height={72} radius="lg" />
      <Row justify="center">
        <Skeleton width={200} height={200} radius="lg" />
      </Row>
    </CardSkeleton>
    <CardSkeleton lineCount={4} />
  </>
);

function MissingBooking({ query }: { query: ReturnType<typeof usePolledBooking> }): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const openSignIn = useOpenSignIn();

  if (!user) {
    return (
      <EmptyState
        icon="ticket-confirmation-outline"
        title={t('bookings.guest.passTitle')}
        message={t('bookings.guest.passMessage')}
      >
        <Button title={t('common.signIn')} onPress={openSignIn} />
      </EmptyState>
    );
  }
  if (isRecordMissing(query.error)) {
    return (
      <EmptyState
        icon="ticket-outline"
        title={t('bookings.notFound.title')}
        message={t('bookings.notFound.message')}
      >
        <Button title={t('common.tabs.bookings')} onPress={() => router.dismissTo('/bookings')} />
      </EmptyState>
    );
  }
  return <QueryState query={query} skeleton={SKELETON} />;
}

export function BookingScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const query = usePolledBooking(id);

  if (query.data && user?.role === 'staff' && query.data.userId !== user.id) {
    return <Redirect href={{ pathname: '/staff/booking/[id]', params: { id } }} />;
  }
  if (query.data) return <BookingPass booking={query.data} onRefresh={query.refetch} />;
  return (
    <Screen header={<StackHeader title={t('bookings.title')} fallbackHref="/bookings" />}>
      <MissingBooking query={query} />
    </Screen>
  );
}
