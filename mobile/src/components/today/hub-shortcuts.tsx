import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/button';
import { Row } from '@/components/common/row';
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
    <Row wrap style={styles.shortcuts}>
      {SHORTCUTS.map(({ label, icon, href }) => (
        <Button
          key={href}
          size="small"
          variant="outline"
          icon={icon}
          title={t(label)}
          onPress={() => router.push(href)}
          style={styles.shortcut}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexGrow: 1, alignContent: 'center' },
  shortcut: { flexGrow: 1 },
});
