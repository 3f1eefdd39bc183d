export interface Random {
  /** A number from `min` up to but excluding `max`. */
  getNumber(min: number, max: number): number;
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A Park-Miller generator, so that one seed always gives the same sample data. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  function getNumber(min: number, max: number): number {
    state = (state * 48271) % modulus;
    return min + (state / modulus) * (max - min);
  }
  const getInteger = (min: number, max: number): number => Math.floor(getNumber(min, max));
  return { getNumber, getInteger, pickItem: (items) => items[getInteger(0, items.length)]! };
}
