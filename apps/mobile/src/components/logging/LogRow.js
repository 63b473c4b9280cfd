import { getDrinkTitle } from '@dwindle/catalog';
import { memo } from 'react';

import { useStoredDrink } from '../../hooks/useDrinks';
import { useFormat } from '../../hooks/useFormat';
import { TRIGGER_DETAILS } from '../../utils/triggers';
import { CanIcon } from '../CanIcon';
import { ListRow } from '../common';
import { useDrinkLogging } from './useDrinkLogging';

export const LogRow = memo(function LogRow({ log, isSlip }) {
  const drink = useStoredDrink(log.drinkId);
  const { formatMg, formatPortionCans, formatTime } = useFormat();
  const { openLogEditor } = useDrinkLogging();

  const facts = [formatTime(log.time), formatPortionCans(log.portion), formatMg(log.caffeineMg)];
  const context = [isSlip && 'Over budget', TRIGGER_DETAILS[log.trigger]?.label, log.note];
  const lines = [facts, context].map(parts => parts.filter(Boolean).join(' · '));

  return (
    <ListRow
      leading={<CanIcon drink={drink} />}
      title={getDrinkTitle(drink)}
      maxTitleLineCount={2}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={() => openLogEditor(log)}
    />
  );
});
