import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, Screen, screenContentStyle, ScreenHeader } from '../../components/common';
import { useRecords } from '../../context/StoreContext';
import { HistoryEntry } from './HistoryEntry';
import { listHistoryEntries } from './listHistoryEntries';

// The rows and day headings that about fill a phone's screen.
const INITIAL_ROW_COUNT = 9;

/** Counts the heading as a row. An estimate has one row, and a day has one for each log. */
function countRows(entry) {
  return 1 + (entry.estimate ? 1 : entry.logs.length);
}

function countInitialEntries(entries) {
  let entryCount = 0;
  let rowCount = 0;
  while (rowCount < INITIAL_ROW_COUNT && entryCount < entries.length) {
    rowCount += countRows(entries[entryCount]);
    entryCount++;
  }
  return entryCount;
}

function renderEntry({ item }) {
  return <HistoryEntry entry={item} />;
}

export function HistoryScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const drinkLogs = useRecords('drinkLogs');
  const estimates = useRecords('estimates');
  const entries = useMemo(() => listHistoryEntries(drinkLogs, estimates), [drinkLogs, estimates]);

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="History" onBack={navigation.goBack} />}
    >
      <FlatList
        data={entries}
        renderItem={renderEntry}
        initialNumToRender={countInitialEntries(entries)}
        maxToRenderPerBatch={2}
        windowSize={7}
        contentContainerStyle={[screenContentStyle, { paddingBottom: insets.bottom }]}
        ListEmptyComponent={
          <EmptyState
            icon="time-outline"
            title="No drinks logged yet"
            message="Every can you log lands here, where you can change or delete it."
          />
        }
      />
    </Screen>
  );
}
