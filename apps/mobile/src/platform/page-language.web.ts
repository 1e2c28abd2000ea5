/** So that a screen reader pronounces the page in its language. */
export function setPageLanguage(locale: string) {
  document.documentElement.lang = locale;
}
