import { setLanguage, useLocale } from '../../platform/i18n';
import { Segments } from '../../ui/Segments';
import { useAuthStrings } from './strings';

/** Each in its own language, so that it can be found from the other. */
const languages = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
] as const;

export function LanguageSwitch() {
  const t = useAuthStrings();
  return <Segments label={t('language')} options={languages} value={useLocale()} onChange={setLanguage} />;
}
