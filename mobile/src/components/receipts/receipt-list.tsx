import { formatRupees, type ReceiptKind } from '@zoji/core';
import type { Booking, Receipt } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { ActivityIndicator, Platform } from 'react-native';

import { downloadReceipt } from '@/api-client/receipts';
import { Card } from '@/components/common/card';
import { Icon, type IconName } from '@/components/common/icon';
import { ListRow } from '@/components/common/list-row';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import { useFileShare } from '@/hooks/use-file-share';
import { useFormat } from '@/hooks/use-format';
import { useIsOffline } from '@/hooks/use-is-offline';

const KIND_ICONS: Record<ReceiptKind, IconName> = {
  advance: 'receipt-text-outline',
  refund: 'receipt-text-arrow-left-outline',
  invoice: 'file-document-outline',
};

const SHARE_ICON = Platform.select<IconName>({
  ios: 'export-variant',
  android: 'share-variant-outline',
  default: 'tray-arrow-down',
});

function ReceiptRow({ receipt, isOffline }: { receipt: Receipt; isOffline: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDateWithYear } = useFormat();
  const { share, isDownloading } = useFileShare(downloadReceipt);

  function handlePress(): void {
    if (!isDownloading) share(receipt);
  }

  return (
    <ListRow
      icon={KIND_ICONS[receipt.kind]}
      title={t(`money.receipts.kind.${receipt.kind}`)}
      subtitle={`${formatRupees(receipt.amount)} · ${formatDateWithYear(receipt.issuedAt)}\n${receipt.number}`}
      onPress={isOffline ? undefined : handlePress}
      trailing={
        isDownloading ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} />
        ) : (
          !isOffline && <Icon name={SHARE_ICON} color="accentText" />
        )
      }
    />
  );
}

/** A booking's issued documents, each shared as a PDF. Renders nothing until there is one. */
export function ReceiptList({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (booking.receipts.length === 0) return null;
  return (
    <Card testID="receipt-list">
      <SectionTitle title={t('money.receipts.title')} />
      {booking.receipts.map((receipt) => (
        <ReceiptRow key={receipt.id} receipt={receipt} isOffline={isOffline} />
      ))}
      <Text variant="caption" color="textSoft">
        {t(isOffline ? 'money.receipts.offline' : 'money.receipts.hint')}
      </Text>
    </Card>
  );
}
