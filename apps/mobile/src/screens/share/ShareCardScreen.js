import { findHighestBadge } from '@dwindle/taper';
import { useState } from 'react';
import { PixelRatio, useWindowDimensions, View } from 'react-native';

import { Button, Screen, ScreenHeader } from '../../components/common';
import { useRecords } from '../../context/StoreContext';
import { createStylesHook, ThemeProvider } from '../../context/ThemeContext';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';
import { corners, spacing } from '../../styles';
import { BadgePicker } from './BadgePicker';
import { CardThemePicker } from './CardThemePicker';
import { getCardContent } from './getCardContent';
import { StreakCard } from './StreakCard';
import { useCardSharing } from './useCardSharing';

const IMAGE_WIDTH_PIXELS = 1080;
// Limits the preview on a short screen, so that the controls below it are in view.
const MAX_PREVIEW_WIDTH_PER_WINDOW_HEIGHT = 0.425;

function CardPreview({ content, badgeDays }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const previewWidth = Math.min(
    width - 2 * spacing.lg,
    MAX_PREVIEW_WIDTH_PER_WINDOW_HEIGHT * height
  );
  const badgeSentence = badgeDays === null ? '' : ` ${badgeDays}-day badge.`;
  const summary = `Card: ${content.count} ${content.label}. ${content.caption}.${badgeSentence}`;

  return (
    <View accessible role="img" aria-label={summary} style={styles.preview}>
      <StreakCard content={content} badgeDays={badgeDays} width={previewWidth} />
    </View>
  );
}

/** The optional route param `badgeDays` selects a badge; the default is the highest earned. */
export function ShareCardScreen({ navigation, route }) {
  const styles = useStyles();
  const entitlements = useEntitlements();
  const highestBadge = findHighestBadge(useRecords('badges'));
  const content = getCardContent(useProgress(), useFormat());
  const { cardRef, isSharing, shareCard } = useCardSharing();
  const [appearance, setAppearance] = useState('dark');
  const [selectedThemeId, setSelectedThemeId] = useState(entitlements.themeId);

  const imageWidth = IMAGE_WIDTH_PIXELS / PixelRatio.get();
  const badgeDays = route.params?.badgeDays ?? highestBadge?.days ?? null;
  const themeId = entitlements.canUseTheme(selectedThemeId)
    ? selectedThemeId
    : entitlements.themeId;

  return (
    <View style={styles.container}>
      {/* The captured copy is hidden behind the screen, at the image's exact size in pixels. */}
      <View aria-hidden style={styles.hiddenLayer}>
        <View ref={cardRef} collapsable={false} style={{ width: imageWidth }}>
          <ThemeProvider themeId={themeId} appearance={appearance}>
            <StreakCard content={content} badgeDays={badgeDays} width={imageWidth} />
          </ThemeProvider>
        </View>
      </View>
      <Screen
        header={<ScreenHeader title="Share" onClose={navigation.goBack} />}
        footer={
          <Button
            label="Share card"
            icon="share-outline"
            isLoading={isSharing}
            onPress={shareCard}
          />
        }
      >
        <ThemeProvider themeId={themeId} appearance={appearance}>
          <CardPreview content={content} badgeDays={badgeDays} />
        </ThemeProvider>
        <BadgePicker
          value={badgeDays}
          onChange={days => navigation.setParams({ badgeDays: days })}
        />
        <CardThemePicker
          appearance={appearance}
          themeId={themeId}
          onAppearanceChange={setAppearance}
          onThemeChange={setSelectedThemeId}
        />
      </Screen>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { flex: 1, overflow: 'hidden' },
  hiddenLayer: { position: 'absolute', top: 0, left: 0 },
  preview: {
    ...corners.hero,
    alignSelf: 'center',
    overflow: 'hidden',
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
