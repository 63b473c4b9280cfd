import { LIMITS, TRIGGERS } from '@dwindle/schemas';

import { parseHour } from './dayParts.js';

function isResisted(craving) {
  return craving.outcome === 'resisted';
}

function createEvents(records, wasResisted) {
  return records
    .filter(record => record.trigger)
    .map(({ trigger, day, time }) => ({ trigger, day, hour: parseHour(time), wasResisted }));
}

/** Counts resisted cravings, with or without a trigger. */
export function countResistedCravings(cravings) {
  return cravings.filter(isResisted).length;
}

/**
 * Returns `[{ trigger, day, hour, wasResisted }]` for the logs and resisted cravings that have a
 * trigger. A slipped craving is represented by its log, so it counts once, and not at all after
 * that log is deleted. A log is one event whatever its portion.
 */
export function listTriggerEvents({ drinkLogs, cravings }) {
  return createEvents(drinkLogs, false).concat(createEvents(cravings.filter(isResisted), true));
}

/**
 * Returns `[{ trigger, count, resistedCount, resistRate }]` for the triggers that occur in `events`,
 * most frequent first. Ties keep the order of `TRIGGERS`. `resistRate` is from 0 to 1.
 */
export function rankTriggers(events) {
  const totals = new Map(TRIGGERS.map(trigger => [trigger, { count: 0, resistedCount: 0 }]));
  for (const event of events) {
    const total = totals.get(event.trigger);
    total.count++;
    if (event.wasResisted) total.resistedCount++;
  }

  return [...totals]
    .filter(([, total]) => total.count > 0)
    .map(([trigger, total]) => ({
      trigger,
      ...total,
      resistRate: total.resistedCount / total.count,
    }))
    .sort((first, second) => second.count - first.count);
}

/** Returns the first three entries of `rankTriggers`. */
export function listTopTriggers(events) {
  return rankTriggers(events).slice(0, LIMITS.topTriggerCount);
}
