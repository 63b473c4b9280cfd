import { millisecondsInDay } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { AndroidWidget } from '../../src/widgets/android/AndroidWidget';
import { HomeScreenWidget } from '../../src/widgets/ios/HomeScreenWidget';
import { LockScreenWidget } from '../../src/widgets/ios/LockScreenWidget';
import { getPropsAt } from '../../src/widgets/timelines';
import { useDevValue } from '../devState';
import { AndroidPreview } from '../widgets/AndroidPreview';
import { IosPreview } from '../widgets/IosPreview';
import { PanelChoice, PanelRow, PanelSection, PanelText } from './controls';

const IDLE_DURATIONS_MS = {
  Now: 0,
  'Closed 1 day': millisecondsInDay,
  'Closed 7 days': 7 * millisecondsInDay,
  'Closed 15 days': 15 * millisecondsInDay,
};

const HOME_SCREEN_SIZES = {
  ios: { systemSmall: { width: 158, height: 158 }, systemMedium: { width: 338, height: 158 } },
  android: {
    small: { width: 160, height: 184 },
    narrow: { width: 130, height: 184 },
    medium: { width: 344, height: 184 },
    landscape: { width: 269, height: 117 },
  },
};
const LOCK_SCREEN_SIZES = {
  accessoryCircular: { width: 66, height: 66 },
  accessoryRectangular: { width: 160, height: 66 },
  accessoryInline: { width: 234, height: 26 },
};

function WidgetFrame({ label, size, borderRadius = 0, children }) {
  const style = {
    ...size,
    borderRadius,
    display: 'grid',
    gridTemplate: '100% / 100%',
    overflow: 'hidden',
    cursor: 'pointer',
    color: 'white',
    fontFamily: 'Figtree_600SemiBold',
  };
  return (
    <div role="group" aria-label={label} style={style}>
      {children}
    </div>
  );
}

function HomeScreenPreviews({ name, props, platform, colorScheme, onOpenUrl }) {
  const palette = props.palettes[colorScheme];
  return Object.entries(HOME_SCREEN_SIZES[platform]).map(([widgetFamily, size]) => (
    <WidgetFrame key={widgetFamily} label={`${name} ${widgetFamily}`} size={size} borderRadius={22}>
      {platform === 'ios' ? (
        <IosPreview
          layout={HomeScreenWidget}
          props={props}
          environment={{ widgetFamily, colorScheme, widgetRenderingMode: 'fullColor' }}
          onOpenUrl={onOpenUrl}
        />
      ) : (
        <AndroidPreview
          element={<AndroidWidget content={props.content} palette={palette} {...size} />}
          onOpenUrl={onOpenUrl}
        />
      )}
    </WidgetFrame>
  ));
}

function LockScreenPreviews({ props, onOpenUrl }) {
  return Object.entries(LOCK_SCREEN_SIZES).map(([widgetFamily, size]) => (
    <WidgetFrame key={widgetFamily} label={`LockScreenWidget ${widgetFamily}`} size={size}>
      <IosPreview
        layout={LockScreenWidget}
        props={props}
        environment={{ widgetFamily }}
        onOpenUrl={onOpenUrl}
      />
    </WidgetFrame>
  ));
}

export function WidgetsSection({ devState, services: { clock, links, widgets } }) {
  const timelines = useSyncExternalStore(widgets.subscribe, widgets.getTimelines);
  const [platform] = useDevValue(devState, 'widgetPlatform', 'ios');
  const [colorScheme] = useDevValue(devState, 'widgetColorScheme', 'light');
  const [idleMs] = useDevValue(devState, 'widgetIdleMs', 0);
  if (!timelines) return null;

  const date = new Date(clock.getNow().getTime() + idleMs);
  return (
    <PanelSection title="Widgets">
      <PanelText>The widgets’ own output, laid out by the browser.</PanelText>
      <PanelRow>
        <PanelChoice
          devState={devState}
          name="widgetPlatform"
          options={{ iOS: 'ios', Android: 'android' }}
        />
        <PanelChoice
          devState={devState}
          name="widgetColorScheme"
          options={{ Light: 'light', Dark: 'dark' }}
        />
      </PanelRow>
      <PanelChoice devState={devState} name="widgetIdleMs" options={IDLE_DURATIONS_MS} />
      <View style={styles.wallpaper}>
        {Object.entries(timelines).map(([name, timeline]) => (
          <HomeScreenPreviews
            key={name}
            name={name}
            props={getPropsAt(timeline, date)}
            platform={platform}
            colorScheme={colorScheme}
            onOpenUrl={links.openUrl}
          />
        ))}
        {platform === 'ios' && (
          <LockScreenPreviews
            props={getPropsAt(timelines.BudgetWidget, date)}
            onOpenUrl={links.openUrl}
          />
        )}
      </View>
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    padding: 12,
    borderRadius: 28,
    backgroundColor: '#55657A',
  },
});
