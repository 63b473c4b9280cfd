import { compareByTime } from '@dwindle/taper';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { ListCard, ListRow, SectionHeader } from '../../components/common';
import { LogRow } from '../../components/logging/LogRow';
import { useRecords } from '../../context/StoreContext';
import { useProgress } from '../../hooks/useProgress';

function listTodayLogs(drinkLogs, today) {
  // After a flight west, a log can be dated after today.
  const logs = drinkLogs.filter(log => log.day >= today);
  return logs.sort(compareByTime).reverse();
}

function LogList() {
  const { today, dayIndex, slipLogIds } = useProgress();
  const drinkLogs = useRecords('drinkLogs');
  const logs = useMemo(() => listTodayLogs(drinkLogs, today), [drinkLogs, today]);

  return (
    <ListCard>
      {logs.map(log => (
        <LogRow key={log.id} log={log} isSlip={slipLogIds.has(log.id)} />
      ))}
      {logs.length === 0 && (
        <ListRow
          icon="sunny-outline"
          title="Nothing so far"
          subtitle={
            dayIndex === 0
              ? 'Had any earlier today? Log those too.'
              : 'If you have one, it shows up here.'
          }
        />
      )}
    </ListCard>
  );
}

export function TodayLogs() {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title="Logged today"
        linkLabel="History"
        onLinkPress={() => navigation.navigate('History')}
      />
      <LogList />
    </>
  );
}
