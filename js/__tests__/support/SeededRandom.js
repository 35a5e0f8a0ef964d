import {createHash} from 'node:crypto';

const MODULUS = 2147483647;

/** Takes any seed. Returns a repeatable source of numbers, choices and ids (a Lehmer generator). */
export function seededRandom(seed) {
  let state = (createHash('sha256').update(String(seed)).digest().readUInt32BE() % (MODULUS - 1)) + 1;
  const next = () => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
  const between = (least, most) => least + next() * (most - least);
  const whole = (least, most) => Math.floor(between(least, most + 1));
  const hex = (length) => Array.from({length}, () => whole(0, 15).toString(16)).join('');
  return {
    between,
    whole,
    chance: (share) => next() < share,
    pick: (items) => items[whole(0, items.length - 1)],
    id: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`,
  };
}
