import { createBackdatedMoment, createMoment } from '@dwindle/taper';

// Eight hours of sleep and a margin: 09:00 after a 23:00 bedtime, 18:00 after a night shift's 08:00.
const HOURS_FROM_BEDTIME_TO_ALERT = 10;

function getWakingTime(bedtime) {
  const [hour, minute] = bedtime.split(':');
  const wakingHour = (Number(hour) + HOURS_FROM_BEDTIME_TO_ALERT) % 24;
  return `${String(wakingHour).padStart(2, '0')}:${minute}`;
}

function planCheckIn(time, previous, now) {
  // The daily trigger repeats by calendar day, whatever the hour a day starts.
  const { day: today, at: nowAt } = createMoment(now);

  function getInstantToday(clockTime) {
    return createBackdatedMoment(today, clockTime).at;
  }

  function wasDeliveredToday(checkIn) {
    const dueAt = getInstantToday(checkIn.time);
    return checkIn.skippedDay === today || (checkIn.scheduledAt < dueAt && dueAt <= nowAt);
  }

  if (previous?.time === time) return previous;
  const skippedDay = previous && wasDeliveredToday(previous) ? today : null;
  return { time, scheduledAt: nowAt, skippedDay };
}

function planMilestone(nextBadge, { bedtime, dayStartHour }, previous, now) {
  if (previous) {
    const isDelivered = new Date(previous.at) <= now;
    const isEarned = nextBadge === null || nextBadge.days > previous.days;
    // The badge is earned when its day starts, and its alert stays pending until the waking time.
    if (isEarned && !isDelivered) return previous;
    // A back-dated slip has delayed a badge whose alert was already delivered.
    if (isDelivered && nextBadge?.days === previous.days) return previous;
  }
  if (nextBadge === null) return null;

  const { at } = createBackdatedMoment(nextBadge.day, getWakingTime(bedtime), dayStartHour);
  return { days: nextBadge.days, at };
}

/**
 * Returns the schedule `{ planId, checkIn, milestone }`, or null if no reminder is enabled.
 * `nextBadge` is the result of `getNextBadge`. `previousSchedule` is the last result, from which
 * past deliveries are inferred, because the system does not report them.
 */
export function planReminders({ planId, settings, nextBadge, previousSchedule, now }) {
  const { notifyCheckIn, notifyMilestones, checkInTime } = settings;
  if (!notifyCheckIn && !notifyMilestones) return null;

  const previous = previousSchedule?.planId === planId ? previousSchedule : {};
  return {
    planId,
    checkIn: notifyCheckIn ? planCheckIn(checkInTime, previous.checkIn, now) : null,
    milestone: notifyMilestones
      ? planMilestone(nextBadge, settings, previous.milestone, now)
      : null,
  };
}
