import { useRef, useState } from 'react';
import { captureRef } from 'react-native-view-shot';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';

const SHARE_FAILED_TOAST = { message: 'The card could not be shared. Try again.', isError: true };

/** `shareCard()` captures the view of `cardRef` as a PNG and opens the share sheet. */
export function useCardSharing() {
  const { sharing } = useServices();
  const { showToast } = useToast();
  const cardRef = useRef(null);
  const [isSharing, setIsSharing] = useState(false);

  async function shareCard() {
    setIsSharing(true);
    try {
      const uri = await captureRef(cardRef, { format: 'png' });
      await sharing.shareFile({ uri, fileName: 'dwindle-streak.png', mimeType: 'image/png' });
    } catch {
      showToast(SHARE_FAILED_TOAST);
    } finally {
      setIsSharing(false);
    }
  }

  return { cardRef, isSharing, shareCard };
}
