import { MINUTE_MS } from '@zoji/core';
import type { SupportMessage } from '@zoji/core/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Chat } from '@/api-client/support-keys';
import { Text } from '@/components/common/text';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { removeOutgoingMessage, type OutgoingMessage } from '@/services/chat-store';

import { BookingChip } from './booking-chip';
import { DeliveryStatus } from './delivery-status';
import { MessageBubble } from './message-bubble';
import { isStoredMessage, type ChatMessage } from './use-chat';

/** One sender's messages within this interval of each other share one caption. */
const GROUP_INTERVAL_MS = 2 * MINUTE_MS;

interface MessageRowProps {
  chat: Chat;
  message: ChatMessage;
  previous?: ChatMessage;
  next?: ChatMessage;
  onRetry: (message: OutgoingMessage) => void;
}

function isLastOfGroup(message: SupportMessage, next: ChatMessage | undefined): boolean {
  if (!next || !isStoredMessage(next) || next.staffName !== message.staffName) return true;
  return Date.parse(next.createdAt) - Date.parse(message.createdAt) > GROUP_INTERVAL_MS;
}

export function MessageRow({ chat, message, previous, next, onRetry }: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const router = useRouter();
  const { booking } = message;
  const isStored = isStoredMessage(message);
  const isOwn = !isStored || message.sender === chat.role;

  function formatCaption({ staffName, createdAt, isRead }: SupportMessage): string {
    const receipt = isOwn && !next && t(isRead ? 'support.chat.seen' : 'support.chat.sent');
    return [staffName, formatTime(createdAt), receipt].filter(Boolean).join(' · ');
  }

  function openBooking(id: string): void {
    router.push(chat.role === 'staff' ? `/staff/booking/${id}` : `/booking/${id}`);
  }

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {booking && booking.id !== previous?.booking?.id && (
        <BookingChip booking={booking} onPress={() => openBooking(booking.id)} />
      )}
      <MessageBubble text={message.text} isOwn={isOwn} isUnsent={!isStored} />
      {isStored && isLastOfGroup(message, next) && (
        <Text variant="caption" color="textSoft" style={styles.caption}>
          {formatCaption(message)}
        </Text>
      )}
      {!isStored && (
        <DeliveryStatus
          attempt={message.attempt}
          onRetry={() => onRetry(message)}
          onRemove={() => removeOutgoingMessage(chat, message.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: spacing.xs, paddingBottom: spacing.xs },
  ownRow: { alignItems: 'flex-end' },
  caption: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
