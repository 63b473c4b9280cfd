/** Returns `items` with those matching `isPinned` first, and the order otherwise unchanged. */
export function sortPinnedFirst(items, isPinned) {
  return [...items.filter(isPinned), ...items.filter(item => !isPinned(item))];
}

/** Returns at most `maxCount` evenly spaced `items`, including the first and the last. */
export function sampleItems(items, maxCount) {
  if (items.length <= maxCount) return items;
  const lastIndex = items.length - 1;
  return Array.from(
    { length: maxCount },
    (_, index) => items[Math.round((index * lastIndex) / (maxCount - 1))]
  );
}
