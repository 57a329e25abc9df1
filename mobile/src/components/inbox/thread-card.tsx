import { formatPhone } from '@zoji/core';
import type { SupportThread } from '@zoji/core/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MessagePreview } from '@/components/chat/message-preview';
import { Avatar } from '@/components/common/avatar';
import { Card } from '@/components/common/card';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

import { CallThreadButton } from './call-thread-button';
import { ThreadBooking } from './thread-booking';
import { getThreadTitle } from './thread-title';

export function ThreadCard({ thread }: { thread: SupportThread }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { renter, booking, lastMessage, unreadCount } = thread;

  return (
    <Card border={unreadCount > 0 ? 'accent' : 'card'} style={styles.card}>
      {lastMessage && (
        <MessagePreview
          title={getThreadTitle(thread)}
          leading={<Avatar name={renter.name} />}
          message={lastMessage}
          author={lastMessage.staffName}
          unreadCount={unreadCount}
          onPress={() => router.push(`/staff/thread/${thread.id}`)}
        />
      )}
      <Row>
        <View style={styles.booking}>
          {booking ? (
            <ThreadBooking booking={booking} />
          ) : (
            <Card style={styles.noBooking}>
              <Text variant="label" weight="medium">
                {formatPhone(renter.phone)}
              </Text>
              <Text variant="caption" color="textSoft">
                {t('support.inbox.noBooking')}
              </Text>
            </Card>
          )}
        </View>
        <CallThreadButton thread={thread} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  booking: { flex: 1 },
  noBooking: { gap: 0, paddingVertical: spacing.sm },
});
