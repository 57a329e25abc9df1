import type { PaymentMethod } from '@zoji/core';

import type { IconName } from '@/components/common/icon';

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  online: 'web',
  cash: 'cash',
  upi: 'cellphone',
  card: 'credit-card-outline',
};
