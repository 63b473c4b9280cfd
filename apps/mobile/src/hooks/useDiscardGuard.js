import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { DISCARD_PROMPT, useConfirm } from './useConfirm';

/**
 * Asks before the screen closes while `isDirty` is true.
 * Returns `disableGuard()`, to be called after a successful save and before navigating.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isDisabled = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabled.current || (await requestConfirmation(DISCARD_PROMPT))) {
      navigation.dispatch(data.action);
    }
  });

  return function disableGuard() {
    isDisabled.current = true;
  };
}
