import { GEAR_ICON_NAMES, type GearIconName } from '@zoji/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GearIcon } from '@/components/art/gear-icon';
import { useFillColor } from '@/components/common/surface';
import { Touchable } from '@/components/common/touchable';
import { radius, sizes } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';

const CELL_PADDING = 3;

interface GearIconPickerProps {
  value: GearIconName;
  onChange: (icon: GearIconName) => void;
}

export function GearIconPicker({ value, onChange }: GearIconPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fillColor = useFillColor();

  return (
    <View role="radiogroup" aria-label={t('catalogue.gear.icon')} style={styles.grid}>
      {GEAR_ICON_NAMES.map((icon) => (
        <View key={icon} style={styles.cell}>
          <Touchable
            role="radio"
            aria-checked={icon === value}
            aria-label={t(`catalogue.gear.icons.${icon}`)}
            onPress={() => onChange(icon)}
            style={[styles.tile, { backgroundColor: icon === value ? colors.text : fillColor }]}
          >
            <GearIcon
              icon={icon}
              size={30}
              color={icon === value ? colors.textInverse : colors.text}
            />
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { flexBasis: '19%', flexGrow: 1, padding: CELL_PADDING },
  tile: {
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
  },
});
