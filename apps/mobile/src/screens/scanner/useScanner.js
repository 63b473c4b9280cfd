import { findCanWithoutCaffeine, hasValidCheckDigit, normalizeBarcode } from '@dwindle/catalog';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { findLocalDrink, preferOwnDrink } from '../../catalog/localCatalog';
import { useSheets } from '../../context/SheetContext';
import { useStore } from '../../context/StoreContext';
import { useHaptics } from '../../hooks/useHaptics';
import { useDrinkFlow } from '../drinks/useDrinkFlow';
import { BarcodeSheet } from './BarcodeSheet';
import { useServerLookup } from './useServerLookup';

/** Turns camera reads and typed digits into lookups, one at a time. */
export function useScanner() {
  const navigation = useNavigation();
  const store = useStore();
  const flow = useDrinkFlow();
  const playHaptic = useHaptics();
  const { openSheet } = useSheets();
  const { fetchDrink, isFetching, cancelFetch } = useServerLookup();
  const [hasRead, setHasRead] = useState(false);
  const [repeatedBarcode, setRepeatedBarcode] = useState(null);
  // Refs, because the camera can report several reads before the next render.
  const isLocked = useRef(false);
  const previousBarcode = useRef(null);

  async function runExclusively(task) {
    if (isLocked.current || !navigation.isFocused()) return;
    isLocked.current = true;
    await task().finally(() => {
      isLocked.current = false;
    });
  }

  async function openServerDrink(barcode) {
    const { drink, isComplete } = await fetchDrink(barcode);
    if (!navigation.isFocused()) return;
    if (drink) {
      await flow.selectDrink(preferOwnDrink(store.getState().records, drink));
    } else {
      const prefill = { barcode, ...findCanWithoutCaffeine(barcode) };
      flow.openCustomForm({ prefill, isLookupIncomplete: !isComplete });
    }
  }

  async function openBarcode(barcode) {
    previousBarcode.current = barcode;
    setRepeatedBarcode(null);
    setHasRead(true);
    const match = findLocalDrink(store.getState(), barcode);
    if (!match) await openServerDrink(barcode);
    else if (match.isCustomBarcode) flow.finishWithOneCan(match.drink);
    else await flow.selectDrink(match.drink);
    setHasRead(false);
  }

  async function readBarcode({ data, type }) {
    const barcode = normalizeBarcode(data, type);
    if (!barcode || !hasValidCheckDigit(barcode)) return;
    // The can is usually still in view when its picker or form is dismissed.
    if (barcode === previousBarcode.current) {
      setRepeatedBarcode(barcode);
      return;
    }
    playHaptic('success');
    await openBarcode(barcode);
  }

  async function promptForBarcode() {
    const barcode = await openSheet(BarcodeSheet);
    if (barcode) await openBarcode(barcode);
  }

  return {
    hasRead,
    isFetching,
    hasRepeatedRead: repeatedBarcode !== null,
    skipLookup: cancelFetch,
    handleRead: result => runExclusively(() => readBarcode(result)),
    typeBarcode: () => runExclusively(promptForBarcode),
    reopenBarcode: () => runExclusively(() => openBarcode(repeatedBarcode)),
    switchToSearch: flow.switchToSearch,
  };
}
