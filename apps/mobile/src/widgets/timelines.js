import { addDays, getDayStart } from '@dwindle/taper';

import {
  createBudgetContent,
  createCaffeineContent,
  createSavingsContent,
  EXPIRED_CONTENT,
  SET_UP_CONTENT,
} from './content';
import { createWidgetPalettes } from './palette';

function createTimeline({ today, days, dayStartHour, colors }, createContent) {
  const palettes = createWidgetPalettes(colors);

  function createDayEntry(day, content) {
    return { timestamp: getDayStart(day, dayStartHour).getTime(), props: { content, palettes } };
  }

  if (days.length === 0) return [createDayEntry(today, SET_UP_CONTENT)];

  const [firstEntry, ...laterEntries] = days;
  return [
    // `today` precedes the first entry's day when the clock is behind the plan's start date.
    createDayEntry(today, createContent(firstEntry)),
    ...laterEntries.map(entry => createDayEntry(entry.day, createContent(entry))),
    createDayEntry(addDays(days.at(-1).day, 1), EXPIRED_CONTENT),
  ];
}

/** Returns `[{ timestamp, props }]` in ascending order for each Home Screen widget, by name. */
export function createWidgetTimelines(snapshot, { formatters, canUsePlusWidgets }) {
  const budgetTimeline = createTimeline(snapshot, entry => createBudgetContent(entry, formatters));

  function createPlusTimeline(createContent) {
    return canUsePlusWidgets ? createTimeline(snapshot, createContent) : budgetTimeline;
  }

  return {
    BudgetWidget: budgetTimeline,
    SavingsWidget: createPlusTimeline(entry => createSavingsContent(entry, formatters)),
    CaffeineWidget: createPlusTimeline(entry => createCaffeineContent(entry, formatters)),
  };
}

/** Returns the props of the entry of `timeline` that is in force at `date`. */
export function getPropsAt(timeline, date) {
  return (timeline.findLast(entry => entry.timestamp <= date.getTime()) ?? timeline[0]).props;
}
