import { createMoment } from '@dwindle/taper';
import { useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_THEME_ID, THEMES } from '../../src/styles';
import { useDevValue } from '../devState';
import { WatchHome } from '../watch/WatchHome';
import { EMPTY_WATCH_RECORDS, projectDay } from '../watch/watchRecords';
import { WatchReset } from '../watch/WatchReset';
import { PanelChoice, PanelSection } from './controls';

function WatchScreen({ devState, services: { clock, watch } }) {
  const [records] = useDevValue(devState, 'watchRecords', EMPTY_WATCH_RECORDS);
  const [isResetOpen, setIsResetOpen] = useState(false);
  const plan = records.state?.plan;
  const colors = plan?.colors ?? THEMES[DEFAULT_THEME_ID].dark;
  const day = useSyncExternalStore(
    clock.subscribe,
    () => createMoment(clock.getNow(), plan?.dayStartHour).day
  );

  function submitAction(action) {
    watch.enqueueAction(action, clock.getNow());
    setIsResetOpen(false);
  }

  return (
    <View style={[styles.screen, !isResetOpen && { backgroundColor: colors.backdrop[0] }]}>
      {isResetOpen ? (
        <WatchReset
          clock={clock}
          favorite={plan?.favorite}
          colors={colors}
          onFinish={submitAction}
        />
      ) : (
        <WatchHome
          plan={plan}
          today={plan && projectDay(records, day)}
          queuedCount={records.queue.length}
          colors={colors}
          onLog={() => submitAction({ favorite: plan.favorite })}
          onCraving={() => setIsResetOpen(true)}
        />
      )}
    </View>
  );
}

export function WatchSection({ devState, services }) {
  return (
    <PanelSection title="Stand-in watch">
      <PanelChoice
        devState={devState}
        name="isWatchUnreachable"
        options={{ 'Phone nearby': false, 'Phone away': true }}
      />
      <WatchScreen devState={devState} services={services} />
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  screen: {
    width: 210,
    minHeight: 254,
    padding: 12,
    paddingVertical: 18,
    gap: 6,
    borderRadius: 46,
    borderWidth: 6,
    borderColor: '#55504B',
    backgroundColor: '#000000',
  },
});
