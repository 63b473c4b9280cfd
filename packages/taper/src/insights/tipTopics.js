import { findCaffeineRise } from '../caffeineRise.js';
import { hasTrendData } from './caffeinePeriods.js';
import { getDayPart } from './dayParts.js';
import { findPeakWindow } from './triggerPatterns.js';
import { listTopTriggers } from './triggers.js';

function createTriggerTopic(events, trigger) {
  const { peakHour, isPeak } = findPeakWindow(events.filter(event => event.trigger === trigger));
  return {
    kind: 'trigger',
    trigger,
    dayPart: getDayPart(peakHour),
    peakHour: isPeak ? peakHour : null,
  };
}

/**
 * Lists what to give tips on, most relevant first:
 * - `{ kind: 'caffeineRise', rise }` after a week with fewer cans but more caffeine;
 * - `{ kind: 'trigger', trigger, dayPart, peakHour }` for each top trigger, in the part of the day
 *   when it occurs most. `peakHour` is null unless its events cluster there;
 * - `{ kind: 'general', dayPart }` for `currentHour`. It is the only topic without enough data.
 */
export function listTipTopics(progress, events, currentHour) {
  const generalTopic = { kind: 'general', dayPart: getDayPart(currentHour) };
  if (!hasTrendData(progress)) return [generalTopic];

  const rise = findCaffeineRise(progress);
  return [
    ...(rise ? [{ kind: 'caffeineRise', rise }] : []),
    ...listTopTriggers(events).map(({ trigger }) => createTriggerTopic(events, trigger)),
    generalTopic,
  ];
}
