import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useSettings } from '@/api-client/settings';
import { ChatScreen } from '@/components/chat/chat-screen';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { EmptyState } from '@/components/common/empty-state';
import { IconButton } from '@/components/common/icon-button';
import { Screen } from '@/components/common/screen';
import { StackHeader } from '@/components/common/stack-header';
import { useTranslation } from '@/context/language-context';
import { useSession } from '@/context/session-context';
import { useOpenSignIn } from '@/hooks/use-open-sign-in';
import { useSupportHours } from '@/hooks/use-support-hours';
import { callPhone } from '@/utils/call-phone';

export function SupportChatScreen(): ReactNode {
  const { t } = useTranslation();
  const { bookingId } = useLocalSearchParams<{ bookingId?: string }>();
  const { user } = useSession();
  const openSignIn = useOpenSignIn();
  const settings = useSettings().data;
  const hours = useSupportHours();
  const phone = settings?.supportPhone;

  const header = (
    <StackHeader
      title={t('support.chat.title')}
      subtitle={settings && t('support.hours', { hours: settings.supportHours })}
      fallbackHref="/support"
      trailing={
        phone ? (
          <IconButton
            icon="phone"
            variant="outline"
            label={t('support.callHub')}
            onPress={() => callPhone(phone)}
          />
        ) : null
      }
    />
  );

  if (!user) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="chat-outline"
          title={t('support.chat.guestTitle')}
          message={t('support.chat.guestMessage')}
        >
          {phone ? (
            <Button icon="phone" title={t('support.callHub')} onPress={() => callPhone(phone)} />
          ) : null}
          <Button variant="ghost" title={t('common.signIn')} onPress={openSignIn} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ChatScreen
      chat={{ threadId: user.id, role: 'renter' }}
      header={header}
      bookingId={bookingId}
      emptyState={
        <EmptyState
          icon="chat-outline"
          title={t('support.chat.emptyTitle')}
          message={t('support.chat.emptyMessage')}
        />
      }
      closedNotice={
        hours?.isOpen === false && (
          <Banner
            tone="warn"
            icon="weather-night"
            message={t('support.opensAt', { time: hours.opensAt })}
          />
        )
      }
    />
  );
}
