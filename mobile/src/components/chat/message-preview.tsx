import { MINUTE_MS, toHubDate } from '@zoji/core';
import type { SupportMessage } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/badge';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { useServerNow } from '@/hooks/use-server-now';
import { useSinglePress } from '@/hooks/use-single-press';

interface MessagePreviewProps {
  title: string;
  leading: ReactNode;
  message: SupportMessage;
  /** Precedes the text when someone other than `title` wrote it. */
  author: string | null;
  unreadCount: number;
  onPress: () => void;
}

/** A thread's latest message, as a row that opens the thread. */
export function MessagePreview({
  title,
  leading,
  message,
  author,
  unreadCount,
  onPress,
}: MessagePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatShortDate } = useFormat();
  const { handlePress, isLocked } = useSinglePress(onPress);
  const now = useServerNow(MINUTE_MS);
  const isToday = toHubDate(Date.parse(message.createdAt)) === toHubDate(now);
  const isUnread = unreadCount > 0;
  const text = message.text.replace(/\s+/g, ' ');

  return (
    <Touchable disabled={isLocked} onPress={handlePress} style={styles.preview}>
      {leading}
      <View style={styles.fill}>
        <Row>
          <Text weight={isUnread ? 'semibold' : 'medium'} numberOfLines={1} style={styles.fill}>
            {title}
          </Text>
          <Text variant="caption" color={isUnread ? 'accentText' : 'textSoft'}>
            {isToday ? formatTime(message.createdAt) : formatShortDate(message.createdAt)}
          </Text>
        </Row>
        <Row>
          <Text
            variant="label"
            color={isUnread ? 'text' : 'textSoft'}
            numberOfLines={2}
            style={styles.fill}
          >
            {author ? `${author}: ${text}` : text}
          </Text>
          {isUnread && <Badge tone="warn" label={t('support.unread', { count: unreadCount })} />}
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
});
