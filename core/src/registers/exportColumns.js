import { REGISTER_FIELDS } from './columns.js';
import { tagNamesOf, writeTagList } from './tagLists.js';

/** The columns of an asset export that an import reads back, for `writeCsv`. */
export function registerColumns(tagsById, fields = Object.keys(REGISTER_FIELDS)) {
  return fields.map((field) => [
    REGISTER_FIELDS[field].label,
    (asset) => (field === 'tags' ? writeTagList(tagNamesOf(asset, tagsById)) : asset[field]),
  ]);
}
