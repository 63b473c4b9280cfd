import { useRef } from 'react';
import { captureRef } from 'react-native-view-shot';

import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useLongTask } from '../../hooks/useLongTask';

const SHARE_FAILED_TOAST = { message: 'The card could not be shared. Try again.', isError: true };

/** `shareCard()` captures the view of `cardRef` as a PNG and opens the share sheet. */
export function useCardSharing() {
  const { sharing } = useServices();
  const { showToast } = useToast();
  const cardRef = useRef(null);
  const [shareCard, isSharing] = useLongTask(captureAndShareCard);

  async function captureAndShareCard() {
    try {
      const uri = await captureRef(cardRef, { format: 'png' });
      await sharing.shareFile({ uri, fileName: 'dwindle-streak.png', mimeType: 'image/png' });
    } catch {
      showToast(SHARE_FAILED_TOAST);
    }
  }

  return { cardRef, isSharing, shareCard };
}
