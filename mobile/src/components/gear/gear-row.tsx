import { calculateLineTotal, formatRupees } from '@zoji/core';
import type { AvailableGearItem } from '@zoji/core/contract';
import { memo, useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GearIcon } from '@/components/art/gear-icon';
import { IconTile } from '@/components/common/icon-tile';
import { Row } from '@/components/common/row';
import { Stepper } from '@/components/common/stepper';
import { SurfaceContext } from '@/components/common/surface';
import { Text } from '@/components/common/text';
import { WrapItem } from '@/components/common/wrap-item';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import { useIsCompact } from '@/hooks/use-is-compact';

const LOW_STOCK_THRESHOLD = 3;

interface GearRowProps {
  item: AvailableGearItem;
  qty: number;
  days: number;
  onChange: (gearItemId: string, qty: number) => void;
  /** False when `item.available` is the total stock, because the dates could not be checked. */
  isStockChecked?: boolean;
}

export const GearRow = memo(function GearRow({
  item,
  qty,
  days,
  onChange,
  isStockChecked = true,
}: GearRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const parentSurface = useContext(SurfaceContext);
  const { available, dayRate } = item;
  const isSelected = qty > 0;
  // The open stepper takes the icon's width, so that a long name is not split inside a word.
  const isIconHidden = useIsCompact() && isSelected;
  const isUnavailable = available === 0;
  const isStockShown = isStockChecked && available <= Math.max(qty, LOW_STOCK_THRESHOLD);
  const nameColor = isUnavailable ? 'textSoft' : 'text';

  return (
    <SurfaceContext value={isSelected ? 'tint' : parentSurface}>
      <Row
        wrap
        gap="md"
        justify="flex-end"
        testID={`gear-${item.name}`}
        style={[styles.row, isSelected && { backgroundColor: colors.tint }]}
      >
        {!isIconHidden && (
          <IconTile icon={<GearIcon icon={item.icon} size={28} color={colors[nameColor]} />} />
        )}
        <WrapItem minWidth={72}>
          <Text weight="medium" color={nameColor}>
            {item.name}
          </Text>
          <Text variant="caption" color="textSoft">
            {formatRupees(dayRate)} {t('common.perDay')}
            {isSelected &&
              ` · ${t('gear.lineTotal', { amount: formatRupees(calculateLineTotal({ dayRate, qty }, days)) })}`}
          </Text>
          {isStockShown && (
            <Text variant="caption" color={isUnavailable || qty > available ? 'bad' : 'accentText'}>
              {isUnavailable ? t('gear.unavailable') : t('gear.remaining', { count: available })}
            </Text>
          )}
        </WrapItem>
        <Stepper
          collapsible
          label={item.name}
          value={qty}
          max={available}
          onChange={(nextQty) => onChange(item.id, nextQty)}
        />
      </Row>
    </SurfaceContext>
  );
});

const styles = StyleSheet.create({
  row: { padding: spacing.sm, borderRadius: radius.lg },
});
