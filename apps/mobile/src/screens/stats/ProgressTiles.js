import { countResistedCravings } from '@dwindle/taper';

import { StatTile, StatTileRow } from '../../components/common';
import { useRecords } from '../../context/StoreContext';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';

export function ProgressTiles() {
  const { formatNumber } = useFormat();
  const { currentStreak, longestStreak } = useProgress();
  const resistedCount = countResistedCravings(useRecords('cravings'));

  return (
    <StatTileRow>
      <StatTile value={formatNumber(currentStreak)} label="day streak" />
      <StatTile value={formatNumber(longestStreak)} label="longest" />
      <StatTile value={formatNumber(resistedCount)} label="resisted" />
    </StatTileRow>
  );
}
