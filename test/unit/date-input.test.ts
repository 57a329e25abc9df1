import { expect, test } from 'vitest';

import { maskDateInput, parseDateInput } from '../../mobile/src/utils/date-input';

function typeKeys(keys: string) {
  return [...keys].reduce((text, key) => maskDateInput(text + key), '');
}

test.each(['01061998', '1/6/1998', '01-06-1998', '1.6.1998', '०१०६१९९८'])(
  'typing %s gives 1 June 1998',
  (keys) => {
    expect(parseDateInput(typeKeys(keys))).toBe('1998-06-01');
  },
);

test.each(['01061998', '1/6/1998', ' 01/06/1998 ', '1998-06-01'])(
  'pasting "%s" gives 1 June 1998',
  (text) => {
    expect(parseDateInput(maskDateInput(text))).toBe('1998-06-01');
  },
);

test('deleting the last digit of a part removes its separator', () => {
  expect(maskDateInput('01/06/')).toBe('01/06');
});

test('deleting the month leaves the year in place', () => {
  expect(maskDateInput('01//1998')).toBe('01//1998');
});

test('digits after a complete date are ignored', () => {
  expect(typeKeys('0106199877')).toBe('01/06/1998');
});

test('a two-digit year is not expanded', () => {
  expect(parseDateInput('01/06/98')).toBe('01/06/98');
});
