import { estimateBedtimeCaffeine } from '@dwindle/taper';

import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/StoreContext';
import { useToday } from '../context/TodayContext';
import { useFormat } from '../hooks/useFormat';
import { Note } from './common';

export function BedtimeNote({ drinkLogs }) {
  const { clock } = useServices();
  const { bedtime, dayStartHour } = useSettings();
  const { formatMg, formatTime } = useFormat();
  const today = useToday();
  const now = clock.getNow();
  const remainingMg = estimateBedtimeCaffeine({ drinkLogs, today, bedtime, dayStartHour, now });

  return (
    <Note icon="moon-outline">
      Estimated {formatMg(remainingMg)} at your {formatTime(bedtime)} bedtime
    </Note>
  );
}
