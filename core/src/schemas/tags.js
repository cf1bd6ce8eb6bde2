import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { idField, nameField } from './fields.js';

/** Names with one key are one tag. Going through upper case makes ß and SS alike. An iPhone types ' as ’. */
export const tagNameKey = (name) =>
  name.toLowerCase().toUpperCase().toLowerCase().normalize('NFC').replaceAll('’', "'");

export const tagSchema = z.object({
  id: idField.nullish(),
  draftId: idField.nullish(),
  name: nameField(LIMITS.tagNameLength),
});
