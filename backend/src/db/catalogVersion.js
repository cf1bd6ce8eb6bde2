import { FieldValue } from 'firebase-admin/firestore';

/** Tells servers and phones that the sites or beacon links they hold in memory are out of date. */
export function stageCatalogChange(writer, org) {
  writer.update(org.doc, { catalogVersion: FieldValue.increment(1) });
}
