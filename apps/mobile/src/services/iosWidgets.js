import { createWidget } from 'expo-widgets';

import { HomeScreenWidget } from '../widgets/ios/HomeScreenWidget';
import { LockScreenWidget } from '../widgets/ios/LockScreenWidget';

function updateWidget(name, layout, timeline) {
  const entries = timeline.map(({ timestamp, props }) => ({ date: new Date(timestamp), props }));
  createWidget(name, layout).updateTimeline(entries);
}

export function createIosWidgets() {
  async function publishTimelines(timelines) {
    for (const [name, timeline] of Object.entries(timelines)) {
      updateWidget(name, HomeScreenWidget, timeline);
    }
    updateWidget('LockScreenWidget', LockScreenWidget, timelines.BudgetWidget);
  }

  return { publishTimelines };
}
