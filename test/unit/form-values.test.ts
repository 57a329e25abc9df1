import { expect, test } from 'vitest';

import {
  createOptionalSchema,
  formatRupeeInput,
  integerTextSchema,
  numberTextSchema,
  pickChangedFields,
  rupeeTextSchema,
} from '../../mobile/src/utils/form-values';

test.each(['1,500', '₹1500', '1500.00'])('%j is 150000 paise', (text) => {
  expect(rupeeTextSchema.parse(text)).toBe(150_000);
});

test.each([0, 5, 150_050, 12_345_600])('%i paise survive being shown in a field', (paise) => {
  expect(rupeeTextSchema.parse(formatRupeeInput(paise))).toBe(paise);
});

test.each([
  ['13.5', 13.5],
  ['13,5', 13.5],
  ['1,250', 1250],
  [' 18 %', 18],
  ['४११', 411],
])('reads %j as %d', (text, expected) => {
  expect(numberTextSchema.parse(text)).toBe(expected);
});

test.each(['', 'ten', '1e3', '-1', '2.5'])('refuses %j as a whole number', (text) => {
  expect(integerTextSchema.safeParse(text).success).toBe(false);
});

test('blank text in an optional field is null', () => {
  expect(createOptionalSchema(numberTextSchema).parse('  ')).toBeNull();
});

test('changed fields are compared by value', () => {
  const saved = { model: 'A', photos: ['1', '2'], notice: { text: 'Closed' }, weightKg: 180 };
  const edited = { model: 'A', photos: ['2', '1'], notice: { text: 'Closed' }, weightKg: null };
  expect(pickChangedFields(saved, edited)).toEqual({ photos: ['2', '1'], weightKg: null });
});
