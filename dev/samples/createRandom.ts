export interface Random {
  /** An integer from 0 up to, and not including, `limit`. */
  getInteger(limit: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park-Miller generator. `seed` is a positive integer. */
export function createRandom(seed: number): Random {
  let state = seed;
  function getInteger(limit: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return Math.floor((state / MODULUS) * limit);
  }
  return {
    getInteger,
    pickItem: <Item>(items: readonly Item[]) =>
      items[getInteger(items.length)] as Item,
  };
}
