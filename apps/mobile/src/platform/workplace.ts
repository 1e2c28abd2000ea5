import * as v from 'valibot';

import { userValue, useSavedValue } from './storage';

const selected = userValue('workplace', v.string());

/** Undefined only until the first answer from the server has named a workplace. */
export const useWorkplaceId = () => useSavedValue(selected);
export const selectedWorkplace = () => selected.get();
export const selectWorkplace = (id: string | undefined) => void selected.set(id);
