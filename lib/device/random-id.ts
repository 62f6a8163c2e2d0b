import { getRandomBytes } from "expo-crypto";

/** 64 random bits, so that histories from two phones can be merged by id. */
export function randomId(): string {
  return Array.from(getRandomBytes(8), (byte) => byte.toString(16).padStart(2, "0")).join("");
}
