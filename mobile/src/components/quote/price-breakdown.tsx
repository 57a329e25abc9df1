import { calculateRental, formatRupees, splitRentalDays } from '@zoji/core';
import type { Quote } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { AmountRow } from '@/components/common/amount-row';
import { Card } from '@/components/common/card';
import { Divider } from '@/components/common/divider';
import { Row } from '@/components/common/row';
import { StatTile } from '@/components/common/stat-tile';
import { useTranslation } from '@/context/language-context';
import type { Translate } from '@/locales';

/** For example "1 week × ₹8,000 + 2 days × ₹1,500". */
function formatRentalTerms(quote: Quote, t: Translate): string {
  // A ride that was extended after pickup can keep a higher rental than its rates give.
  if (quote.rental !== calculateRental(quote.days, quote)) {
    return t('common.days', { count: quote.days });
  }
  const { weekCount, dayCount } = splitRentalDays(quote.days, quote);
  const terms = [
    weekCount > 0 && `${t('common.weeks', { count: weekCount })} × ${formatRupees(quote.weekRate)}`,
    dayCount > 0 && `${t('common.days', { count: dayCount })} × ${formatRupees(quote.dayRate)}`,
  ];
  return terms.filter(Boolean).join(' + ');
}

interface PriceBreakdownProps {
  /** A quote or a booking. */
  quote: Quote;
  /** The default labels describe a trip for which nothing has been paid. */
  advanceLabel?: string;
  balanceLabel?: string;
  depositLabel?: string;
  /** Lines below the deposit. */
  children?: ReactNode;
}

export function PriceBreakdown({
  quote,
  advanceLabel,
  balanceLabel,
  depositLabel,
  children,
}: PriceBreakdownProps): ReactNode {
  const { t } = useTranslation();
  const duration = t('common.days', { count: quote.days });

  return (
    <Card>
      <AmountRow
        testID="price-rental"
        label={t('quote.price.rental')}
        caption={formatRentalTerms(quote, t)}
        amount={quote.rental}
      />
      {quote.gear.map((line) => (
        <AmountRow
          key={line.gearItemId}
          testID="price-gear"
          label={line.name}
          caption={`${line.qty} × ${duration} × ${formatRupees(line.dayRate)}`}
          amount={line.lineTotal}
        />
      ))}
      <AmountRow
        testID="price-gst"
        label={t('quote.price.gst', { percent: quote.gstRatePercent })}
        caption={
          quote.gear.length > 1
            ? t('quote.price.gstBase', { gearTotal: formatRupees(quote.gearTotal) })
            : undefined
        }
        amount={quote.gst}
      />
      <Divider />
      <AmountRow
        emphasis
        testID="price-total"
        label={t('quote.price.total')}
        amount={quote.total}
      />
      <Row wrap align="stretch">
        <StatTile
          highlighted
          testID="price-advance"
          label={advanceLabel ?? t('quote.price.advance')}
          value={formatRupees(quote.advance)}
        />
        <StatTile
          testID="price-balance"
          label={balanceLabel ?? t('quote.price.balance')}
          value={formatRupees(quote.balance)}
        />
      </Row>
      <AmountRow
        testID="price-deposit"
        label={depositLabel ?? t('quote.price.deposit')}
        amount={quote.deposit}
      />
      {children}
    </Card>
  );
}
