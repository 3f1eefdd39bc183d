const MAX_STEP_COUNT = 4;
const EMPTY_AXIS_MAX_CENTS = 10_000;
const STEP_SIZES_CENTS = [2, 3, 4, 5, 6, 7, 8, 9, 10].flatMap((exponent) =>
  [1, 2, 5].map((digit) => digit * 10 ** exponent),
);

/** Returns ascending whole-dollar axis values that include 0 and cover every value. */
export function computeAxisTicks(valuesCents: number[]): number[] {
  const minCents = Math.min(0, ...valuesCents);
  const maxCents = valuesCents.some(Boolean) ? Math.max(0, ...valuesCents) : EMPTY_AXIS_MAX_CENTS;
  const countSteps = (step: number): number => Math.ceil(maxCents / step) - Math.floor(minCents / step);
  const stepCents =
    STEP_SIZES_CENTS.find((step) => countSteps(step) <= MAX_STEP_COUNT) ?? maxCents - minCents;
  const firstStep = Math.floor(minCents / stepCents);
  return Array.from({ length: countSteps(stepCents) + 1 }, (_, index) => (firstStep + index) * stepCents);
}
