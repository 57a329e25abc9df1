export const ROLES = ['renter', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export const VEHICLE_TYPES = ['adventure', 'classic', 'dualsport', 'scooter'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const LICENCE_CATEGORIES = ['MCWG', 'MCWOG'] as const;
export type LicenceCategory = (typeof LICENCE_CATEGORIES)[number];

export const ID_TYPES = ['national_id', 'passport', 'voter_id'] as const;
export type IdType = (typeof ID_TYPES)[number];

export const GEAR_GROUPS = ['riding', 'camping'] as const;
export type GearGroup = (typeof GEAR_GROUPS)[number];

export const GEAR_ICON_NAMES = [
  'jacket',
  'gloves',
  'helmet',
  'saddlebags',
  'tail_bag',
  'phone_mount',
  'usb_charger',
  'action_camera',
  'fuel_can',
  'tent',
  'sleeping_bag',
  'torch',
  'stove',
  'cookware',
  'other',
] as const;
export type GearIconName = (typeof GEAR_ICON_NAMES)[number];

export const BOOKING_STATUSES = [
  'held',
  'confirmed',
  'picked_up',
  'returned',
  'cancelled',
  'expired',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** `timeout` and `replaced` accompany status `expired`; the others accompany `cancelled`. */
export const END_REASONS = ['timeout', 'replaced', 'renter', 'hub', 'no_show'] as const;
export type EndReason = (typeof END_REASONS)[number];

export const BOOKING_TABS = ['upcoming', 'active', 'past'] as const;
export type BookingTab = (typeof BOOKING_TABS)[number];

export const PAYMENT_KINDS = ['advance', 'refund'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

export const PAYMENT_STATUSES = ['pending', 'paid', 'failed', 'refunded'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const COUNTER_METHODS = ['cash', 'upi', 'card'] as const;
export type CounterMethod = (typeof COUNTER_METHODS)[number];

/** `online` goes through the payment provider; the others are recorded by staff. */
export const PAYMENT_METHODS = ['online', ...COUNTER_METHODS] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const REFUND_REASONS = [
  'renter_cancelled',
  'hub_cancelled',
  'late_payment',
  'duplicate_payment',
  'wrong_amount',
  'price_reduced',
] as const;
export type RefundReason = (typeof REFUND_REASONS)[number];

export const REFUND_RULES = ['full', 'half', 'none'] as const;
export type RefundRule = (typeof REFUND_RULES)[number];

export const DAY_STATUSES = ['free', 'partial', 'booked', 'blocked'] as const;
export type DayStatus = (typeof DAY_STATUSES)[number];

/** Who a change to a booking is for. A change that the hub causes never costs the renter more. */
export const CHANGE_CAUSES = ['renter', 'hub'] as const;
export type ChangeCause = (typeof CHANGE_CAUSES)[number];
