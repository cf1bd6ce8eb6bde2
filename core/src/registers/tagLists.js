const NEEDS_QUOTES = /[,;|"]/;
const LIST_ITEM = / *"((?:[^"]|""){1,200})" *(?=[,;|\n]|$)|[^,;|\n]+/g;

/** Several tags in one cell. A name that holds a separator is quoted, so that it reads back as one tag. */
export function writeTagList(names) {
  return names.map((name) => (NEEDS_QUOTES.test(name) ? `"${name.replaceAll('"', '""')}"` : name)).join(', ');
}

export function readTagList(cell) {
  return Array.from(cell.matchAll(LIST_ITEM), ([plain, quoted]) =>
    (quoted?.replaceAll('""', '"') ?? plain).trim(),
  ).filter(Boolean);
}

/** The names of a record's tags. A tag that was deleted a moment ago has none. */
export const tagNamesOf = ({ tagIds }, tagsById) => tagIds.flatMap((id) => tagsById.get(id)?.name ?? []);
