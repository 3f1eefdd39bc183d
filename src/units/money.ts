export const CENTS_PER_DOLLAR = 100;

/** Amounts are below $100,000. */
export const MAX_AMOUNT_CENTS = 9_999_999;

/** Removes binary floating-point error, so that 1.1 × 100 is 110 and not 110.00000000000001. */
export function removeFloatError(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}

/** Rounds a computed amount to whole cents, halves up. */
export function roundCents(cents: number): number {
  return Math.round(removeFloatError(cents));
}
