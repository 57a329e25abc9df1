import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/card';
import { Icon } from '@/components/common/icon';
import { Text } from '@/components/common/text';
import { sizes, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

interface SavingOfferProps {
  title: string;
  message?: string;
  onAccept: () => void;
}

export function SavingOffer({ title, message, onAccept }: SavingOfferProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card fill="goodTint" onPress={onAccept} style={styles.card}>
      <Icon name="tag-outline" color="good" />
      <View style={styles.texts}>
        <Text variant="label" weight="medium">
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color="textSoft">
            {message}
          </Text>
        ) : null}
      </View>
      <Text variant="label" weight="semibold" color="good">
        {t('vehicle.savings.accept')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
