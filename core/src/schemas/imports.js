import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { assetFields, lackingBeaconParts } from './assets.js';
import { idField, listField, nameField } from './fields.js';

const { tagIds, ...fieldsButTags } = assetFields;

/** What a register's row says of an asset. Tags go by name, since they may not exist yet. */
export const registerValuesSchema = z
  .object({
    ...fieldsButTags,
    tags: listField(nameField(LIMITS.tagNameLength), LIMITS.tagsPerRecord, 'tags'),
  })
  .partial()
  .superRefine((values, context) => {
    for (const { field } of lackingBeaconParts(values)) {
      context.addIssue({
        code: 'custom',
        path: [field],
        message: 'A beacon needs a UUID, a major and a minor',
      });
    }
  });

const importRowSchema = z
  .object({ id: idField, isNew: z.boolean('Say whether the asset is new'), values: registerValuesSchema })
  .refine(({ isNew, values }) => !isNew || values.name !== undefined, 'Enter a name')
  .refine(
    ({ values }) => Object.values(values).some((value) => value != null),
    'A row has nothing to import',
  );

export const importAssetsSchema = z.object({
  rows: listField(importRowSchema, LIMITS.recordsPerCall, 'rows').refine(
    (rows) => new Set(rows.map(({ id }) => id)).size === rows.length,
    'Two rows are for the same asset',
  ),
});
