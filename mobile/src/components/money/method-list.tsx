import { formatRupees, PAYMENT_METHODS, type PaymentMethod } from '@zoji/core';
import type { MoneyReport } from '@zoji/core/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountRow } from '@/components/common/amount-row';
import { BottomSheet } from '@/components/common/bottom-sheet';
import { Card } from '@/components/common/card';
import { Divider } from '@/components/common/divider';
import { Icon } from '@/components/common/icon';
import { IconTile } from '@/components/common/icon-tile';
import { Row } from '@/components/common/row';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { METHOD_ICONS } from '@/constants/payment-method-icons';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

import { CashFlowRows } from './cash-flow-rows';

function MethodBreakdown({
  report,
  method,
}: {
  report: MoneyReport;
  method: PaymentMethod;
}): ReactNode {
  const { t } = useTranslation();
  const cashFlow = report.byMethod[method];

  return (
    <View testID="method-breakdown" style={styles.breakdown}>
      <Text color="textSoft">{t(`money.methods.compare.${method}`)}</Text>
      <Card>
        <CashFlowRows cashFlow={cashFlow} />
        <AmountRow emphasis label={t('money.methods.net')} amount={cashFlow.net} />
      </Card>
      <Card>
        <AmountRow
          label={t('money.kept.title')}
          caption={t('money.methods.keptCaption')}
          amount={report.kept.byMethod[method]}
        />
      </Card>
    </View>
  );
}

export function MethodList({ report }: { report: MoneyReport }): ReactNode {
  const { t } = useTranslation();
  const [openMethod, setOpenMethod] = useState<PaymentMethod | null>(null);

  return (
    <Card testID="money-methods">
      <SectionTitle title={t('money.methods.title')} />
      <Text variant="caption" color="textSoft">
        {t('money.methods.definition')}
      </Text>
      {PAYMENT_METHODS.map((method) => (
        <Touchable key={method} onPress={() => setOpenMethod(method)} style={styles.method}>
          <IconTile icon={METHOD_ICONS[method]} />
          <Row wrap justify="space-between" style={styles.texts}>
            <Text weight="medium">{t(`common.paymentMethod.${method}`)}</Text>
            <Text weight="medium">{formatRupees(report.byMethod[method].net)}</Text>
          </Row>
          <Icon name="chevron-right" color="textSoft" />
        </Touchable>
      ))}
      <Divider />
      <AmountRow emphasis label={t('money.methods.total')} amount={report.total.net} />
      {openMethod && (
        <BottomSheet
          visible
          title={t(`common.paymentMethod.${openMethod}`)}
          onClose={() => setOpenMethod(null)}
        >
          <MethodBreakdown report={report} method={openMethod} />
        </BottomSheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  method: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1, rowGap: 0, paddingLeft: spacing.sm },
  breakdown: { gap: spacing.md },
});
