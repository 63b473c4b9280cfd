import { getDrinkTitle } from '@dwindle/catalog';
import { compareByTime, roundMoney } from '@dwindle/taper';
import Papa from 'papaparse';

const FIELDS = [
  'day',
  'time',
  'drink',
  'can_size_ml',
  'cans',
  'caffeine_mg',
  'cost',
  'currency',
  'slip',
  'trigger',
  'note',
  'logged_on',
  'time_utc',
];

/** Matches the start of an export, also after a spreadsheet has saved it with other delimiters. */
export const CSV_HEADER_PATTERN = /^\W*day\W+time\W+drink\W/;

// Without a byte order mark, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses a formula that spans lines or follows a space.
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@])/;

/** Returns the drink logs as CSV, oldest first. `slipLogIds` is the Set from `deriveProgress`. */
export function serializeLogsCsv({ plan, drinks, drinkLogs }, slipLogIds) {
  const drinksById = new Map(drinks.map(drink => [drink.id, drink]));
  const data = [...drinkLogs].sort(compareByTime).map(log => {
    const drink = drinksById.get(log.drinkId);
    return {
      day: log.day,
      time: log.time,
      drink: getDrinkTitle(drink),
      can_size_ml: drink.sizeMl,
      cans: log.portion,
      caffeine_mg: log.caffeineMg,
      cost: roundMoney(log.cost),
      currency: plan.currency,
      slip: slipLogIds.has(log.id) ? 'yes' : 'no',
      trigger: log.trigger,
      note: log.note,
      logged_on: log.origin,
      time_utc: log.at,
    };
  });
  const csv = Papa.unparse({ fields: FIELDS, data }, { escapeFormulae: FORMULA_PATTERN });
  return BYTE_ORDER_MARK + csv;
}
