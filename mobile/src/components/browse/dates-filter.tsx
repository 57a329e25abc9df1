import { countRentalDays, type Period } from '@zoji/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/icon';
import { IconButton } from '@/components/common/icon-button';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { radius, sizes, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import { useFormat } from '@/hooks/use-format';
import { useIsCompact } from '@/hooks/use-is-compact';

import { DatesSheet } from './dates-sheet';

interface DatesFilterProps {
  ride: Period | null;
  onChange: (ride: Period | null) => void;
}

export function DatesFilter({ ride, onChange }: DatesFilterProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatShortDate, formatTime } = useFormat();
  const formatDay = useIsCompact() ? formatShortDate : formatDate;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Row style={[styles.pill, { backgroundColor: colors.card, borderColor: colors.line }]}>
      <Touchable testID="dates-filter" onPress={() => setIsSheetOpen(true)} style={styles.button}>
        <View style={[styles.disc, { backgroundColor: colors.accent }]}>
          <Icon name="calendar-range" color="onAccent" />
        </View>
        <View style={styles.texts}>
          <Text weight="medium">
            {ride ? `${formatDay(ride.start)} – ${formatDay(ride.end)}` : t('browse.dates.prompt')}
          </Text>
          <Text variant="caption" color="textSoft">
            {ride
              ? t('browse.dates.times', {
                  duration: t('common.days', { count: countRentalDays(ride) }),
                  pickup: formatTime(ride.start),
                  return: formatTime(ride.end),
                })
              : t('browse.dates.hint')}
          </Text>
        </View>
      </Touchable>
      {ride && (
        <IconButton
          icon="close"
          color="textSoft"
          label={t('browse.dates.clear')}
          onPress={() => onChange(null)}
        />
      )}
      {isSheetOpen && (
        <DatesSheet initialRide={ride} onApply={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { gap: 0, paddingRight: spacing.sm, borderWidth: 1, borderRadius: spacing.xxxl },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: 0,
    borderRadius: spacing.xxxl,
  },
  disc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  texts: { flex: 1 },
});
