import { formatPhone } from '@zoji/core';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Footer } from '@/components/common/footer';
import { showToast } from '@/components/common/toast';
import { useTranslation } from '@/context/language-context';

/** Replaces Book in a build without a payment gateway. */
export function CallHubFooter({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation();
  if (!phone) return <Banner icon="storefront-outline" message={t('quote.visitHub')} />;

  const note = t('quote.callNote', { phone: formatPhone(phone) });
  return (
    <Footer note={note}>
      <Button
        icon="phone"
        title={t('quote.callHub')}
        onPress={() => Linking.openURL(`tel:${phone}`).catch(() => showToast(note, 'info'))}
      />
    </Footer>
  );
}
