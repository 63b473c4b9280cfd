import { createMoment } from '@dwindle/taper';

import { describeMilestone } from './content';

/** Replaces the notifications of `notifier` with those of `schedule`, which may be null. */
export async function applySchedule(notifier, schedule, now) {
  if (schedule === null) {
    await notifier.cancelAll();
    return;
  }

  const { checkIn, milestone } = schedule;
  await notifier.cancelScheduled();
  if (checkIn) {
    const { day, time } = createMoment(now);
    const skipsToday = checkIn.skippedDay === day && checkIn.time > time;
    await notifier.scheduleDaily(checkIn.time, { skipsToday });
  }
  if (milestone && new Date(milestone.at) > now) {
    await notifier.scheduleMilestone(new Date(milestone.at), describeMilestone(milestone.days));
  }
}
