import { useRouter } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { useDeleteAccount } from '@/api-client/account';
import { Button } from '@/components/common/button';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { Screen } from '@/components/common/screen';
import { StackHeader } from '@/components/common/stack-header';
import { showToast } from '@/components/common/toast';
import { useTranslation } from '@/context/language-context';
import { useSession } from '@/context/session-context';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import { openBooking } from '@/utils/booking-navigation';

import { DeletionRefusal } from './deletion-refusal';
import { InfoCard } from './info-card';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const router = useRouter();
  const { signOut } = useSession();
  const offlineReason = useOfflineReason();
  const scrollRef = useRef<ScrollView>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const deletion = useDeleteAccount({
    onSuccess: async () => {
      setIsSheetOpen(false);
      router.dismissTo('/account');
      await signOut({ isTokenRevoked: true });
      showToast(t('account.deletion.done'), 'good');
    },
    onError: ({ code }) => {
      if (code !== 'has_bookings') return;
      setIsSheetOpen(false);
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    },
  });
  const refusal = deletion.error?.code === 'has_bookings' ? deletion.error.body : undefined;

  function openSheet(): void {
    deletion.reset();
    setIsSheetOpen(true);
  }

  /** The refusal is cleared, because the renter may cancel the booking before coming back. */
  function openConflictingBooking(bookingId: string): void {
    deletion.reset();
    openBooking(bookingId);
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<StackHeader title={t('account.deletion.title')} fallbackHref="/account" />}
      footer={
        <Button
          variant="danger"
          title={t('account.deletion.title')}
          disabledReason={offlineReason}
          onPress={openSheet}
        />
      }
    >
      {refusal && <DeletionRefusal refusal={refusal} onOpenBooking={openConflictingBooking} />}
      <InfoCard
        icon="trash-can-outline"
        title={t('account.privacy.erased.title')}
        text={t('account.privacy.erased.text')}
      />
      <InfoCard
        icon="receipt-text-outline"
        title={t('account.privacy.retained.title')}
        text={t('account.privacy.retained.text')}
      />
      <ConfirmSheet
        destructive
        visible={isSheetOpen}
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage')}
        confirmTitle={t('account.deletion.confirm')}
        cancelTitle={t('account.deletion.cancel')}
        loading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}
