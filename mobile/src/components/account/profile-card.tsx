import { formatPhone } from '@zoji/core';
import type { User } from '@zoji/core/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/avatar';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { Divider } from '@/components/common/divider';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { useOpenSignIn } from '@/hooks/use-open-sign-in';

export function ProfileCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithYear } = useFormat();
  const router = useRouter();

  return (
    <Card onPress={() => router.push('/account/profile')}>
      <Row gap="md">
        <Avatar name={user.name} size="large" />
        <View style={styles.fill}>
          <Text variant="heading" numberOfLines={2}>
            {user.name}
          </Text>
          <Text variant="label" color="textSoft">
            {formatPhone(user.phone)}
          </Text>
          <Text variant="label" color="textSoft">
            {t('account.born', { date: formatDateWithYear(user.dateOfBirth) })}
          </Text>
        </View>
        <Icon name="chevron-right" color="textSoft" />
      </Row>
    </Card>
  );
}

export function GuestCard(): ReactNode {
  const { t } = useTranslation();
  const openSignIn = useOpenSignIn();

  return (
    <Card style={styles.guestCard}>
      <Row gap="md">
        <Avatar name={null} size="large" />
        <View style={styles.fill}>
          <Text variant="heading">{t('account.guest.title')}</Text>
          <Text variant="label" color="textSoft">
            {t('account.guest.message')}
          </Text>
        </View>
      </Row>
      <Divider />
      <Row>
        <Text variant="label" color="textSoft" style={styles.fill}>
          {t('account.guest.returning')}
        </Text>
        <Button variant="ghost" size="small" title={t('common.signIn')} onPress={openSignIn} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  guestCard: { paddingBottom: spacing.sm },
});
