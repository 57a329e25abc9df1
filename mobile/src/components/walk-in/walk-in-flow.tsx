import { type GearSelection, type Period, toIsoString } from '@zoji/core';
import type { Vehicle } from '@zoji/core/contract';
import { useState, type ReactNode } from 'react';

import { useStaffVehicles } from '@/api-client/staff-vehicles';
import { StackHeader } from '@/components/common/stack-header';
import { useTranslation } from '@/context/language-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useFormat } from '@/hooks/use-format';

import { DatesStep } from './dates-step';
import { GearStep } from './gear-step';
import { RenterStep } from './renter-step';
import { useWalkInForm } from './use-walk-in-form';
import { VehicleStep } from './vehicle-step';

const STEPS = ['dates', 'vehicle', 'gear', 'renter'] as const;

interface WalkInFlowProps {
  initialVehicleId?: string;
  /** A hub date, YYYY-MM-DD. */
  initialDate?: string;
}

/** Holds the selections and the form, so that going back a step loses nothing. */
export function WalkInFlow({ initialVehicleId, initialDate }: WalkInFlowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTimeRange } = useFormat();
  const [step, setStep] = useState<(typeof STEPS)[number]>('dates');
  const [ride, setRide] = useState<Period | null>();
  const [chosenVehicle, setChosenVehicle] = useState<Vehicle>();
  const [gear, setGear] = useState<GearSelection[]>([]);
  const initialVehicle = useStaffVehicles().data?.find(({ id }) => id === initialVehicleId);
  const form = useWalkInForm();
  const { discardSheet, allowLeave } = useDiscardGuard(form.formState.isDirty || step !== 'dates');

  const vehicle = chosenVehicle ?? initialVehicle;
  const stepIndex = STEPS.indexOf(step);
  const previousStep = STEPS[stepIndex - 1];
  const goToPreviousStep = previousStep && (() => setStep(previousStep));

  const header = (
    <StackHeader
      title={t(`walkIn.steps.${step}`)}
      subtitle={
        ride && step !== 'dates' ? formatDateTimeRange(ride.start, ride.end) : t('walkIn.subtitle')
      }
      step={{ current: stepIndex + 1, total: STEPS.length }}
      fallbackHref="/today"
      onBack={goToPreviousStep}
    />
  );

  function renderStep(): ReactNode {
    if (step === 'dates' || !ride) {
      return (
        <DatesStep
          header={header}
          vehicle={vehicle?.id === initialVehicleId ? vehicle : undefined}
          initialDate={initialDate}
          ride={ride}
          onChange={setRide}
          onContinue={(selectedRide) => {
            setRide(selectedRide);
            setStep('vehicle');
          }}
        />
      );
    }
    if (step === 'vehicle' || !vehicle) {
      return (
        <VehicleStep
          header={header}
          ride={ride}
          selectedId={vehicle?.id}
          onSelect={setChosenVehicle}
          onChangeDates={() => setStep('dates')}
          onContinue={(selectedVehicle) => {
            setChosenVehicle(selectedVehicle);
            setStep('gear');
          }}
        />
      );
    }

    const trip = {
      vehicleId: vehicle.id,
      pickupAt: toIsoString(ride.start),
      returnAt: toIsoString(ride.end),
      gear,
    };
    return step === 'gear' ? (
      <GearStep
        header={header}
        trip={trip}
        vehicle={vehicle}
        onChange={setGear}
        onContinue={() => setStep('renter')}
      />
    ) : (
      <RenterStep header={header} trip={trip} vehicle={vehicle} form={form} onBooked={allowLeave} />
    );
  }

  return (
    <>
      {renderStep()}
      {discardSheet}
    </>
  );
}
