import { addDays } from '@dwindle/taper';
import { useState } from 'react';

import { EmptyState, Screen, ScreenHeader, SegmentedControl } from '../../components/common';
import { useToday } from '../../context/TodayContext';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useTriggerEvents } from '../../hooks/useTriggerEvents';
import { LockedAnalytics } from './LockedAnalytics';
import { TriggerReport } from './TriggerReport';

// Whole weeks, so that every weekday is counted equally often.
const RECENT_DAY_COUNT = 28;

const RANGE_OPTIONS = [
  { value: 'all', label: 'All time' },
  { value: 'recent', label: 'Last 4 weeks' },
];

function UnlockedAnalytics() {
  const today = useToday();
  const allEvents = useTriggerEvents();
  const [range, setRange] = useState('all');

  const firstRecentDay = addDays(today, 1 - RECENT_DAY_COUNT);
  const recentEvents = allEvents.filter(event => event.day >= firstRecentDay);
  const events = range === 'recent' ? recentEvents : allEvents;

  return (
    <>
      {recentEvents.length < allEvents.length && (
        <SegmentedControl label="Range" options={RANGE_OPTIONS} value={range} onChange={setRange} />
      )}
      {events.length > 0 ? (
        <TriggerReport key={range} events={events} />
      ) : (
        <EmptyState
          icon="grid-outline"
          title={allEvents.length === 0 ? 'No triggers yet' : 'No triggers in the last 4 weeks'}
          message="After a craving or a slip, pick what set it off. Your pattern builds up here."
        />
      )}
    </>
  );
}

export function TriggerAnalyticsScreen({ navigation }) {
  const { canUseAnalytics } = useEntitlements();

  return (
    <Screen header={<ScreenHeader title="Trigger Analytics" onBack={navigation.goBack} />}>
      {canUseAnalytics ? <UnlockedAnalytics /> : <LockedAnalytics />}
    </Screen>
  );
}
