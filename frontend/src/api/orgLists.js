import { orgCollection, toRecord, visibleQueries, watchQueries } from './live';

function toListed(snapshot) {
  // The server's working state is several times the size of what the screens use.
  const { tracking, followUpAt, orgId, createdBy, ...record } = toRecord(snapshot);
  return record;
}

/** Follows the assets that a member may see, or the sites or tags. `adopt` picks the object for each record. */
export function watchOrgList(firebase, { member, name, adopt }, onUpdate, onError) {
  const all = orgCollection(firebase, member.orgId, name);
  const queries = name === 'assets' ? visibleQueries(all, member) : [all];
  return watchQueries(queries, onUpdate, onError, (snapshot) => adopt(toListed(snapshot)));
}
