import type { IconName } from '@/components/common/icon';
import type { Tone } from '@/constants/colors';
import type { TranslationKey } from '@/locales';
import type { BookingPhase } from '@/utils/booking-phase';

interface PhaseAppearance {
  tone: Tone;
  icon: IconName;
  label: TranslationKey;
}

export const PHASE_APPEARANCES: Record<BookingPhase, PhaseAppearance> = {
  held: { tone: 'warn', icon: 'timer-sand', label: 'common.bookingStatus.held' },
  confirming: { tone: 'warn', icon: 'progress-clock', label: 'payment.confirming' },
  confirmed: { tone: 'good', icon: 'check-bold', label: 'common.bookingStatus.confirmed' },
  pickup_missed: { tone: 'bad', icon: 'calendar-alert', label: 'bookings.badge.pickupMissed' },
  picked_up: { tone: 'good', icon: 'motorbike', label: 'common.bookingStatus.picked_up' },
  overdue: { tone: 'bad', icon: 'clock-alert-outline', label: 'bookings.badge.overdue' },
  returned: { tone: 'good', icon: 'flag-checkered', label: 'common.bookingStatus.returned' },
  cancelled: { tone: 'info', icon: 'close', label: 'common.bookingStatus.cancelled' },
  cancelled_by_hub: { tone: 'bad', icon: 'close', label: 'bookings.badge.cancelledByHub' },
  no_show: { tone: 'bad', icon: 'calendar-remove', label: 'bookings.badge.noShow' },
  expired: { tone: 'info', icon: 'timer-off-outline', label: 'common.bookingStatus.expired' },
  late_payment: { tone: 'warn', icon: 'cash-refund', label: 'bookings.badge.latePayment' },
};
