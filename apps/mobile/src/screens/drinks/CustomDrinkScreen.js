import { getDrinkTitle } from '@dwindle/catalog';
import { LIMITS } from '@dwindle/schemas';

import { createOwnDrink, removeDrink, saveDrink } from '../../actions/drinks';
import { Button, Card, FormField, Note, Screen, ScreenHeader } from '../../components/common';
import { DrinkHeading } from '../../components/logging/DrinkHeading';
import { useStore } from '../../context/StoreContext';
import { useToast } from '../../context/ToastContext';
import { useCommit } from '../../hooks/useCommit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useStoredDrink } from '../../hooks/useDrinks';
import { createId } from '../../utils/ids';
import { FigureFields } from './FigureFields';
import { OwnBarcodeField } from './OwnBarcodeField';
import { useDrinkFlow } from './useDrinkFlow';
import { useDrinkForm } from './useDrinkForm';

function getIntroduction({ drinkToCorrect, prefill, isLookupIncomplete }) {
  if (drinkToCorrect) return 'Your figures are used from now on. Past logs keep theirs.';
  if (!prefill?.barcode) return null;
  if (prefill.name) return 'We know this can, but not its caffeine. Copy that from the label.';
  if (isLookupIncomplete)
    return 'We couldn’t check this can online. Add it once, and the next scan finds it.';
  return 'This can is new to us. Add it once, and the next scan finds it.';
}

/**
 * Adds a drink, starting from the fields in the `prefill` parameter, or edits `drinkToCorrect`.
 * A catalog drink keeps its name and barcode, which tie the correction to its can.
 */
export function CustomDrinkScreen({ navigation, route: { params = {} } }) {
  const { drinkToCorrect, prefill = {} } = params;
  const initialDrink = drinkToCorrect ?? prefill;
  const isManaging = params.mode === 'manage';
  const store = useStore();
  const commit = useCommit();
  const { showToast } = useToast();
  const { finishWithPortionPicker } = useDrinkFlow();
  const { form, rules } = useDrinkForm(initialDrink);
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const storedDrink = useStoredDrink(drinkToCorrect?.id);
  const isCustom = !drinkToCorrect || drinkToCorrect.source === 'custom';
  const introduction = getIntroduction(params);

  async function submitDrink(values) {
    const input = { id: createId(), editedDrink: drinkToCorrect, ...rules.parseFields(values) };
    const drink = createOwnDrink(store.getState().records, input);
    if (!(await commit(saveDrink, drink))) return;
    disableGuard();
    showToast({ message: `Saved ${getDrinkTitle(drink)}.` });
    finishWithPortionPicker(drink);
  }

  async function removeStoredDrink() {
    if (!(await commit(removeDrink, storedDrink.id))) return;
    disableGuard();
    showToast({
      message: `Removed ${getDrinkTitle(storedDrink)}.`,
      onUndo: () => commit(saveDrink, storedDrink),
    });
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={drinkToCorrect ? 'Edit drink' : 'Custom drink'}
          onBack={navigation.goBack}
        />
      }
      footer={<Button label="Save drink" onPress={form.handleSubmit(submitDrink)} />}
    >
      {introduction && <Note>{introduction}</Note>}
      <Card>
        {isCustom ? (
          <FormField
            control={form.control}
            name="name"
            label="Name"
            placeholder="Brand and flavour"
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={LIMITS.drinkNameLength}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('size')}
            validate={rules.validateName}
          />
        ) : (
          <DrinkHeading drink={drinkToCorrect} />
        )}
      </Card>
      <FigureFields
        control={form.control}
        rules={rules}
        shouldFocusCaffeine={!isManaging && Boolean(initialDrink.sizeMl)}
      />
      {isCustom && (
        <Card>
          <OwnBarcodeField control={form.control} editedDrink={drinkToCorrect} />
        </Card>
      )}
      {isManaging && storedDrink && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Remove from your drinks"
          onPress={removeStoredDrink}
        />
      )}
    </Screen>
  );
}
