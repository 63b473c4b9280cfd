import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { DEFAULT_THEME_ID, THEMES } from '../styles';
import { AndroidWidget } from '../widgets/android/AndroidWidget';
import { SET_UP_CONTENT } from '../widgets/content';
import { createWidgetPalettes } from '../widgets/palette';
import { getPropsAt } from '../widgets/timelines';

const TIMELINES_KEY = 'dwindle:widgets';

const UNPUBLISHED_PROPS = {
  content: SET_UP_CONTENT,
  palettes: createWidgetPalettes(THEMES[DEFAULT_THEME_ID]),
};

function renderAppearances({ content, palettes }, { width, height }) {
  const props = { content, width, height };
  return {
    light: <AndroidWidget {...props} palette={palettes.light} />,
    dark: <AndroidWidget {...props} palette={palettes.dark} />,
  };
}

/** Android has no timelines: a periodic headless task draws the stored entry that is in force. */
export function createAndroidWidgets() {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const timelines = JSON.parse(await AsyncStorage.getItem(TIMELINES_KEY));
    const timeline = timelines?.[widgetInfo.widgetName];
    const props = timeline ? getPropsAt(timeline, new Date()) : UNPUBLISHED_PROPS;
    renderWidget(renderAppearances(props, widgetInfo));
  });

  function updateWidget([widgetName, timeline]) {
    const props = getPropsAt(timeline, new Date());
    return requestWidgetUpdate({
      widgetName,
      renderWidget: info => renderAppearances(props, info),
    });
  }

  async function publishTimelines(timelines) {
    await Promise.all([
      AsyncStorage.setItem(TIMELINES_KEY, JSON.stringify(timelines)),
      ...Object.entries(timelines).map(updateWidget),
    ]);
  }

  return { publishTimelines };
}
