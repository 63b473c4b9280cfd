import { getDaySummary, getLimitLevel } from '@dwindle/taper';

import { BedtimeNote } from '../../components/BedtimeNote';
import { AppText, Card, Column, ProgressBar, Row, StatusPill } from '../../components/common';
import { useRecords } from '../../context/StoreContext';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useProgressValue } from '../../hooks/useProgress';
import { useSizeClass } from '../../hooks/useSizeClass';
import { LIMIT_LEVEL_LABELS } from '../../utils/limitLevels';

export function CaffeineCard() {
  const { colors } = useTheme();
  const { formatMg } = useFormat();
  const { isNarrow } = useSizeClass();
  const drinkLogs = useRecords('drinkLogs');
  const { dailyLimitMg } = useRecords('plan');
  const caffeineMg = useProgressValue(
    progress => getDaySummary(progress, progress.today).caffeineMg
  );
  const level = getLimitLevel(caffeineMg, dailyLimitMg);

  return (
    <Card gap="sm">
      <Row>
        <Column fill>
          <AppText variant="subheading">
            {formatMg(caffeineMg)}
            {isNarrow ? '\n' : ' '}
            <AppText variant="small" tone="muted">
              of {formatMg(dailyLimitMg)} today
            </AppText>
          </AppText>
        </Column>
        <StatusPill label={LIMIT_LEVEL_LABELS[level]} tone={level} />
      </Row>
      <ProgressBar
        label="Caffeine today"
        fraction={caffeineMg / dailyLimitMg}
        color={colors[level].fill}
      />
      <BedtimeNote drinkLogs={drinkLogs} />
    </Card>
  );
}
