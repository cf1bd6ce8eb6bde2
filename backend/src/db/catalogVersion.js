import { FieldValue } from 'firebase-admin/firestore';

/** Tells servers and phones that the beacon links they hold in memory are out of date. */
export function stageLinksChange(writer, org) {
  writer.update(org.doc, { catalogVersion: FieldValue.increment(1) });
}

/** The same for the sites or the time zone, which cost more to read again and decide where assets are. */
export function stageCatalogChange(writer, org) {
  writer.update(org.doc, { catalogVersion: FieldValue.increment(1), sitesVersion: FieldValue.increment(1) });
}
