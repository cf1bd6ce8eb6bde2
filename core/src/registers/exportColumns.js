import { REGISTER_FIELDS } from './columns.js';
import { tagNamesOf, writeTagList } from './tagLists.js';

/** The columns of an asset export that an import reads back, for `writeCsv`. */
export function registerColumns(tagsById) {
  return Object.entries(REGISTER_FIELDS).map(([field, { label }]) => [
    label,
    (asset) => (field === 'tags' ? writeTagList(tagNamesOf(asset, tagsById)) : asset[field]),
  ]);
}
