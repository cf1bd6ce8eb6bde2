import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { unique } from '../lists.js';
import { formatNumber, visibleText } from '../text.js';

// Ids become path segments, so they hold no slash or dot. Firestore reserves names like __this__.
const ID_PATTERN = new RegExp(`^(?!__.*__$)[\\w-]{1,${LIMITS.idLength}}$`);
const BREAKS_AND_CONTROLS = /[\s\p{Cc}]+/gu;
// Arabic, Persian and full-width keypads. The last four bits of each digit's code are its value.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const WHOLE_NUMBER = /^(?:\d+|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?=(?:[.,]00?)?$)/;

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
    .overwrite((text) => visibleText(text).replace(BREAKS_AND_CONTROLS, ' ').trim())
    .max(max, `At most ${max} characters`);
}

export const nameField = (max = LIMITS.nameLength) => lineField(max, 'Enter a name').min(1, 'Enter a name');

/** Reads 1,500, 1 500 and 15.0. Anything else, such as the ambiguous 1.500, is left to be refused. */
function fromDigits(value) {
  if (typeof value !== 'string') return value;
  const text = visibleText(value).replace(OTHER_DIGITS, (digit) => digit.charCodeAt(0) % 16);
  const [digits] = WHOLE_NUMBER.exec(text.trim()) ?? [];
  return digits ? Number(digits.replace(/\D/g, '')) : value;
}

/** A whole number in a range, given as a number or as the digits that someone typed. */
export function wholeNumberField({ min, max }, label) {
  const message = `${label} must be a whole number from ${formatNumber(min)} to ${formatNumber(max)}`;
  return z.preprocess(fromDigits, z.int(message).min(min, message).max(max, message));
}

export const recordIdSchema = z.object({ id: idField });
export const noInputSchema = z.object({});
