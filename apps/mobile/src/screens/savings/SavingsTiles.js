import { getYearlyProjection, hasTrendData } from '@dwindle/taper';

import { StatTile, StatTileRow } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useGoals } from '../../hooks/useGoals';
import { useProgress } from '../../hooks/useProgress';

export function SavingsTiles() {
  const progress = useProgress();
  const { keptTotal } = useGoals();
  const { formatMoney, formatNumber, formatWholeMoney } = useFormat();
  const { cansAvoided, saved, skipsToday } = progress;

  return (
    <StatTileRow>
      <StatTile
        value={formatNumber(cansAvoided)}
        label={cansAvoided === 1 ? 'can avoided' : 'cans avoided'}
      />
      {hasTrendData(progress) ? (
        <StatTile
          value={formatWholeMoney(getYearlyProjection(progress))}
          label="a year at this pace"
        />
      ) : (
        <StatTile value={formatNumber(skipsToday)} label="skipped today" />
      )}
      {keptTotal > 0 && <StatTile value={formatMoney(saved)} label="saved in all" />}
    </StatTileRow>
  );
}
