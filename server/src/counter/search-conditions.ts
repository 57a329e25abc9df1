import { normalizeDigits, normalizeIdentifier } from '@zoji/core';
import { parsePhone } from '@zoji/core/contract';
import { And, type EntityManager, type FindOptionsWhere, ILike, In, Like } from 'typeorm';

import type { BookingEntity } from '../db/entities/booking';
import { VehicleEntity } from '../db/entities/vehicle';

export type BookingCondition = FindOptionsWhere<BookingEntity>;

/** A shorter fragment of a code or phone number matches unrelated bookings by chance. */
const MIN_FRAGMENT_LENGTH = 4;
/** Latin letters and digits, with the separators and invisible marks that are typed or pasted. */
const TYPED_IDENTIFIER = /^[A-Z\d\s\p{Pd}\p{Cf}+().#]+$/iu;

/** Returns `text` as a code, plate or phone fragment, or '' if it can only be a name. */
export function parseIdentifier(text: string): string {
  return TYPED_IDENTIFIER.test(normalizeDigits(text)) ? normalizeIdentifier(text) : '';
}

function toContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Matches names that contain every word of `text`, in any order. */
export function buildNameCondition(text: string): BookingCondition {
  return { renterName: And(...text.split(/\s+/).map((word) => ILike(toContainsPattern(word)))) };
}

function buildPhoneConditions(text: string, identifier: string): BookingCondition[] {
  if (!/^\d+$/.test(identifier)) return [];
  const phone = parsePhone(text);
  if (phone) return [{ renterPhone: phone }];
  // A leading zero is either part of the fragment or the trunk prefix of an unfinished number.
  const fragments = new Set([identifier, identifier.replace(/^0/, '+91')]);
  return [...fragments].map((fragment) => ({ renterPhone: Like(toContainsPattern(fragment)) }));
}

async function buildPlateConditions(
  manager: EntityManager,
  identifier: string,
): Promise<BookingCondition[]> {
  if (!/\d/.test(identifier)) return [];
  const vehicles = await manager.find(VehicleEntity, {
    select: { id: true },
    where: { normalizedPlate: Like(toContainsPattern(identifier)) },
  });
  return vehicles.length > 0 ? [{ vehicleId: In(vehicles.map(({ id }) => id)) }] : [];
}

/** Returns alternative conditions that match `text` as a plate, a code or a phone number. */
export async function buildIdentifierConditions(
  manager: EntityManager,
  text: string,
): Promise<BookingCondition[]> {
  const identifier = parseIdentifier(text);
  const plateConditions = await buildPlateConditions(manager, identifier);
  if (identifier.length < MIN_FRAGMENT_LENGTH) return plateConditions;
  return [
    ...plateConditions,
    { code: Like(toContainsPattern(identifier)) },
    ...buildPhoneConditions(text, identifier),
  ];
}
