import {getRandomValues} from 'expo-crypto';

/** `count` bytes from the system's random source. (`getRandomBytes` can fall back to Math.random in debug builds.) */
export const randomBytes = (count) => getRandomValues(new Uint8Array(count));
