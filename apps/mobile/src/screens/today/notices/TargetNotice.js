import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/common';
import { useSheets } from '../../../context/SheetContext';
import { ThemeProvider } from '../../../context/ThemeContext';
import { NoticeCard } from './NoticeCard';
import { TargetSheet } from './TargetSheet';

export function TargetNotice({ onDismiss }) {
  const navigation = useNavigation();
  const { openSheet } = useSheets();

  async function showCelebration() {
    const result = await openSheet(TargetSheet);
    if (result?.shouldShare) navigation.navigate('ShareCard');
    await onDismiss();
  }

  // The gradient is light in both appearances, so its controls use the light palette.
  return (
    <ThemeProvider appearance="light">
      <NoticeCard
        isHighlighted
        icon="trophy"
        title="You reached your goal"
        message="That was your last step down. Your plan stays here from now on."
        onDismiss={onDismiss}
      >
        <Button label="See how far you came" variant="secondary" onPress={showCelebration} />
      </NoticeCard>
    </ThemeProvider>
  );
}
