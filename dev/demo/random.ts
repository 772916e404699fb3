export interface Random {
  /** An integer from `min` to `max`, both included. */
  getInteger: (min: number, max: number) => number
  pickItem: <Item>(items: readonly Item[]) => Item
}

const MODULUS = 2 ** 31 - 1
const MULTIPLIER = 48_271

/** A Lehmer generator, so that one seed always gives the same data. `seed` must be positive. */
export function createRandom(seed: number): Random {
  let state = (seed * MULTIPLIER) % MODULUS
  function getInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS
    return min + Math.floor((state / MODULUS) * (max - min + 1))
  }
  return {
    getInteger,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
  }
}
