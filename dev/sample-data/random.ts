export interface Random {
  /** Returns a number from `min` up to, but excluding, `max`. */
  getNumber(min: number, max: number): number;
  /** Returns an integer from `min` to `max`, both included. */
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park-Miller generator. `seed` is a non-negative integer. */
export function createRandom(seed: number): Random {
  let state = (seed % (MODULUS - 1)) + 1;

  function getNumber(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  function getInteger(min: number, max: number): number {
    return Math.floor(getNumber(min, max + 1));
  }

  return {
    getNumber,
    getInteger,
    getBoolean: (probability) => getNumber(0, 1) < probability,
    pickItem(items) {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
  };
}
