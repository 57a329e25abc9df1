import { GEAR_GROUPS, type GearSelection } from '@zoji/core';
import type { AvailableGearItem } from '@zoji/core/contract';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Card } from '@/components/common/card';
import { SectionTitle } from '@/components/common/section-title';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

import { GearRow } from './gear-row';
import { getQuantity, replaceQuantity } from './gear-selection';

export interface GearPickerProps {
  items: readonly AvailableGearItem[];
  value: readonly GearSelection[];
  onChange: (gear: GearSelection[]) => void;
  days: number;
}

/** The gear catalogue as plain views, for use inside a form or sheet that already scrolls. */
export function GearPicker({ items, value, onChange, days }: GearPickerProps): ReactNode {
  const { t } = useTranslation();
  const setQuantity = useLatestCallback((gearItemId: string, qty: number) =>
    onChange(replaceQuantity(value, gearItemId, qty)),
  );

  return GEAR_GROUPS.map((group) => {
    const groupItems = items.filter((item) => item.group === group);
    if (groupItems.length === 0) return null;

    return (
      <Fragment key={group}>
        <SectionTitle title={t(`common.gearGroup.${group}`)} />
        <Card style={styles.card}>
          {groupItems.map((item) => (
            <GearRow
              key={item.id}
              item={item}
              qty={getQuantity(value, item.id)}
              days={days}
              onChange={setQuantity}
            />
          ))}
        </Card>
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: spacing.xs },
});
