/* eslint-disable no-bitwise */

/** A random source that gives the same values for the same whole-number seed. */
export function createRandom(seed) {
  let counter = seed;

  /** From 0 up to, but not including, 1. It scrambles a counter's bits. */
  function fraction() {
    counter = (counter + 0x9e3779b9) | 0;
    let bits = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  }

  /** A whole number, with both ends included. */
  const between = (least, most) =>
    least + Math.floor(fraction() * (most - least + 1));

  return {
    fraction,
    between,
    chance: probability => fraction() < probability,
    pick: items => items[between(0, items.length - 1)],
  };
}
