import {
  formatRupees,
  listRefundTiers,
  SECOND_MS,
  type RefundInput,
  type RefundRule,
} from '@zoji/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/common/card';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import type { ColorName } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import { useFormat } from '@/hooks/use-format';
import { useServerNow } from '@/hooks/use-server-now';

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;
/** Scaled with the text size. Three steps of this width fit on one line of a small phone. */
const MIN_STEP_WIDTH = 80;
const RULE_COLORS: Record<RefundRule, ColorName> = { full: 'good', half: 'accent', none: 'line' };

/** The refund tiers of a quote or booking that have not passed. */
export function RefundSteps({ quote }: { quote: RefundInput }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatShortDateTime } = useFormat();
  const flexBasis = MIN_STEP_WIDTH * useWindowDimensions().fontScale;
  const tiers = listRefundTiers(quote, useServerNow(CLOCK_INTERVAL_MS));
  const finalCaption =
    tiers.length > 1
      ? t('quote.refund.afterwards')
      : t('quote.refund.pickupSoon', { hours: quote.halfRefundHours });

  return (
    <Card testID="refund-steps">
      <Text weight="medium" role="heading" aria-level={2}>
        {t('quote.refund.title')}
      </Text>
      <Row wrap align="flex-start">
        {tiers.map(({ rule, refund, until }) => (
          <View key={rule} accessible style={[styles.step, until !== null && { flexBasis }]}>
            <View style={[styles.bar, { backgroundColor: colors[RULE_COLORS[rule]] }]} />
            <Text variant="label" weight="medium">
              {rule === 'none'
                ? t('quote.refund.none')
                : t('quote.refund.amount', { amount: formatRupees(refund) })}
            </Text>
            <Text variant="caption" color="textSoft">
              {until === null
                ? finalCaption
                : t('quote.refund.until', { time: formatShortDateTime(until) })}
            </Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, maxWidth: '100%' },
  bar: { height: 6, marginBottom: spacing.sm, borderRadius: radius.pill },
});
