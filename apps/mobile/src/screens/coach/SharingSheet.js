import { LIMITS } from '@dwindle/schemas';

import { Button, Note, Sheet } from '../../components/common';
import { SummaryCard } from './SummaryCard';

const EXPLANATION =
  `Each message goes to an AI model on Dwindle’s server, with the ${LIMITS.coachHistoryCount} ` +
  'messages before it and these figures.';

/** Closes with 'grant' or 'revoke' when the user changes their consent. */
export function SharingSheet({ summary, hasConsent, onClose }) {
  const footer = hasConsent ? (
    <>
      <Button label="Done" onPress={() => onClose()} />
      <Button label="Stop sharing" variant="plain" onPress={() => onClose('revoke')} />
    </>
  ) : (
    <>
      <Button label="Agree and continue" onPress={() => onClose('grant')} />
      <Button label="Not now" variant="plain" onPress={() => onClose()} />
    </>
  );

  return (
    <Sheet title="What the Coach sees" subtitle={EXPLANATION} footer={footer} onClose={onClose}>
      <SummaryCard summary={summary} />
      <Note icon="eye-off-outline">
        Your notes, goal names and photos are never sent, nor any ID.
      </Note>
      <Note icon="phone-portrait-outline">
        The chat is saved only on this phone. The server keeps nothing but a reply that you report.
      </Note>
    </Sheet>
  );
}
