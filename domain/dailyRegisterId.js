import { v5 as createUuidV5 } from "uuid";

const REGISTER_NAMESPACE = "6f1c2f0e-5b0a-4c57-9d0b-6a1f6e6b9a11";

/** The id derives from the centre and the date, so two phones that fill in one day edit the same record. */
export function getDailyRegisterId(centreId, date) {
  return createUuidV5(`${centreId}:${date}`, REGISTER_NAMESPACE);
}
