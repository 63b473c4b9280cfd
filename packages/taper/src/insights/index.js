export {
  getCaffeinePeriod,
  getCaffeineTrend,
  hasTrendData,
  MIN_TREND_DAY_COUNT,
} from './caffeinePeriods.js';
export { DAY_PARTS, getDayPart, HOURS_PER_DAY, sumCaffeineByDayPart } from './dayParts.js';
export { listTipTopics } from './tipTopics.js';
export { countByWeekdayAndHour, findTriggerPattern } from './triggerPatterns.js';
export {
  countResistedCravings,
  listTopTriggers,
  listTriggerEvents,
  rankTriggers,
} from './triggers.js';
