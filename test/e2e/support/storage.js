/** Returns the app's storage entries, as an object of raw strings. */
export function readStorageEntries(page) {
  return page.evaluate(() =>
    Object.fromEntries(Object.entries(localStorage).filter(([key]) => key.startsWith('dwindle:')))
  );
}

export async function readStoredEvents(page, collection) {
  return Object.entries(await readStorageEntries(page))
    .filter(([key]) => key.includes(':events:'))
    .flatMap(([, json]) => JSON.parse(json)[collection]);
}
