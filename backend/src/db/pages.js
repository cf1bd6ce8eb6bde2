const PAGE = 2000;

/** Every document that a query matches, a page at a time. A projection must hold the fields it orders by. */
export async function* pagesOf(query, size = PAGE) {
  let page = await query.limit(size).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < size) return;
    page = await query.startAfter(page.docs.at(-1)).limit(size).get();
  }
}
