import { isRideAvailable, type Period } from '@zoji/core';
import type { Vehicle } from '@zoji/core/contract';
import { useRef, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';

import { useVehicleAvailability } from '@/api-client/vehicles';
import { RidePicker } from '@/components/calendar/ride-picker';
import { useUnavailablePeriods } from '@/components/calendar/unavailable-periods';
import { OfflineBanner } from '@/components/common/offline-banner';
import { showToast } from '@/components/common/toast';
import { UncheckedBanner } from '@/components/draft/unchecked-banner';
import { useDraftRide } from '@/components/draft/use-draft-ride';
import { useTranslation } from '@/context/language-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { setDraftRide } from '@/services/draft-store';

import { GalleryLayout, useGalleryMetrics } from './gallery-layout';
import { RideAlternatives } from './ride-alternatives';
import { VehicleFooter } from './vehicle-footer';
import { VehicleHeading } from './vehicle-heading';
import { VehiclePromises } from './vehicle-promises';
import { VehicleSpecs } from './vehicle-specs';

interface VehicleDetailProps {
  vehicle: Vehicle;
  refetchVehicle: () => Promise<unknown>;
}

export function VehicleDetail({ vehicle, refetchVehicle }: VehicleDetailProps): ReactNode {
  const { t } = useTranslation();
  const ride = useDraftRide();
  const { data: availability, isError, refetch } = useVehicleAvailability(vehicle.id);
  const isUnchecked = useIsOffline() || isError;
  const unavailable = useUnavailablePeriods(isUnchecked ? undefined : availability);

  const isMotionReduced = useReducedMotion();
  const { collapseOffset } = useGalleryMetrics();
  const scrollRef = useRef<ScrollView>(null);
  const pickerLayout = useRef({ y: 0, height: 0 });

  function scrollToContentOffset(y: number): void {
    scrollRef.current?.scrollTo({ y: collapseOffset + y, animated: !isMotionReduced });
  }

  function showCalendar(): void {
    scrollToContentOffset(pickerLayout.current.y);
    showToast(t('vehicle.picker.incomplete'), 'info');
  }

  function acceptRide(nextRide: Period): void {
    setDraftRide(nextRide);
    scrollToContentOffset(pickerLayout.current.y);
  }

  function showAlternatives(): void {
    scrollToContentOffset(pickerLayout.current.y + pickerLayout.current.height);
  }

  return (
    <GalleryLayout
      vehicle={vehicle}
      scrollRef={scrollRef}
      onRefresh={() => Promise.all([refetchVehicle(), refetch()])}
      footer={
        <VehicleFooter
          vehicle={vehicle}
          ride={ride}
          unavailable={unavailable}
          onShowCalendar={showCalendar}
          onShowAlternatives={showAlternatives}
        />
      }
    >
      <VehicleHeading isScreenTitle vehicle={vehicle} />
      <VehicleSpecs vehicle={vehicle} />
      <OfflineBanner />
      {isUnchecked && (
        <UncheckedBanner message={t('vehicle.unchecked')} onRetry={() => refetch()} />
      )}
      <View
        onLayout={({ nativeEvent }) => {
          pickerLayout.current = nativeEvent.layout;
        }}
      >
        <RidePicker
          ride={ride}
          onChange={setDraftRide}
          unavailable={unavailable}
          isLoading={!unavailable && !isUnchecked}
        />
      </View>
      {ride && unavailable && !isRideAvailable(ride, unavailable) && (
        <RideAlternatives
          vehicle={vehicle}
          ride={ride}
          unavailable={unavailable}
          onRideChange={acceptRide}
        />
      )}
      <VehiclePromises vehicle={vehicle} />
    </GalleryLayout>
  );
}
