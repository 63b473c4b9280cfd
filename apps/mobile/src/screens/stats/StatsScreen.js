import { hasTrendData } from '@dwindle/taper';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Chip, Screen, ScreenHeader, SegmentedControl } from '../../components/common';
import { DeferredContent } from '../../components/DeferredContent';
import { TipCard } from '../../components/tips/TipCard';
import { useRecords } from '../../context/StoreContext';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';
import { CaffeinePeriodCard } from './caffeine/CaffeinePeriodCard';
import { NotEnoughData } from './NotEnoughData';
import { ProgressTiles } from './ProgressTiles';
import { TopTriggersCard } from './TopTriggersCard';
import { TotalsCard } from './TotalsCard';

const UNIT_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

function StatsHeader() {
  const navigation = useNavigation();
  const { formatCount } = useFormat();
  const badgeCount = useRecords('badges').length;

  return (
    <ScreenHeader title="Stats">
      <Chip
        icon="ribbon-outline"
        label={badgeCount === 0 ? 'Badges' : formatCount(badgeCount, 'badge')}
        onPress={() => navigation.navigate('Badges')}
      />
    </ScreenHeader>
  );
}

export function StatsScreen() {
  const hasTrends = hasTrendData(useProgress());
  const defaultUnit = hasTrends ? 'week' : 'day';
  const [selection, setSelection] = useState({ unit: null, day: null });
  const unit = selection.unit ?? defaultUnit;
  const hasChart = hasTrends || unit === 'day';

  return (
    <Screen isTab header={<StatsHeader />}>
      <SegmentedControl
        label="Period"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={nextUnit => setSelection({ unit: nextUnit, day: null })}
      />
      {hasChart ? (
        <CaffeinePeriodCard
          unit={unit}
          day={selection.day}
          onSelectDay={day => setSelection({ unit, day })}
        />
      ) : (
        <NotEnoughData />
      )}
      <ProgressTiles />
      {hasChart && !hasTrends && <NotEnoughData />}
      <DeferredContent>
        <TopTriggersCard />
        {hasTrends && <TipCard />}
        <TotalsCard />
      </DeferredContent>
    </Screen>
  );
}
