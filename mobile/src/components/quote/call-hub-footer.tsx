import { formatPhone } from '@zoji/core';
import type { ReactNode } from 'react';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Footer } from '@/components/common/footer';
import { useTranslation } from '@/context/language-context';
import { callPhone } from '@/utils/call-phone';

/** Replaces Book in a build without a payment gateway. */
export function CallHubFooter({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation();
  if (!phone) return <Banner icon="storefront-outline" message={t('quote.visitHub')} />;

  return (
    <Footer note={t('quote.callNote', { phone: formatPhone(phone) })}>
      <Button icon="phone" title={t('quote.callHub')} onPress={() => callPhone(phone)} />
    </Footer>
  );
}
