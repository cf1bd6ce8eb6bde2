import * as z from 'zod';
import { normalizeUuid } from '../beacons/identity.js';
import { LIMITS } from '../limits.js';
import { unique } from '../lists.js';
import { idField, lineField, listField, nameField, tagIdsField, wholeNumberField } from './fields.js';

const UUID_MESSAGE = 'A UUID has 32 characters from 0–9 and A–F';
const LONGEST_PASTED_UUID = 200;
const BEACON_PARTS = {
  beaconUuid: "Enter the beacon's UUID",
  beaconMajor: 'Enter the major',
  beaconMinor: 'Enter the minor',
};

const blankAsNull = (field) =>
  z.preprocess((value) => (typeof value === 'string' && !value.trim() ? null : value), field.nullable());

const uuidField = z
  .string(UUID_MESSAGE)
  .max(LONGEST_PASTED_UUID, UUID_MESSAGE)
  .transform(normalizeUuid)
  .pipe(z.string(UUID_MESSAGE));

/** What a person may edit on an asset, with the rule for each. */
export const assetFields = {
  name: nameField(),
  serial: lineField(LIMITS.serialLength),
  notes: z
    .string('Enter text')
    .overwrite((text) => text.replace(/\r\n?/g, '\n').trim())
    .max(LIMITS.notesLength, `At most ${LIMITS.notesLength} characters`),
  tagIds: tagIdsField,
  beaconUuid: blankAsNull(uuidField),
  beaconMajor: blankAsNull(wholeNumberField(LIMITS.beaconNumber, 'Major')),
  beaconMinor: blankAsNull(wholeNumberField(LIMITS.beaconNumber, 'Minor')),
};

/** A beacon is given whole or not at all. Lists `{ field, message }` for each part that is lacking. */
export function lackingBeaconParts(asset) {
  const parts = Object.entries(BEACON_PARTS).map(([field, message]) => ({ field, message }));
  const lacking = parts.filter(({ field }) => asset[field] == null);
  return lacking.length < parts.length ? lacking : [];
}

/** A whole asset, as its form holds it. */
export const assetSchema = z.object(assetFields).superRefine((asset, context) => {
  for (const { field, message } of lackingBeaconParts(asset)) {
    context.addIssue({ code: 'custom', path: [field], message });
  }
});

export const saveAssetSchema = z
  .object({ id: idField, draftId: idField, onlyIfUnlinked: z.boolean('Send true or false'), ...assetFields })
  .partial()
  .refine(({ id, name }) => id !== undefined || name !== undefined, {
    path: ['name'],
    error: 'Enter a name',
  });

const assetIdsField = listField(idField, LIMITS.recordsPerCall, 'assets').transform(unique);

export const deleteAssetsSchema = z.object({ assetIds: assetIdsField });

export const tagChangeSchema = z.object({
  addTagIds: tagIdsField.default([]),
  removeTagIds: tagIdsField.default([]),
});

export const tagAssetsSchema = tagChangeSchema.extend({ assetIds: assetIdsField });

export const markMissingSchema = z.object({
  assetIds: assetIdsField,
  missing: z.boolean('Say whether the assets are missing').default(true),
});
