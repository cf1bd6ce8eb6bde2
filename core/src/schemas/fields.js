import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { unique } from '../lists.js';
import { formatNumber } from '../text.js';

// Ids become path segments, so they hold no slash or dot. Firestore reserves names like __this__.
const ID_PATTERN = new RegExp(`^(?!__.*__$)[\\w-]{1,${LIMITS.idLength}}$`);
const BREAKS_AND_CONTROLS = /[\s\p{Cc}]+/gu;

export const idField = z.string('An id is missing').regex(ID_PATTERN, 'That id is not valid');

/** A list whose length is checked before its items, so that an oversized one is refused at once. */
export function listField(item, max, plural) {
  return z
    .custom(Array.isArray, `Send a list of ${plural}`)
    .refine((items) => items.length <= max, `At most ${formatNumber(max)} ${plural}`)
    .pipe(z.array(item));
}

export const tagIdsField = listField(idField, LIMITS.tagsPerRecord, 'tags').transform(unique);

/** One line of text, perhaps empty. Line breaks and runs of spaces become one space. */
export function lineField(max, missingMessage = 'Enter text') {
  return z
    .string(missingMessage)
    .overwrite((text) => text.replace(BREAKS_AND_CONTROLS, ' ').trim())
    .max(max, `At most ${max} characters`);
}

export const nameField = (max = LIMITS.nameLength) => lineField(max, 'Enter a name').min(1, 'Enter a name');

/** A whole number in a range, given as a number or as the digits that someone typed. */
export function wholeNumberField({ min, max }, label) {
  const message = `${label} must be a whole number from ${formatNumber(min)} to ${formatNumber(max)}`;
  const fromDigits = (value) =>
    typeof value === 'string' && /^\s*(\d+|\d{1,3}(,\d{3})+)\s*$/.test(value)
      ? Number(value.replaceAll(',', ''))
      : value;
  return z.preprocess(fromDigits, z.int(message).min(min, message).max(max, message));
}

export const recordIdSchema = z.object({ id: idField });
export const noInputSchema = z.object({});
