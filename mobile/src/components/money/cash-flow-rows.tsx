import type { CashFlow } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { AmountRow } from '@/components/common/amount-row';
import { useTranslation } from '@/context/language-context';

export const TAKINGS_FIELDS = ['advances', 'balances', 'extensions', 'refunds'] as const;
const MOVEMENT_FIELDS = [...TAKINGS_FIELDS, 'depositsCollected', 'depositsReturned'] as const;
type MovementField = (typeof MOVEMENT_FIELDS)[number];

const OUTGOING_FIELDS: readonly MovementField[] = ['refunds', 'depositsReturned'];

export function listNonZeroFields(cashFlow: CashFlow): MovementField[] {
  return MOVEMENT_FIELDS.filter((field) => cashFlow[field] !== 0);
}

interface CashFlowRowsProps {
  cashFlow: CashFlow;
  /** Defaults to every field that is not zero. */
  fields?: readonly MovementField[];
}

export function CashFlowRows({
  cashFlow,
  fields = listNonZeroFields(cashFlow),
}: CashFlowRowsProps): ReactNode {
  const { t } = useTranslation();

  return fields.map((field) => (
    <AmountRow
      key={field}
      label={t(`money.flow.${field}`)}
      amount={OUTGOING_FIELDS.includes(field) ? -cashFlow[field] : cashFlow[field]}
    />
  ));
}
