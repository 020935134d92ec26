import { pbkdf2Async } from "@noble/hashes/pbkdf2.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";

// About one second on Hermes, which has no JIT. The verifier is also protected by the platform's keystore.
const ITERATION_COUNT = 5000;
const SALT_BYTE_COUNT = 16;

async function hashPassword(password, { salt, iterationCount }) {
  return bytesToHex(await pbkdf2Async(sha256, password, salt, { c: iterationCount }));
}

export async function createVerifier(password, random) {
  const parameters = { salt: bytesToHex(random.getRandomBytes(SALT_BYTE_COUNT)), iterationCount: ITERATION_COUNT };
  return { ...parameters, hash: await hashPassword(password, parameters) };
}

export async function matchesVerifier(password, verifier) {
  return (await hashPassword(password, verifier)) === verifier.hash;
}
