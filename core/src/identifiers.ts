import { normalizeDigits } from './digits';

export const BOOKING_CODE_LENGTH = 8;
/** Omits the look-alike characters 0, O, 1, I and L. */
export const BOOKING_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Reduces a typed booking code or plate to upper-case letters and digits, for comparison. */
export function normalizeIdentifier(text: string): string {
  return normalizeDigits(text)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

export function isBookingCode(text: string): boolean {
  return (
    text.length === BOOKING_CODE_LENGTH &&
    [...text].every((character) => BOOKING_CODE_ALPHABET.includes(character))
  );
}

export function formatBookingCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

/** Keeps the district and the last two digits (JK01 •• ••21), and hides at least four characters. */
export function maskPlate(plate: string): string {
  const characters = normalizeIdentifier(plate);
  const district = characters.slice(0, -6).slice(0, 4);
  return `${district} •• ••${characters.slice(-2)}`.trim();
}

/** Groups an Indian E.164 number as +91 90000 12345. Other numbers are returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}
