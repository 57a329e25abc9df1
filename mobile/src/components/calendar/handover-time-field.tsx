import { toHubTime } from '@zoji/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { BottomSheet } from '@/components/common/bottom-sheet';
import { Card } from '@/components/common/card';
import { Chip } from '@/components/common/chip';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { useIsCompact } from '@/hooks/use-is-compact';

interface HandoverTimeFieldProps {
  kind: 'pickup' | 'return';
  /** Undefined until the day has been chosen. */
  value: number | undefined;
  slots: readonly number[];
  onChange: (slot: number) => void;
  /** Highlights the field that the next calendar tap fills. */
  isActive: boolean;
  isReadOnly?: boolean;
}

export function HandoverTimeField({
  kind,
  value,
  slots,
  onChange,
  isActive,
  isReadOnly = false,
}: HandoverTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatLongDate, formatShortDate } = useFormat();
  const isCompact = useIsCompact();
  const formatDay = isCompact ? formatShortDate : formatDate;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`common.${kind}`);

  if (value === undefined) {
    return (
      <Card fill={isActive ? 'tint' : undefined} style={styles.tile}>
        <Text variant="caption" color="textSoft">
          {label}
        </Text>
        <Text variant="subheading" color={isActive ? 'accentText' : 'textSoft'}>
          {t('vehicle.picker.chooseDay')}
        </Text>
      </Card>
    );
  }

  function selectSlot(slot: number): void {
    setIsSheetOpen(false);
    onChange(slot);
  }

  return (
    <>
      <Card
        aria-label={isReadOnly ? undefined : `${label}, ${formatDateTime(value)}`}
        onPress={isReadOnly ? undefined : () => setIsSheetOpen(true)}
        style={styles.tile}
      >
        <Text variant="caption" color="textSoft">
          {label} · {formatDay(value)}
        </Text>
        <Row justify="space-between">
          <Text variant="subheading">{toHubTime(value)}</Text>
          {!isReadOnly && <Icon name="chevron-down" color="accentText" />}
        </Row>
      </Card>
      <BottomSheet
        visible={isSheetOpen}
        title={t(`vehicle.picker.timeTitle.${kind}`)}
        onClose={() => setIsSheetOpen(false)}
      >
        <Text color="textSoft">{t('vehicle.picker.hubTime', { date: formatLongDate(value) })}</Text>
        {slots.length === 0 ? (
          <Banner tone="warn" message={t('vehicle.picker.noTimes')} />
        ) : (
          <View role="radiogroup" aria-label={label} style={styles.slots}>
            {slots.map((slot) => (
              <View key={slot} style={[styles.slot, isCompact && styles.compactSlot]}>
                <Chip
                  role="radio"
                  label={toHubTime(slot)}
                  selected={slot === value}
                  onPress={() => selectSlot(slot)}
                />
              </View>
            ))}
          </View>
        )}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0, paddingVertical: spacing.md, justifyContent: 'space-between' },
  slots: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  compactSlot: { minWidth: '33.3%' },
  slot: { minWidth: '25%', padding: spacing.xs },
});
