import { getDrinkTitle } from '@dwindle/catalog';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { saveSlippedCraving, undoSlippedCraving } from '../../actions/cravings';
import { createDrinkLog } from '../../actions/logs';
import { Button, Divider } from '../../components/common';
import { DrinkChip } from '../../components/DrinkChip';
import { SlipSheet } from '../../components/logging/SlipSheet';
import { useRecords } from '../../context/StoreContext';
import { ThemeProvider } from '../../context/ThemeContext';
import { useCurrentMoment } from '../../hooks/useCurrentMoment';
import { useFavoriteDrinks, useStoredDrink } from '../../hooks/useDrinks';
import { useUsageCommit } from '../../hooks/useUsageCommit';
import { spacing } from '../../styles';
import { getChipLabel } from '../../utils/drinkLabel';
import { createId } from '../../utils/ids';

function DrinkChips({ drinks, selectedDrink, onSelect }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Drink"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {drinks.map(drink => (
        <DrinkChip
          key={drink.id}
          label={getChipLabel(drink, drinks)}
          drink={drink}
          isSelected={drink.id === selectedDrink.id}
          onPress={() => onSelect(drink)}
        />
      ))}
    </ScrollView>
  );
}

/**
 * The Slip Sheet for a `craving` that did not pass. Nothing is logged until it is saved. Closes with
 * 'logged', with 'restart', or with undefined when dismissed.
 */
export function CravingSlipSheet({ craving, onClose }) {
  const plan = useRecords('plan');
  const usualDrink = useStoredDrink(plan.usualDrinkId);
  const otherFavorites = useFavoriteDrinks().filter(({ id }) => id !== usualDrink.id);
  const commitUsage = useUsageCommit();
  const getCurrentMoment = useCurrentMoment();
  const [drink, setDrink] = useState(usualDrink);
  const [logId] = useState(createId);
  const [previewMoment] = useState(getCurrentMoment);

  function saveSlip({ trigger, note }) {
    const logInput = { id: logId, drink, moment: getCurrentMoment(), trigger, note };
    const input = { craving, logInput };
    return commitUsage(saveSlippedCraving, input, {
      message: `Logged ${getDrinkTitle(drink)}.`,
      onUndo: () => commitUsage(undoSlippedCraving, input),
    });
  }

  return (
    <ThemeProvider appearance="dark">
      <SlipSheet
        log={createDrinkLog(plan, { id: logId, drink, moment: previewMoment })}
        drink={drink}
        secondaryButton={
          <Button
            label="I haven’t had one: breathe again"
            variant="plain"
            onPress={() => onClose('restart')}
          />
        }
        onSave={saveSlip}
        onClose={isSaved => onClose(isSaved ? 'logged' : undefined)}
      >
        {otherFavorites.length > 0 && (
          <DrinkChips
            drinks={[usualDrink, ...otherFavorites]}
            selectedDrink={drink}
            onSelect={setDrink}
          />
        )}
        <Divider />
      </SlipSheet>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
