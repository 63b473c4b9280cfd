import { useState } from 'react';

import { useFormat } from '../hooks/useFormat';
import { Button, Note, Sheet } from './common';
import { IntakeField } from './planFields/IntakeField';

/** Closes with `{ cansPerDay }` or `{ isDeleted: true }`. */
export function EstimateSheet({ estimate, canDelete = false, onClose }) {
  const { formatDayRange } = useFormat();
  const [cansPerDay, setCansPerDay] = useState(estimate.cansPerDay);

  return (
    <Sheet
      title="About how many a day?"
      subtitle={formatDayRange(estimate.from, estimate.to)}
      onClose={onClose}
      footer={
        <>
          <Button label="Save estimate" onPress={() => onClose({ cansPerDay })} />
          {canDelete && (
            <Button
              label="Delete estimate"
              variant="danger"
              onPress={() => onClose({ isDeleted: true })}
            />
          )}
        </>
      }
    >
      <IntakeField value={cansPerDay} onChange={setCansPerDay} />
      <Note>Include any cans you logged for those days. They are not counted twice.</Note>
    </Sheet>
  );
}
