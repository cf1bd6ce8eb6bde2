import {
  BLANK_ASSET,
  matchColumns,
  planImport,
  readEntries,
  readRegister,
  tagNameKey,
  unique,
} from '../../src/index.js';

export const UUID = '00112233-4455-6677-8899-aabbccddeeff';

export const registerOf = (text) => readRegister(new TextEncoder().encode(text));

export function entriesOf(text, correct = (columns) => columns) {
  const register = registerOf(text);
  return readEntries(register, correct(matchColumns(register)));
}

const listOf = (items) => ({ items, byId: new Map(items.map((item) => [item.id, item])) });

/** An organization's lists, from assets that name their `tags`. */
export function organizationOf(assets = []) {
  const tags = new Map(assets.flatMap((asset) => asset.tags ?? []).map((name) => [tagNameKey(name), name]));
  return {
    tags: listOf([...tags].map(([id, name]) => ({ id, name }))),
    assets: listOf(
      assets.map((asset, index) => ({
        id: `asset-${index}`,
        ...BLANK_ASSET,
        ...asset,
        tagIds: unique((asset.tags ?? []).map(tagNameKey)),
      })),
    ),
  };
}

/** The organization once these writes of a plan are stored. */
export function afterWrites({ assets }, writes) {
  const byId = new Map(assets.byId);
  for (const { id, values } of writes) byId.set(id, { ...byId.get(id), id, ...values });
  return organizationOf([...byId.values()]);
}

export const planOf = (text, organization = organizationOf()) => planImport(entriesOf(text), organization);
