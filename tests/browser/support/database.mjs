/** Writes `values` as JSON straight into the page's database. */
export const writeDatabase = (page, values) =>
  page.evaluate(async entries => {
    const done = (request, event) =>
      new Promise(resolve => request.addEventListener(event, resolve));
    const opening = indexedDB.open('lathe-calc');
    await done(opening, 'success');
    const transaction = opening.result.transaction('entries', 'readwrite');
    const table = transaction.objectStore('entries');
    table.clear();
    entries.forEach(([key, value]) => table.put(JSON.stringify(value), key));
    await done(transaction, 'complete');
    opening.result.close();
  }, Object.entries(values));
