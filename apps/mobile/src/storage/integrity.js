// Rules between records, which a JSON Schema cannot state.
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { StorageError } from './errors';
import { EVENT_COLLECTIONS } from './records';

const IDENTIFIED_COLLECTIONS = ['drinks', 'goals', 'estimates', ...EVENT_COLLECTIONS];
// Every month has this many days, so only later days can be impossible.
const MIN_MONTH_LENGTH = 28;
const PLACEHOLDER_SIZE_ML = 250;
const PLACEHOLDER_CAFFEINE_MG = 80;

function listDistinctDays(records) {
  const { plan, activity, badges, estimates } = records;
  const ranges = [...estimates, ...activity.absences];
  const planChanges = plan ? [...plan.prices, ...plan.schedules] : [];
  const days = new Set([
    plan?.startDate,
    activity.lastOpenedDay,
    ...planChanges.map(change => change.from),
    ...ranges.flatMap(range => [range.from, range.to]),
    ...badges.map(badge => badge.earnedDay),
  ]);
  for (const collection of EVENT_COLLECTIONS) {
    records[collection].forEach(event => days.add(event.day));
  }
  return [...days].filter(Boolean);
}

/** Throws if schema-valid `records` repeat an id or contain a day that is not in the calendar. */
export function assertConsistentRecords(records) {
  for (const collection of IDENTIFIED_COLLECTIONS) {
    const ids = new Set(records[collection].map(record => record.id));
    if (ids.size < records[collection].length) {
      throw new StorageError('corrupt', `records/${collection} must have unique ids`);
    }
  }
  const monthEndDays = listDistinctDays(records).filter(
    day => Number(day.slice(-2)) > MIN_MONTH_LENGTH
  );
  for (const day of monthEndDays) {
    if (!isValid(parseISO(day))) throw new StorageError('corrupt', `${day} is not a calendar date`);
  }
}

function createPlaceholderDrink(id, caffeineMg) {
  return {
    id,
    barcode: null,
    brand: '',
    name: 'Unknown drink',
    sizeMl: PLACEHOLDER_SIZE_ML,
    caffeineMg,
    market: '',
    caffeineBasis: 'own',
    source: 'custom',
    favorite: false,
    removed: false,
  };
}

/** Returns `records` with an editable placeholder for each dangling drink id. */
export function addMissingDrinks(records) {
  const { plan, drinks, drinkLogs } = records;
  const missingDrinks = new Map(plan ? [[plan.usualDrinkId, PLACEHOLDER_CAFFEINE_MG]] : []);
  drinkLogs.forEach(log =>
    missingDrinks.set(log.drinkId, Math.round(log.caffeineMg / log.portion))
  );
  drinks.forEach(drink => missingDrinks.delete(drink.id));

  const placeholders = [...missingDrinks].map(([id, caffeineMg]) =>
    createPlaceholderDrink(id, caffeineMg)
  );
  return { ...records, drinks: [...drinks, ...placeholders] };
}
