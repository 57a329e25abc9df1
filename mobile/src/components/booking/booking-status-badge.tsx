import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { Badge } from '@/components/common/badge';
import { useTranslation } from '@/context/language-context';
import { useBookingPhase } from '@/hooks/use-booking-phase';

import { PHASE_APPEARANCES } from './phase-appearance';

export function BookingStatusBadge({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { tone, icon, label } = PHASE_APPEARANCES[useBookingPhase(booking).phase];
  return <Badge tone={tone} icon={icon} label={t(label)} />;
}
