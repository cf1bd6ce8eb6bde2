// The emulator answers any query, but Firestore refuses one that has no index. The server and browser tests
// hold every query that they cause against firestore.indexes.json.
import { GrpcStatus } from 'firebase-admin/firestore';
import { readFileSync } from 'node:fs';

const DEPLOYED = JSON.parse(readFileSync(new URL('../../firestore.indexes.json', import.meta.url), 'utf8'));
const AUTOMATIC = [{ order: 'ASCENDING' }, { order: 'DESCENDING' }, { arrayConfig: 'CONTAINS' }];
const MATCHES = /^(EQUAL|IN|IS_NULL|ARRAY_CONTAINS.*)$/;

function filtersOf(where) {
  if (!where) return [];
  if (where.compositeFilter) return where.compositeFilter.filters.flatMap(filtersOf);
  const { field, op } = where.fieldFilter ?? where.unaryFilter;
  return [{ fieldPath: field.fieldPath, op }];
}

/** The fields that a query sorts by, which include those that it takes a range of. */
function orderOf({ where, orderBy = [] }) {
  const ranges = filtersOf(where).filter(({ op }) => !MATCHES.test(op));
  const order = new Map(orderBy.map(({ field, direction }) => [field.fieldPath, direction]));
  for (const { fieldPath } of ranges) order.set(fieldPath, order.get(fieldPath) ?? 'ASCENDING');
  order.delete('__name__');
  return [...order];
}

/** The fields of each index that exists for a collection and scope. */
function indexesOn({ collectionId, allDescendants }, fieldPaths) {
  const ofCollection = ({ collectionGroup }) => collectionGroup === collectionId;
  const inScope = ({ queryScope = 'COLLECTION' }) =>
    queryScope === (allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION');
  const overridden = (path) =>
    DEPLOYED.fieldOverrides.find((each) => ofCollection(each) && each.fieldPath === path)?.indexes;
  const singles = fieldPaths.flatMap((fieldPath) =>
    (overridden(fieldPath) ?? overridden('*') ?? AUTOMATIC)
      .filter(inScope)
      .map((mode) => [{ ...mode, fieldPath }]),
  );
  return [
    ...singles,
    ...DEPLOYED.indexes
      .filter(ofCollection)
      .filter(inScope)
      .map(({ fields }) => fields),
  ];
}

/** Whether the deployed indexes serve a structured query. Firestore merges indexes that end in its order. */
function isIndexed(query) {
  const matches = filtersOf(query.where).filter(({ op }) => MATCHES.test(op));
  const order = orderOf(query);
  const serves =
    (match) =>
    ({ fieldPath, arrayConfig }) =>
      fieldPath === match.fieldPath && Boolean(arrayConfig) === match.op.startsWith('ARRAY');

  const fieldPaths = [...matches.map(({ fieldPath }) => fieldPath), ...order.map(([fieldPath]) => fieldPath)];
  const heads = indexesOn(query.from[0], fieldPaths).flatMap((fields) => {
    const head = fields.slice(0, Math.max(0, fields.length - order.length));
    const tail = fields.slice(head.length).map((field) => [field.fieldPath, field.order]);
    const fits =
      String(tail) === String(order) && head.every((field) => matches.some((match) => serves(match)(field)));
    return fits ? [head] : [];
  });
  return (
    (order.length === 0 || heads.length > 0) && matches.every((match) => heads.flat().some(serves(match)))
  );
}

const missingIndex = (query) => `firestore.indexes.json has no index for ${JSON.stringify(query)}`;

/** Makes an admin client refuse a query that has no index, as Firestore would. */
export function requireIndexes(db) {
  const send = db.requestStream.bind(db);
  db.requestStream = async (method, bidirectional, request, tag) => {
    const query = (request.structuredAggregationQuery ?? request).structuredQuery;
    if (query && !isIndexed(query)) {
      throw Object.assign(new Error(missingIndex(query)), { code: GrpcStatus.FAILED_PRECONDITION });
    }
    return send(method, bidirectional, request, tag);
  };
}

/** A complaint for each query without an index that a browser's request starts listening to. */
export function missingIndexesIn(request) {
  if (!request.url().includes('Firestore/Listen')) return [];
  return [...new URLSearchParams(request.postData() ?? '')]
    .filter(([name]) => name.endsWith('__data__'))
    .flatMap(([, message]) => JSON.parse(message).addTarget?.query?.structuredQuery ?? [])
    .filter((query) => !isIndexed(query))
    .map(missingIndex);
}
