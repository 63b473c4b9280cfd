import { normalizeBarcode } from '@dwindle/catalog';
import { useForm } from 'react-hook-form';

import { Button, Sheet } from '../../components/common';
import { BarcodeField } from '../drinks/BarcodeField';

/** Closes with the typed barcode in its 13-digit form. */
export function BarcodeSheet({ onClose }) {
  const { control, handleSubmit } = useForm({ defaultValues: { barcode: '' } });
  const submitBarcode = handleSubmit(({ barcode }) => onClose(normalizeBarcode(barcode)));

  return (
    <Sheet
      title="Type the digits"
      subtitle="They’re under the bars. Include the small ones at each end."
      footer={<Button label="Look it up" onPress={submitBarcode} />}
      onClose={onClose}
    >
      <BarcodeField autoFocus control={control} onSubmitEditing={submitBarcode} />
    </Sheet>
  );
}
