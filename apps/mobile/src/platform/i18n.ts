import './plural-rules';
import { Locale } from '@tiptrack/core';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { setPageLanguage } from './page-language';
import { deviceValue } from './storage';

export const i18n = createInstance().use(initReactI18next);
i18n.on('languageChanged', setPageLanguage);
// React shows text as text, so nothing needs escaping.
void i18n.init({
  resources: {},
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

interface Words {
  [key: string]: string | Words;
}
type Translation<Of> = { [Key in keyof Of]: Of[Key] extends string ? string : Translation<Of[Key]> };
type Singular<Key> = Key extends `${infer Stem}_${'zero' | 'one' | 'other'}` ? Stem : Key;
type KeyOf<Of> = {
  [Key in keyof Of & string]: Of[Key] extends string ? Singular<Key> : `${Key}.${KeyOf<Of[Key]>}`;
}[keyof Of & string];

/** Registers a feature's words and gives the hook that reads them. Spanish must have every key that English has. */
export function defineStrings<English extends Words>(
  namespace: string,
  words: { en: English; es: NoInfer<Translation<English>> },
) {
  i18n.addResourceBundle('en', namespace, words.en);
  i18n.addResourceBundle('es', namespace, words.es);
  return function useStrings(): (key: KeyOf<English>, values?: Record<string, unknown>) => string {
    return useTranslation(namespace).t as unknown as (key: string, values?: Record<string, unknown>) => string;
  };
}

/** `unsent` marks a choice that the account has not been told of. */
export const savedLanguage = deviceValue('language', v.object({ locale: Locale, unsent: v.boolean() }));

export const useLocale = () => useTranslation().i18n.language as Locale;

export function restoreLanguage() {
  const ofPhone = getLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => v.is(Locale, code));
  return i18n.changeLanguage(savedLanguage.get()?.locale ?? ofPhone ?? 'en');
}

export function setLanguage(locale: Locale, { unsent = true } = {}) {
  void i18n.changeLanguage(locale);
  void savedLanguage.set({ locale, unsent });
}
