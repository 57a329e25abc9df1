import { MAX_GEAR_LINES, MAX_NAME_LENGTH } from '@zoji/core';
import type { InvoiceSnapshot } from '@zoji/server/db/entities/receipt-snapshot';
import { renderReceipt } from '@zoji/server/receipts/pdf/render-receipt';
import { splitRuns } from '@zoji/server/receipts/pdf/text-runs';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { readPdfText } from '../support/read-files';

const INVOICE: InvoiceSnapshot = {
  kind: 'invoice',
  hub: { name: 'Zoji hub', address: 'Srinagar', phone: '' },
  taxRegistration: null,
  renterName: 'Sample renter A',
  bookingCode: 'K7M4XQ2P',
  vehicleModel: 'Himalayan 411',
  vehiclePlate: 'JK01 AB 1234',
  pickupAt: '2027-06-10T04:30:00Z',
  returnAt: '2027-06-13T04:30:00Z',
  gstRatePercent: 18,
  amount: 531_000,
  gst: 81_000,
  days: 3,
  rental: 450_000,
  gear: [],
  payments: [{ type: 'balance', method: 'cash', amount: 531_000 }],
  deposit: { collected: 500_000, returned: 500_000 },
};

function renderInvoice(overrides: Partial<InvoiceSnapshot>, render = renderReceipt) {
  const snapshot = { ...INVOICE, ...overrides };
  return render({ number: 'INV-2728-00001', issuedAt: new Date(INVOICE.returnAt), snapshot });
}

async function renderText(overrides: Partial<InvoiceSnapshot>) {
  return readPdfText(await renderInvoice(overrides));
}

function toGearLines(names: string[]) {
  return names.map((name) => ({ name, qty: 1, lineTotal: 100 }));
}

test('prints times in hub time', async () => {
  expect(await renderText({})).toContain('Pickup 10 Jun 2027, 10:00');
});

test.each(['नमूना सवार', 'Образец', 'Mẫu thử'])('prints the name %s', async (renterName) => {
  expect(await renderText({ renterName })).toContain(renterName);
});

test.each([
  ['क्षत्रिय', 'Poppins'],
  ['نمونہ', 'Noto Sans Arabic'],
  ['کٲشُر', 'Noto Sans Arabic'],
  ['মডেল', 'Noto Sans Bengali'],
  ['નમૂનો', 'Noto Sans Gujarati'],
  ['ਨਮੂਨਾ', 'Noto Sans Gurmukhi'],
  ['ಮಾದರಿ', 'Noto Sans Kannada'],
  ['മാതൃക', 'Noto Sans Malayalam'],
  ['ନମୁନା', 'Noto Sans Oriya'],
  ['மாதிரி', 'Noto Sans Tamil'],
  ['నమూనా', 'Noto Sans Telugu'],
])('shapes %s as one run of %s', (text, family) => {
  expect(splitRuns(text)).toEqual([{ text, family, isShaped: true }]);
});

test('separates Devanagari from a Latin initial in the same word', () => {
  expect(splitRuns('A.क्षत्रिय').map(({ text }) => text)).toEqual(['A.', 'क्षत्रिय']);
});

test('orders Urdu words from right to left within a left-to-right line', () => {
  const [first, second] = ['نمونہ', 'سوار'];
  expect(splitRuns(`A ${first} ${second} B`).map(({ text }) => text)).toEqual([
    'A ',
    second,
    ' ',
    first,
    ' B',
  ]);
});

test('prints a character that no font has as its code point, and says so', async () => {
  expect(await renderText({ renterName: '样本' })).toMatch(
    /\[U\+6837\]\[U\+672C\].*appear as their Unicode numbers/,
  );
});

test('wraps the longest name without losing a letter', async () => {
  const text = await renderText({ renterName: 'W'.repeat(MAX_NAME_LENGTH) });
  expect(text.match(/W/g)).toHaveLength(MAX_NAME_LENGTH);
  expect(text).not.toContain('W'.repeat(30));
});

test('continues the most gear lines on further pages', async () => {
  const names = Array.from({ length: MAX_GEAR_LINES }, (_, index) => `Item ${index + 1}`);
  const text = await renderText({ gear: toGearLines(names) });
  expect(text.match(/Item \d+/g)).toEqual(names);
  expect(text).toMatch(/Page 1 of \d Charges, continued/);
});

function generateNames(seed: number) {
  const blockStarts = [
    0x300, 0x600, 0x680, 0x900, 0x980, 0xa00, 0xa80, 0xb00, 0xb80, 0xc00, 0xc80, 0xd00,
  ];
  const nameArbitrary = fc
    .constantFrom(...blockStarts)
    .chain((start) =>
      fc
        .array(
          fc.oneof(
            { arbitrary: fc.integer({ min: start, max: start + 0x7f }), weight: 9 },
            fc.constantFrom(0x20, 0x200c, 0x200d),
          ),
          { minLength: 1 },
        )
        .map((codePoints) => String.fromCodePoint(...codePoints)),
    );
  return fc.sample(nameArbitrary, { seed, numRuns: 60 });
}

test('renders any sequence of characters from the shaped scripts', async () => {
  expect(await renderText({ gear: toGearLines(generateNames(1)) })).toContain('Total paid');
});

test('the bytes do not depend on what the cached fonts rendered before', async () => {
  const overrides = { gear: toGearLines(generateNames(2)) };
  await renderInvoice({ gear: toGearLines(generateNames(3)) });
  const withUsedFonts = await renderInvoice(overrides);

  vi.resetModules();
  const reloaded = await import('@zoji/server/receipts/pdf/render-receipt');
  expect(withUsedFonts.equals(await renderInvoice(overrides, reloaded.renderReceipt))).toBe(true);
});
