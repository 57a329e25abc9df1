import { formatRupees } from '@zoji/core';
import type { Booking, BookingChange } from '@zoji/core/contract';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/badge';
import { Card } from '@/components/common/card';
import { Divider } from '@/components/common/divider';
import { Icon } from '@/components/common/icon';
import { ListRow } from '@/components/common/list-row';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { useTranslation } from '@/context/language-context';
import { useSession } from '@/context/session-context';
import { useFormat } from '@/hooks/use-format';

import { useComparisonRows } from './use-comparison-rows';

function HistoryEntry({
  change,
  isOwnBooking,
}: {
  change: BookingChange;
  isOwnBooking: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const rows = useComparisonRows(change.before, change.after).filter((row) => row.isChanged);
  const reader = isOwnBooking ? 'renter' : 'staff';

  function getTitle(): string {
    if (change.cause === 'hub') return t('changes.history.byHub');
    return t(
      change.changedBy
        ? `changes.history.onRequest.${reader}`
        : `changes.history.byRenter.${reader}`,
    );
  }

  return (
    <>
      <ListRow
        icon={change.cause === 'hub' ? 'store-edit-outline' : 'account-edit-outline'}
        title={getTitle()}
        subtitle={[formatDateTime(change.at), change.changedBy].filter(Boolean).join(' · ')}
      />
      {rows.map(({ field, label, before, after }) => (
        <View
          key={field}
          accessible
          role="group"
          aria-label={t('changes.changedField', { label, before, after })}
        >
          <Text variant="caption" color="textSoft">
            {label}
          </Text>
          <Row>
            <Text variant="label" color="textSoft" style={styles.value}>
              {before}
            </Text>
            <Icon name="arrow-right" size={16} color="accentText" />
            <Text variant="label" weight="medium" align="right" style={styles.value}>
              {after}
            </Text>
          </Row>
        </View>
      ))}
      {change.renterAgreed && (
        <Badge tone="good" icon="check-circle" label={t(`changes.history.agreed.${reader}`)} />
      )}
      {change.refund > 0 && (
        <Badge
          tone="good"
          icon="cash-refund"
          label={t('changes.history.refund', { amount: formatRupees(change.refund) })}
        />
      )}
    </>
  );
}

/** Every change to the booking, newest first. Renders nothing for an unchanged booking. */
export function ChangeHistory({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  if (booking.changes.length === 0) return null;

  return (
    <Card testID="change-history">
      <Text variant="subheading" role="heading" aria-level={2}>
        {t('changes.history.title')}
      </Text>
      {[...booking.changes].reverse().map((change, index) => (
        <Fragment key={change.id}>
          {index > 0 && <Divider />}
          <HistoryEntry change={change} isOwnBooking={user?.id === booking.userId} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
