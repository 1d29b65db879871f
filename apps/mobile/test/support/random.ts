/** Repeatable chance, so that a failing run can be played again from its seed. */
export function seededRandom(seed) {
  const MODULUS = 2 ** 31 - 1;
  let state = (seed * 7_919_113 + 1) % MODULUS;

  function fraction() {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  }
  const below = (limit) => Math.floor(fraction() * limit);
  const pick = (items) => items[below(items.length)];

  return { fraction, below, pick };
}
