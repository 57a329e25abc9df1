import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/card';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

const SHORTCUTS = [
  { label: 'counter.today.walkIn', icon: 'account-plus-outline', href: '/staff/walk-in' },
  { label: 'counter.today.timeline', icon: 'chart-gantt', href: '/staff/timeline' },
  { label: 'counter.today.money', icon: 'wallet-outline', href: '/staff/money' },
] as const;

export function HubShortcuts(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Row wrap align="stretch" style={styles.shortcuts}>
      {SHORTCUTS.map(({ label, icon, href }) => (
        <Card
          key={href}
          border="line"
          aria-label={t(label)}
          onPress={() => router.push(href)}
          style={styles.shortcut}
        >
          <Icon name={icon} size={22} color="accentText" />
          <Text variant="label" weight="medium">
            {t(label)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexGrow: 1 },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    padding: spacing.sm,
  },
});
