import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { createDrinkLog } from '../../actions/logs';
import { useRecords } from '../../context/StoreContext';
import { useCurrentMoment } from '../../hooks/useCurrentMoment';
import { useFormat } from '../../hooks/useFormat';
import { createId } from '../../utils/ids';
import { Button, Sheet } from '../common';
import { FavoriteButton } from '../FavoriteButton';
import { DrinkHeading } from './DrinkHeading';
import { LogImpact } from './LogImpact';
import { MomentPicker } from './MomentPicker';
import { PortionPicker } from './PortionPicker';
import { useLogDraft } from './useLogDraft';

/** Chooses the portion and time of a new log. Closes with true once `onSave` has stored it. */
export function PortionSheet({ drink, onSave, onClose }) {
  const navigation = useNavigation();
  const plan = useRecords('plan');
  const getCurrentMoment = useCurrentMoment();
  const { formatMg, formatPortionCans } = useFormat();
  const [id] = useState(createId);
  const { portion, setPortion, chosenMoment, setChosenMoment, isInFuture } = useLogDraft(1);

  function getLogInput() {
    return { id, drink, portion, moment: chosenMoment ?? getCurrentMoment() };
  }

  async function saveLog() {
    if (await onSave(getLogInput())) onClose(true);
  }

  function correctDrink() {
    onClose();
    navigation.navigate('CustomDrink', { drinkToCorrect: drink });
  }

  const log = createDrinkLog(plan, getLogInput());
  const saveLabel = `Log ${formatPortionCans(portion)} · ${formatMg(log.caffeineMg)}`;

  return (
    <Sheet
      label="Portion"
      footer={<Button label={saveLabel} disabled={isInFuture} onPress={saveLog} />}
      onClose={onClose}
    >
      <DrinkHeading drink={drink} onCorrect={correctDrink}>
        <FavoriteButton drink={drink} />
      </DrinkHeading>
      <PortionPicker value={portion} onChange={setPortion} />
      <MomentPicker
        moment={log}
        isNow={chosenMoment === null}
        isInFuture={isInFuture}
        onChange={setChosenMoment}
      />
      <LogImpact log={log} />
    </Sheet>
  );
}
