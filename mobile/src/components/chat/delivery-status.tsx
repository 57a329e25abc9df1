import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/button';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useErrorMessage } from '@/hooks/use-error-message';
import type { OutgoingMessage } from '@/services/chat-store';

interface DeliveryStatusProps {
  attempt: OutgoingMessage['attempt'];
  onRetry: () => void;
  onRemove: () => void;
}

export function DeliveryStatus({ attempt, onRetry, onRemove }: DeliveryStatusProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (attempt?.isPending) {
    return (
      <Row gap="xs" style={styles.status}>
        <Icon name="clock-outline" size={14} color="textSoft" />
        <Text variant="caption" color="textSoft">
          {t('support.chat.sending')}
        </Text>
      </Row>
    );
  }
  return (
    <View style={[styles.status, styles.failure]}>
      <Row role="alert" aria-live="polite" gap="xs">
        <Icon name="alert-circle" size={15} color="bad" />
        <Text variant="caption" weight="medium" color="bad">
          {t('support.chat.failed')}
        </Text>
      </Row>
      {attempt && (
        <Text variant="caption" color="textSoft" align="right">
          {getErrorMessage(attempt.error)}
        </Text>
      )}
      <Row wrap justify="flex-end" gap="xs">
        <Button size="small" variant="ghost" title={t('common.remove')} onPress={onRemove} />
        <Button
          size="small"
          variant="outline"
          icon="refresh"
          title={t('common.retry')}
          onPress={onRetry}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { maxWidth: '100%', paddingBottom: spacing.sm },
  failure: { alignItems: 'flex-end', gap: spacing.xs },
});
