import { RIDE_STATES } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

import { Bar, BufferMark, type BarKind } from './timeline-marks';
import { MAX_TIMELINE_FONT_SCALE } from './use-timeline-grid';

const KINDS: BarKind[] = [...RIDE_STATES, 'block'];
const SWATCH_SIZE = 22;

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="xs" role="listitem">
      {children}
      <Text variant="caption" color="textSoft" maxFontSizeMultiplier={MAX_TIMELINE_FONT_SCALE}>
        {label}
      </Text>
    </Row>
  );
}

export function TimelineLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="list" aria-label={t('timeline.legend')} style={styles.legend}>
      {KINDS.map((kind) => (
        <LegendItem key={kind} label={t(`timeline.kind.${kind}`)}>
          <Bar kind={kind} width={SWATCH_SIZE} style={styles.swatch} />
        </LegendItem>
      ))}
      <LegendItem label={t('timeline.buffer')}>
        <BufferMark width={SWATCH_SIZE} />
      </LegendItem>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  swatch: { height: SWATCH_SIZE, borderRadius: radius.sm },
});
