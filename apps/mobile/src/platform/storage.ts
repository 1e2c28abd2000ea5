import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';
import * as v from 'valibot';
import { create } from 'zustand';

const userPrefix = 'tiptrack.user.';
const devicePrefix = 'tiptrack.device.';

/** What is on disk, as text, so that reading is immediate. */
const useSaved = create<Record<string, string | null>>(() => ({}));
let acceptsUserWrites = false;

export async function loadStorage() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('tiptrack.'));
  useSaved.setState(Object.fromEntries(await AsyncStorage.multiGet(keys)), true);
}

export function openUserStorage() {
  acceptsUserWrites = true;
}

/** Writes that come late, such as the cache's throttled one, are dropped until someone signs in again. */
export async function wipeUserStorage() {
  acceptsUserWrites = false;
  const saved = Object.entries(useSaved.getState());
  useSaved.setState(Object.fromEntries(saved.filter(([key]) => !key.startsWith(userPrefix))), true);
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(userPrefix)));
}

async function write(key: string, text: string | null) {
  if (key.startsWith(userPrefix) && !acceptsUserWrites) return;
  useSaved.setState({ [key]: text });
  await (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text));
}

/** Text that belongs to whoever is signed in. */
export const userStorage = {
  getItem: (key: string) => useSaved.getState()[userPrefix + key],
  setItem: (key: string, text: string) => write(userPrefix + key, text),
  removeItem: (key: string) => write(userPrefix + key, null),
};

function savedValue<Schema extends v.GenericSchema>(key: string, schema: Schema) {
  /** A value that another version of the app wrote in another shape counts as absent. */
  function read(text: string | null | undefined): v.InferOutput<Schema> | undefined {
    const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
    return result.success ? result.output : undefined;
  }
  return {
    key,
    read,
    get: () => read(useSaved.getState()[key]),
    /** It shows at once, and resolves when it is on disk. `undefined` removes it. */
    set: (value: v.InferOutput<Schema> | undefined) => write(key, value === undefined ? null : JSON.stringify(value)),
  };
}

/** Wiped by sign-out. */
export const userValue = <Schema extends v.GenericSchema>(name: string, schema: Schema) =>
  savedValue(userPrefix + name, schema);
/** Outlives sign-out, so it must say nothing about a person. */
export const deviceValue = <Schema extends v.GenericSchema>(name: string, schema: Schema) =>
  savedValue(devicePrefix + name, schema);

export function useSavedValue<Value>(value: { key: string; read: (text: string | null | undefined) => Value }) {
  const text = useSaved((saved) => saved[value.key]);
  return useMemo(() => value.read(text), [value, text]);
}

export function useUserValue<Schema extends v.GenericSchema>(name: string, schema: Schema) {
  const value = useMemo(() => userValue(name, schema), [name, schema]);
  return [useSavedValue(value), value.set] as const;
}
