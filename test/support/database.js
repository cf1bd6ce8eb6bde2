/** Every document under a database or a document, by path, found without knowing any collection's name. */
export async function everyDocument(parent) {
  const found = {};
  async function walk(above) {
    const collections = await above.listCollections();
    await Promise.all(
      collections.map(async (collection) => {
        // listDocuments also gives deleted documents that still have something beneath them.
        const [{ docs }, refs] = await Promise.all([collection.get(), collection.listDocuments()]);
        for (const document of docs) found[document.ref.path] = document.data();
        await Promise.all(refs.map(walk));
      }),
    );
  }
  await walk(parent);
  return found;
}

/** The paths of the documents that hold a text, in their own path or anywhere in their data. */
export function pathsHolding(documents, text) {
  return Object.entries(documents)
    .filter((entry) => JSON.stringify(entry).includes(text))
    .map(([path]) => path);
}

export const dataOf = async (ref) => (await ref.get()).data();

/** A query's records, sorted here by some fields, so that a test's own look needs no index. */
export async function recordsOf(query, ...sortFields) {
  const records = (await query.get()).docs.map((record) => record.data());
  const orders = (a, b) => sortFields.map((field) => (a[field] > b[field]) - (a[field] < b[field]));
  return records.sort((a, b) => orders(a, b).find(Boolean) ?? 0);
}

export const countIn = async (query) => (await query.count().get()).data().count;

/** Makes a backend's batch commits fail from the `nth` on, as if its process had died. Gives the cure. */
export function failCommitsFrom({ db }, nth) {
  const makeBatch = db.batch.bind(db);
  let commits = 0;
  db.batch = () => {
    const batch = makeBatch();
    const commit = batch.commit.bind(batch);
    batch.commit = () => ((commits += 1) < nth ? commit() : Promise.reject(new Error('Cut short')));
    return batch;
  };
  return () => delete db.batch;
}
