import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';

import { useMessages } from './messages';

const MIN_TILE_WIDTH = 120;
const METHODS = [
  { method: 'upi', icon: 'cellphone-check' },
  { method: 'card', icon: 'credit-card-outline' },
  { method: 'netbanking', icon: 'bank-outline' },
  { method: 'wallet', icon: 'wallet-outline' },
] as const;

/** As with a vendor's sheet, the choice never reaches the app. */
export function PaymentMethodPicker(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const messages = useMessages();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const [selectedMethod, setSelectedMethod] = useState<string>('upi');

  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={messages.method}>
      {METHODS.map(({ method, icon }) => {
        const isSelected = method === selectedMethod;
        const appearance = isSelected
          ? { backgroundColor: colors.tint, borderColor: colors.accent }
          : { borderColor: colors.line };
        return (
          <Touchable
            key={method}
            role="radio"
            aria-checked={isSelected}
            onPress={() => setSelectedMethod(method)}
            style={[styles.tile, appearance, { minWidth }]}
          >
            <Row justify="space-between" style={styles.icons}>
              <Icon name={icon} />
              <Icon
                name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                size={20}
                color={isSelected ? 'accentText' : 'textSoft'}
              />
            </Row>
            <Text weight="medium">{t(`common.paymentMethod.${method}`)}</Text>
            <Text variant="caption" color="textSoft">
              {messages.accounts[method]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: spacing.md,
    borderWidth: 1.5,
    borderRadius: radius.lg,
  },
  icons: { marginBottom: spacing.xs },
});
