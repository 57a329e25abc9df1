import { getRefundTier, listChangeableFields, MINUTE_MS } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/common/card';
import { ListRow } from '@/components/common/list-row';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { useServerNow } from '@/hooks/use-server-now';

import { getChangeKind } from './change-kind';

const ICONS = {
  booking: 'calendar-edit',
  gear: 'bag-personal-plus-outline',
  extension: 'clock-plus-outline',
} as const;

/** The renter's way to the change screen. It says what can still change, or renders nothing. */
export function ChangeLink({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const router = useRouter();
  const now = useServerNow(MINUTE_MS);
  const fields = listChangeableFields(booking, 'renter', now);
  if (fields.length === 0) return null;

  const kind = getChangeKind(fields);
  const deadline = formatDateTime(getRefundTier(booking, now).until ?? now);

  return (
    <Card>
      <ListRow
        icon={ICONS[kind]}
        title={t(`changes.kind.${kind}`)}
        subtitle={t(`changes.link.${kind}`, { deadline })}
        onPress={() => router.push(`/booking/change/${booking.id}`)}
      />
    </Card>
  );
}
