import { PAISE_PER_RUPEE } from './money';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_RESEND_SECONDS = 30;

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_MESSAGE_LENGTH = 2000;

export const MAX_GEAR_LINES = 50;
export const MAX_GEAR_STOCK = 10_000;
export const MAX_PHOTOS_PER_VEHICLE = 8;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

/** Upper bound of one rate or deposit. */
export const MAX_RATE = 1_000_000 * PAISE_PER_RUPEE;
/** Upper bound of a booking's total, which keeps every amount within a 32-bit column. */
export const MAX_AMOUNT = 10_000_000 * PAISE_PER_RUPEE;
