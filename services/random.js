import { getRandomValues, randomUUID } from "expo-crypto";

export const random = {
  createUuid: randomUUID,
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
