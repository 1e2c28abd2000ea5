import * as v from 'valibot';

import { limits } from './limits.ts';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const unstorable = /\0|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?:^|[^\uD800-\uDBFF])[\uDC00-\uDFFF]/;

export const text = (maxLength: number) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength),
    v.check((value) => !unstorable.test(value), 'Invalid text: it holds a broken character'),
  );

export const requiredText = (maxLength: number) => v.pipe(text(maxLength), v.nonEmpty());

export const listOf = <Item extends v.GenericSchema>(item: Item) =>
  v.object({ items: v.array(item), cursor: v.optional(v.string()) });

export const Id = requiredText(limits.maxIdLength);

export const Email = v.pipe(text(254), v.toLowerCase(), v.rfcEmail());

/** An ISO 8601 instant. */
export const Instant = v.string();

export const locales = ['en', 'es'] as const;
export const Locale = v.picklist(locales);
export type Locale = v.InferOutput<typeof Locale>;
