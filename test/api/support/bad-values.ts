import fc from 'fast-check';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Boundary values by the kind of the valid value. Many pass validation and reach the handler. */
const BOUNDARY_VALUES: [validValuePattern: RegExp, values: unknown[]][] = [
  [/^[\d.]+$/, [0, -1, 0.5, 10_000, 100_000_000, 2 ** 31, 1e308, '1']],
  [/^"[\da-f-]{36}"$/, [UNKNOWN_ID, `${UNKNOWN_ID}\0`, '1']],
  [
    /^"\d{4}-\d\d-\d\dT/,
    [
      '1900-01-01T10:00:00+05:30',
      '2199-12-31T10:00:00+05:30',
      '0000-01-01T00:00:00Z',
      '2027-06-11T10:00:00',
      '2027-06-11T10:00:00+23:59',
      '2027-06-11T10:00:00.123456789+05:30',
      '2027-06-31T10:00:00Z',
    ],
  ],
  [/^"\d{4}-\d\d-\d\d"$/, ['1900-01-01', '2199-12-31', '0000-01-01', '9999-12-31', '2027-02-29']],
  [/^"\d{4}-\d\d"$/, ['1900-01', '2199-12', '0000-01', '2027-13']],
  [
    /^"/,
    [' ', 'a\0b', '\ud800', `'"%_\\`, '999999999', '99999999999', 'क'.repeat(80), 'x'.repeat(3000)],
  ],
  [
    /^\[/,
    [[], [null], [`/photos/${UNKNOWN_ID}`], Array(60).fill({ gearItemId: UNKNOWN_ID, qty: 1 })],
  ],
];

const GENERATED_VALUE_COUNT = 4;
const generatedValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.integer(),
);

/** Lists replacements for `validValue`. The same `seed` gives the same list. */
export function listBadValues(validValue: unknown, seed: number) {
  const boundaries = BOUNDARY_VALUES.find(([pattern]) => pattern.test(JSON.stringify(validValue)));
  return [
    undefined,
    null,
    ...(boundaries?.[1] ?? []),
    ...fc.sample(generatedValue, { seed, numRuns: GENERATED_VALUE_COUNT }),
  ];
}

/** Lists every field of `input` at any depth, objects and arrays included. */
export function listFields(
  input: unknown,
  parentPath: string[] = [],
): { path: string[]; value: unknown }[] {
  if (typeof input !== 'object' || input === null) return [];
  return Object.entries(input).flatMap(([name, value]) => {
    const path = [...parentPath, name];
    return [{ path, value }, ...listFields(value, path)];
  });
}

export function replaceField<Input>(input: Input, path: string[], value: unknown): Input {
  const copy = structuredClone(input);
  const parent = path.slice(0, -1).reduce((object, name) => object[name], copy);
  parent[path.at(-1)!] = value;
  return copy;
}
