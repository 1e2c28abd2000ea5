import { getRandomBytes } from 'expo-crypto';

/** 128 random bits. Browsers withhold `randomUUID` from plain-HTTP pages. */
export const newId = () => Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
