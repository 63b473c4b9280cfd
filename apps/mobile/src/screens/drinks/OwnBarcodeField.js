import { getDrinkTitle, normalizeBarcode } from '@dwindle/catalog';
import { useWatch } from 'react-hook-form';

import { listOwnDrinks } from '../../catalog/ownDrinks';
import { useStoreState } from '../../context/StoreContext';
import { BarcodeField } from './BarcodeField';

/** A barcode that another drink has updates that drink, or is an error when editing `editedDrink`. */
export function OwnBarcodeField({ control, editedDrink }) {
  const ownDrinks = useStoreState(state => listOwnDrinks(state.records));
  const duplicate = findDuplicate(normalizeBarcode(useWatch({ control, name: 'barcode' })));

  function findDuplicate(barcode) {
    return (
      barcode && ownDrinks.find(drink => drink.barcode === barcode && drink.id !== editedDrink?.id)
    );
  }

  function validateBarcode(barcode) {
    const drink = editedDrink && findDuplicate(barcode);
    return drink ? `${getDrinkTitle(drink)} already has this barcode.` : true;
  }

  return (
    <BarcodeField
      isOptional
      control={control}
      hint={
        duplicate && !editedDrink
          ? `Saving updates ${getDrinkTitle(duplicate)}, which has this barcode.`
          : null
      }
      validateBarcode={validateBarcode}
    />
  );
}
