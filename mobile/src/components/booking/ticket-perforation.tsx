import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Row } from '@/components/common/row';
import { radius } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';

const NOTCH_SIZE = 24;

/** A dashed line between two notches, for an unpadded card that lies on the screen's ground. */
export function TicketPerforation(): ReactNode {
  const { colors } = useTheme();
  const notch = <View style={[styles.notch, { backgroundColor: colors.ground }]} />;

  return (
    <Row aria-hidden style={styles.row}>
      {notch}
      <View style={styles.line}>
        {/* iOS does not draw a dashed border on a single side. */}
        <Svg width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.line}
            strokeWidth={2}
            strokeDasharray="6 6"
          />
        </Svg>
      </View>
      {notch}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -NOTCH_SIZE / 2 },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: radius.pill },
  line: { flex: 1 },
});
