export type Random = (minimum: number, maximum: number) => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so a scene is identical on every run. `seed` must be positive. */
export function createRandom(seed: number): Random {
  let state = (seed * MULTIPLIER) % MODULUS;
  return (minimum, maximum) => {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + (state / MODULUS) * (maximum - minimum);
  };
}
