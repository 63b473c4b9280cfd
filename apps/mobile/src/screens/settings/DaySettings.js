import { setDayStartHour, updateSettings } from '../../actions/settings';
import { ListCard, ListRow, SectionHeader, TimeField } from '../../components/common';
import { useSheets } from '../../context/SheetContext';
import { useSettings } from '../../context/StoreContext';
import { useCommit } from '../../hooks/useCommit';
import { useCurrentMoment } from '../../hooks/useCurrentMoment';
import { useFormat } from '../../hooks/useFormat';
import { DayStartSheet } from './DayStartSheet';

export function DaySettings() {
  const settings = useSettings();
  const commit = useCommit();
  const getCurrentMoment = useCurrentMoment();
  const { openSheet } = useSheets();
  const { formatHour } = useFormat();

  async function chooseDayStart() {
    const dayStartHour = await openSheet(DayStartSheet, { selectedHour: settings.dayStartHour });
    if (dayStartHour === undefined) return;
    await commit(setDayStartHour, { dayStartHour, at: getCurrentMoment().at });
  }

  return (
    <>
      <SectionHeader title="Your day" />
      <ListCard>
        <ListRow
          icon="sunny-outline"
          title="Day starts at"
          value={formatHour(settings.dayStartHour)}
          onPress={chooseDayStart}
        />
        <TimeField
          icon="moon-outline"
          title="Bedtime"
          value={settings.bedtime}
          onChange={bedtime => commit(updateSettings, { bedtime })}
        />
      </ListCard>
    </>
  );
}
