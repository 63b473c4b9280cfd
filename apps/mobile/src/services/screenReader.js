import { AccessibilityInfo, TextInput } from 'react-native';

/**
 * The interface to VoiceOver and TalkBack:
 * - `isEnabled()` returns whether one is running;
 * - `announceText(text)` speaks `text` after the current speech;
 * - `focusView(view)` moves the cursor to `view`, unless a text input has the keyboard focus.
 */
export function createScreenReader() {
  let isEnabled = false;

  function setEnabled(value) {
    isEnabled = value;
  }

  AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
  AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);

  return {
    isEnabled: () => isEnabled,
    announceText(text) {
      // Without `queue`, the text competes with VoiceOver's reading of the pressed control.
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    },
    focusView(view) {
      if (TextInput.State.currentlyFocusedInput()) return;
      AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
    },
  };
}
