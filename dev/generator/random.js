import seedrandom from "seedrandom";
import { v4 as createUuidV4, v5 as createUuidV5 } from "uuid";

/** Returns a UUID that depends on `name` alone, for records whose id must not change from day to day. */
export function createNamedId(name) {
  return createUuidV5(`https://example.org/bagiya/${name}`, createUuidV5.URL);
}

/** Returns a deterministic source of random values: equal seeds give equal sequences. */
export function createRandom(seed) {
  const getFraction = seedrandom.alea(seed);
  const getNumber = (min, max) => min + getFraction() * (max - min);
  const getInteger = (min, max) => Math.floor(getNumber(min, max + 1));
  const isTrue = (probability) => getFraction() < probability;

  return {
    getNumber,
    /** Both bounds are inclusive. */
    getInteger,
    isTrue,
    /** Box-Muller transform. */
    getNormal: (mean, standardDeviation) =>
      mean + standardDeviation * Math.sqrt(-2 * Math.log(1 - getFraction())) * Math.cos(2 * Math.PI * getFraction()),
    getDigits: (digitCount) => Array.from({ length: digitCount }, () => getInteger(0, 9)).join(""),
    pickOne: (values) => values[getInteger(0, values.length - 1)],
    /** Returns a non-empty subset of `values`, in their order. */
    pickSome(values) {
      const requiredIndex = getInteger(0, values.length - 1);
      return values.filter((_, index) => index === requiredIndex || isTrue(0.35));
    },
    createUuid: () =>
      createUuidV4({ random: new Uint8Array(Int32Array.from({ length: 4 }, getFraction.int32).buffer) }),
  };
}
