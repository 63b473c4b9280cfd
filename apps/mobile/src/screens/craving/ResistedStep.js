import { StyleSheet } from 'react-native';

import { saveCraving } from '../../actions/cravings';
import { AppText, Button, Column, IconCircle, Row, StatusPill } from '../../components/common';
import { TriggerChips } from '../../components/TriggerChips';
import { useStoreState } from '../../context/StoreContext';
import { useCommit } from '../../hooks/useCommit';
import { useSkip, useSkipAmountText } from '../../hooks/useSkip';
import { sizes } from '../../styles';
import { ResetFrame } from './ResetFrame';

/** Records at most one skip, under `skipId`. An undo makes the offer available again. */
function SkipOffer({ skipId }) {
  const recordSkip = useSkip();
  const amountText = useSkipAmountText();
  const isCounted = useStoreState(state => state.records.skips.some(skip => skip.id === skipId));

  if (isCounted || amountText === null) {
    const label = isCounted ? 'Counted as a skipped can' : 'Today’s usual cans are all counted';
    return (
      <Row justify="center" style={styles.skipStatus}>
        <StatusPill label={label} icon="checkmark" tone="green" />
      </Row>
    );
  }

  return (
    <Button
      label="Count it as a skipped can"
      icon="hand-left-outline"
      variant="secondary"
      onPress={() => recordSkip(skipId)}
    />
  );
}

/** Offers optional details for a resisted `craving`. Each choice is stored immediately. */
export function ResistedStep({ craving, onClose }) {
  const commit = useCommit();

  function selectTrigger(trigger) {
    commit(saveCraving, { ...craving, trigger });
  }

  return (
    <ResetFrame footer={<Button label="Done" onPress={onClose} />} onClose={onClose}>
      <Column gap="sm" align="center">
        <IconCircle icon="leaf" tone="green" size={56} />
        <AppText variant="title" align="center" role="heading">
          You rode it out.
        </AppText>
        <AppText tone="muted" align="center">
          That is saved. What set it off?
        </AppText>
      </Column>
      <TriggerChips justify="center" value={craving.trigger} onChange={selectTrigger} />
      <SkipOffer skipId={craving.id} />
    </ResetFrame>
  );
}

const styles = StyleSheet.create({
  skipStatus: { minHeight: sizes.control },
});
