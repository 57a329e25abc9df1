import type { ReactNode } from 'react';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { OfflineBanner } from '@/components/common/offline-banner';
import { OpenSettingsButton } from '@/components/common/open-settings-button';
import { Screen } from '@/components/common/screen';
import { Skeleton } from '@/components/common/skeleton';
import { StackHeader } from '@/components/common/stack-header';
import { useTranslation } from '@/context/language-context';

import { BookingCodeForm } from './booking-code-form';
import { useBookingLookup } from './use-booking-lookup';
import { useScannerStatus } from './use-scanner-status';
import { Viewfinder, VIEWFINDER_HEIGHT } from './viewfinder';

function CameraUnavailableBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warn"
      icon="camera-off-outline"
      title={t('counter.scan.noCameraTitle')}
      message={t('counter.scan.noCameraMessage')}
    >
      <OpenSettingsButton />
    </Banner>
  );
}

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const { status, markUnavailable } = useScannerStatus();
  const { findByCode, findByScan, isPending, failure } = useBookingLookup();
  const isCameraUnavailable = status === 'unavailable';

  return (
    <Screen header={<StackHeader title={t('counter.scan.title')} fallbackHref="/today" />}>
      <OfflineBanner message={t('common.offline.actionDisabled')} />
      {status === 'starting' && <Skeleton height={VIEWFINDER_HEIGHT} radius="card" />}
      {status === 'ready' && <Viewfinder onScan={findByScan} onError={markUnavailable} />}
      {isCameraUnavailable && <CameraUnavailableBanner />}
      {!isCameraUnavailable && !failure && (
        <Banner icon="qrcode" message={t('counter.scan.hint')} />
      )}
      {failure && (
        <Banner
          tone="bad"
          message={failure.message}
          trailing={
            failure.retry && (
              <Button
                size="small"
                variant="outline"
                title={t('common.retry')}
                onPress={failure.retry}
              />
            )
          }
        />
      )}
      <BookingCodeForm isPrimary={isCameraUnavailable} loading={isPending} onSubmit={findByCode} />
    </Screen>
  );
}
