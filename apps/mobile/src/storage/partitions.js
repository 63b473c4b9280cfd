// A dataset is `{ records, profile, months }`: the flat records that screens read, and the same
// objects partitioned by storage key. It is immutable, so a changed partition has a new identity.
import { createEmptyEvents, EVENT_COLLECTIONS, pickProfile } from './records';
import { assertValidEvents, assertValidProfile } from './validation';

function getMonth(event) {
  return event.at.slice(0, 'YYYY-MM'.length);
}

function joinCollection(months, collection) {
  return [].concat(...Object.values(months).map(events => events[collection]));
}

/** Returns flat records from stored partitions, with whichever collections those contain. */
export function joinPartitions(profile, months) {
  const records = { ...profile, ...createEmptyEvents() };
  for (const collection of new Set(Object.values(months).flatMap(Object.keys))) {
    records[collection] = joinCollection(months, collection);
  }
  return records;
}

/** Returns the dataset of valid `records`, with each event in the month of its `at`. */
export function createDataset(records) {
  const months = {};
  for (const collection of EVENT_COLLECTIONS) {
    for (const event of records[collection]) {
      const month = getMonth(event);
      months[month] ??= createEmptyEvents();
      months[month][collection].push(event);
    }
  }
  return { records, profile: pickProfile(records), months };
}

function findStoredMonth(months, collection, id) {
  return Object.keys(months).findLast(month =>
    months[month][collection].some(event => event.id === id)
  );
}

// The events of one change share a key, so that a single write stores all of them or none.
function selectMonthForNewEvents(months, entries) {
  for (const { collection, event } of entries) {
    const storedMonth = findStoredMonth(months, collection, event.id);
    if (storedMonth) return storedMonth;
  }
  const eventMonths = entries.map(({ event }) => getMonth(event));
  return eventMonths.sort().at(-1);
}

function putEvents(months, eventsByCollection) {
  const entries = Object.entries(eventsByCollection).flatMap(([collection, events]) =>
    events.map(event => ({ collection, event }))
  );
  const newEventMonth = selectMonthForNewEvents(months, entries);

  const nextMonths = { ...months };
  for (const { collection, event } of entries) {
    const storedMonth = findStoredMonth(nextMonths, collection, event.id);
    const month = storedMonth ?? newEventMonth;
    const partition = nextMonths[month] ?? createEmptyEvents();
    const events = storedMonth
      ? partition[collection].map(stored => (stored.id === event.id ? event : stored))
      : [...partition[collection], event];
    nextMonths[month] = { ...partition, [collection]: events };
  }
  return nextMonths;
}

function removeEvents(months, idsByCollection) {
  const nextMonths = { ...months };
  for (const [collection, ids] of Object.entries(idsByCollection)) {
    const removedIds = new Set(ids);
    for (const [month, partition] of Object.entries(nextMonths)) {
      const events = partition[collection].filter(event => !removedIds.has(event.id));
      if (events.length < partition[collection].length) {
        nextMonths[month] = { ...partition, [collection]: events };
      }
    }
  }
  return nextMonths;
}

/** Returns `dataset` with `change` applied. Throws if the result would not match the schemas. */
export function applyChange(dataset, change) {
  if (!change) return dataset;
  const { set, put = {}, remove = {} } = change;

  const profile = set ? { ...dataset.profile, ...set } : dataset.profile;
  if (set) assertValidProfile(profile);
  assertValidEvents({ ...createEmptyEvents(), ...put });

  const months = removeEvents(putEvents(dataset.months, put), remove);
  const records = { ...dataset.records, ...set };
  for (const collection of EVENT_COLLECTIONS) {
    if (put[collection]?.length > 0 || remove[collection]?.length > 0) {
      records[collection] = joinCollection(months, collection);
    }
  }
  return { records, profile, months };
}
