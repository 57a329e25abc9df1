import { FIELD_ERROR_CODES } from '@zoji/core/contract';
import { expect, test } from 'vitest';

import { createTranslator, isTranslationKey } from '../../mobile/src/locales';
import { en } from '../../mobile/src/locales/en';
import { hi } from '../../mobile/src/locales/hi';

function extractPlaceholders(messages: object | string): object {
  if (typeof messages === 'string') return new Set(messages.match(/%\{\w+\}/g));
  return Object.fromEntries(
    Object.entries(messages)
      // A singular form may spell out its count.
      .filter(([key]) => key !== 'one')
      .map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

test('each Hindi message has the placeholders of the English one', () => {
  expect(extractPlaceholders(hi)).toEqual(extractPlaceholders(en));
});

test('every field error code has a message', () => {
  expect(FIELD_ERROR_CODES.filter((code) => !isTranslationKey(`errors.field.${code}`))).toEqual([]);
});

test('a sentence is not taken for a translation key', () => {
  expect(isTranslationKey('Please sign in again.')).toBe(false);
});

test.each([
  ['en', 1, '1 hour'],
  ['en', 0, '0 hours'],
  ['hi', 2, '2 घंटे'],
] as const)('%s selects the plural form for %i', (language, count, expected) => {
  expect(createTranslator(language)('common.hours', { count })).toBe(expected);
});

test('a value with replacement patterns is inserted as typed', () => {
  expect(createTranslator('en')('common.stepper.increase', { name: '$& %{name}' })).toBe(
    'Add $& %{name}',
  );
});
