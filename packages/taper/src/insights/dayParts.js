export const HOURS_PER_DAY = 24;

export const DAY_PARTS = ['morning', 'afternoon', 'evening', 'night'];

/** Returns the hour of an 'HH:mm' time. */
export function parseHour(time) {
  return Number(time.slice(0, 2));
}

export function getDayPart(hour) {
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 17 ? 'afternoon' : 'evening';
}

/** Returns `[{ dayPart, caffeineMg }]` for the logs of `day`, in the order of `DAY_PARTS`. */
export function sumCaffeineByDayPart(drinkLogs, day) {
  const dayLogs = drinkLogs.filter(log => log.day === day);
  return DAY_PARTS.map(dayPart => ({
    dayPart,
    caffeineMg: dayLogs
      .filter(log => getDayPart(parseHour(log.time)) === dayPart)
      .reduce((total, log) => total + log.caffeineMg, 0),
  }));
}
