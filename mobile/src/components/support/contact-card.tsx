import { formatPhone } from '@zoji/core';
import type { Settings } from '@zoji/core/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/common/badge';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Row } from '@/components/common/row';
import { StateIllustration } from '@/components/common/state-illustration';
import { Text } from '@/components/common/text';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useSupportHours } from '@/hooks/use-support-hours';
import { callPhone } from '@/utils/call-phone';

/** In a shorter window the illustration would push Call and Chat out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 660;

function HoursBadge(): ReactNode {
  const { t } = useTranslation();
  const hours = useSupportHours();
  if (!hours) return null;
  return hours.isOpen ? (
    <Badge
      tone="good"
      icon="check-circle"
      label={t('support.openUntil', { time: hours.closesAt })}
    />
  ) : (
    <Badge tone="warn" icon="weather-night" label={t('support.opensAt', { time: hours.opensAt })} />
  );
}

export function ContactCard({ settings }: { settings: Settings }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { height } = useWindowDimensions();
  const { supportPhone, supportHours } = settings;

  return (
    <Card>
      <View style={styles.summary}>
        {height >= MIN_HEIGHT_FOR_ILLUSTRATION && <StateIllustration icon="headset" />}
        <View>
          <Text variant="heading" role="heading" aria-level={2} align="center">
            {t('support.contactTitle')}
          </Text>
          <Text variant="label" color="textSoft" align="center">
            {t('support.hours', { hours: supportHours })}
          </Text>
          <Text selectable variant="label" color="textSoft" align="center">
            {supportPhone ? formatPhone(supportPhone) : t('support.noPhone')}
          </Text>
        </View>
        <HoursBadge />
      </View>
      <Row wrap>
        {supportPhone ? (
          <Button
            variant="outline"
            icon="phone"
            title={t('support.call')}
            style={styles.action}
            onPress={() => callPhone(supportPhone)}
          />
        ) : null}
        <Button
          icon="chat"
          title={t('support.openChat')}
          style={styles.action}
          onPress={() => router.push('/support-chat')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  action: { flexGrow: 1, minWidth: 120 },
});
