import { Celebration } from '../../components/Celebration';
import { Button, Sheet } from '../../components/common';
import { Medal } from '../../components/medal/Medal';
import { BADGE_NAMES } from './badgeNames';

/** Closes with true when the user chooses to share the badge. */
export function BadgeEarnedSheet({ days, onClose }) {
  const title = `${days}-day badge earned`;
  const footer = (
    <>
      <Button label="Share badge" icon="share-outline" onPress={() => onClose(true)} />
      <Button label="Carry on" variant="plain" onPress={() => onClose(false)} />
    </>
  );

  return (
    <Sheet label={title} footer={footer} onClose={onClose}>
      <Celebration
        title={title}
        message={`${BADGE_NAMES[days]} on your plan. It is yours to keep.`}
      >
        <Medal days={days} size={130} />
      </Celebration>
    </Sheet>
  );
}
