import { countDaysInRange } from '@dwindle/taper';

import { deleteEstimate, saveEstimate } from '../../actions/absences';
import { ListRow, SectionHeader } from '../../components/common';
import { EstimateSheet } from '../../components/EstimateSheet';
import { ExpandableList } from '../../components/ExpandableList';
import { useSheets } from '../../context/SheetContext';
import { useRecords } from '../../context/StoreContext';
import { useFormat } from '../../hooks/useFormat';
import { useUsageCommit } from '../../hooks/useUsageCommit';

function EstimateRow({ estimate }) {
  const commitUsage = useUsageCommit();
  const { openSheet } = useSheets();
  const { formatCans, formatCount, formatDayRange } = useFormat();
  const duration = formatCount(countDaysInRange(estimate), 'day');

  async function editEstimate() {
    const result = await openSheet(EstimateSheet, { estimate, canDelete: true });
    if (!result) return;
    const onUndo = () => commitUsage(saveEstimate, estimate);
    if (result.isDeleted) {
      await commitUsage(deleteEstimate, estimate.id, { message: 'Estimate deleted.', onUndo });
    } else {
      const editedEstimate = { ...estimate, cansPerDay: result.cansPerDay };
      await commitUsage(saveEstimate, editedEstimate, { message: 'Estimate saved.', onUndo });
    }
  }

  return (
    <ListRow
      icon="calendar-outline"
      title={`About ${formatCans(estimate.cansPerDay)} a day`}
      subtitle={`${formatDayRange(estimate.from, estimate.to)} · ${duration}`}
      onPress={editEstimate}
    />
  );
}

export function EstimateList() {
  const estimates = useRecords('estimates');
  if (estimates.length === 0) return null;

  return (
    <>
      <SectionHeader title="Estimates for days away" />
      <ExpandableList
        items={[...estimates].reverse()}
        pluralName="estimates"
        renderItem={estimate => <EstimateRow key={estimate.id} estimate={estimate} />}
      />
    </>
  );
}
