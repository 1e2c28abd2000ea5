import { defineStrings } from '../../platform/i18n';
import { en } from './strings.en';
import { es } from './strings.es';

export const useShiftStrings = defineStrings('shifts', { en, es });
