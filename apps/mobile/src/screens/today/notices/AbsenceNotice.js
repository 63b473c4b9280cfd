import { countDaysInRange } from '@dwindle/taper';

import { answerAbsence, reopenAbsence } from '../../../actions/absences';
import { AppText, Chip, Row } from '../../../components/common';
import { EstimateSheet } from '../../../components/EstimateSheet';
import { useSheets } from '../../../context/SheetContext';
import { useCurrentMoment } from '../../../hooks/useCurrentMoment';
import { useFormat } from '../../../hooks/useFormat';
import { useUsageCommit } from '../../../hooks/useUsageCommit';
import { createId } from '../../../utils/ids';
import { NoticeCard } from './NoticeCard';

const PRESETS = [0, 0.5, 1, 2, 3, 4, 6];
const DEFAULT_CANS_PER_DAY = 5;

export function AbsenceNotice({ notice: { absence } }) {
  const commitUsage = useUsageCommit();
  const getCurrentMoment = useCurrentMoment();
  const { openSheet } = useSheets();
  const { formatCans, formatCount, formatDayRange, formatPortion } = useFormat();
  const duration = formatCount(countDaysInRange(absence), 'day');

  function saveAnswer(cansPerDay) {
    const answer = { id: createId(), moment: getCurrentMoment(), absence, cansPerDay };
    return commitUsage(answerAbsence, answer, {
      message:
        cansPerDay === 0
          ? 'Nothing added for those days.'
          : `Counted about ${formatCans(cansPerDay)} a day.`,
      onUndo: () => commitUsage(reopenAbsence, answer),
    });
  }

  async function openEstimateSheet() {
    const estimate = { ...absence, cansPerDay: DEFAULT_CANS_PER_DAY };
    const result = await openSheet(EstimateSheet, { estimate });
    if (result) await saveAnswer(result.cansPerDay);
  }

  return (
    <NoticeCard
      icon="sunny-outline"
      title="Welcome back"
      message={`You were away for ${duration}, ${formatDayRange(absence.from, absence.to)}. A rough count of cans keeps your savings true.`}
    >
      <AppText variant="bodyStrong">About how many a day?</AppText>
      <Row wrap>
        {PRESETS.map(cansPerDay => (
          <Chip
            key={cansPerDay}
            label={cansPerDay === 0 ? 'None' : formatPortion(cansPerDay)}
            onPress={() => saveAnswer(cansPerDay)}
          />
        ))}
        <Chip label="Other" onPress={openEstimateSheet} />
      </Row>
    </NoticeCard>
  );
}
