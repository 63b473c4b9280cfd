import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules, Platform } from 'react-native';

import { ANDROID_WIDGET_OPTIONS } from '../../config/widgets';
import { createEmptyRecords } from '../../src/storage';
import { createWidgets } from '../../src/services/widgets';
import { createExampleTimelines } from '../support/exampleRecords';
import { WIDGET_STATES } from './widgetStates';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

const SIZES = {
  minimum: { width: 110, height: 110 },
  small: { width: 160, height: 184 },
  landscape: { width: 269, height: 117 },
  medium: { width: 344, height: 184 },
};

// Only the native module is replaced, so the trees are those that the library would send to it.
const nativeModule = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
let widgets;
let runHeadlessTask;

function listNodes(node) {
  return [node, ...node.children.flatMap(listNodes)];
}

function listTexts(tree) {
  return listNodes(tree).flatMap(({ props }) => props.text ?? []);
}

function getDrawnTrees() {
  return nativeModule.drawWidgetById.mock.lastCall[0];
}

async function drawWidget(props, size) {
  nativeModule.getWidgetInfo.mockResolvedValue([{ widgetId: 1, ...size }]);
  await widgets.publishTimelines({ BudgetWidget: [{ timestamp: 0, props }] });
  return getDrawnTrees();
}

async function drawInBackground(localTime) {
  jest.setSystemTime(new Date(localTime));
  await runHeadlessTask({
    widgetAction: 'WIDGET_UPDATE',
    widgetName: 'BudgetWidget',
    ...SIZES.small,
  });
  return listTexts(getDrawnTrees().light);
}

beforeAll(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  NativeModules.AndroidWidget = nativeModule;
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, getTask) => {
    runHeadlessTask = getTask();
  });
  widgets = createWidgets();
});

beforeEach(async () => {
  nativeModule.drawWidgetById.mockReset();
  nativeModule.getWidgetInfo.mockReset().mockResolvedValue([]);
  await AsyncStorage.clear();
});

describe.each(Object.entries(SIZES))('the %s widget', (sizeName, size) => {
  test.each(WIDGET_STATES)('$title shows its texts in light and dark', async ({ props, texts }) => {
    const { light, dark } = await drawWidget(props, size);
    expect(listTexts(light)).toEqual(expect.arrayContaining(texts));
    expect(listTexts(dark)).toEqual(listTexts(light));
  });

  test('has a light and a dark backdrop', async () => {
    const { light, dark } = await drawWidget(WIDGET_STATES[0].props, size);
    expect([light, dark].map(tree => tree.props.backgroundGradient.from)).toEqual([
      '#FEE1CF',
      '#1E130C',
    ]);
  });
});

test('no text or icon follows the font scale', async () => {
  const { light } = await drawWidget(WIDGET_STATES[0].props, SIZES.medium);
  const scalingNodes = listNodes(light).filter(
    ({ props }) => (props.text || props.icon) && props.allowFontScaling !== false
  );
  expect(scalingNodes).toEqual([]);
});

test('the medium widget links to Today, Log Drink, the Scanner and the Craving Reset', async () => {
  const { light } = await drawWidget(WIDGET_STATES[0].props, SIZES.medium);
  const uris = listNodes(light).flatMap(({ props }) => props.clickActionData?.uri ?? []);
  expect(uris).toEqual(['dwindle://today', 'dwindle://log', 'dwindle://scan', 'dwindle://craving']);
});

test('a widget has a spoken summary, since Android draws it as one image', async () => {
  const { light } = await drawWidget(WIDGET_STATES[0].props, SIZES.small);
  expect(light.props.accessibilityLabel).toBe(
    'Week 1: 9 of 11 cans. 2 left this week. Streak: 12 days.'
  );
});

test('publishing updates each configured widget', async () => {
  await widgets.publishTimelines(createExampleTimelines());
  expect(nativeModule.getWidgetInfo.mock.calls.flat()).toEqual(
    ANDROID_WIDGET_OPTIONS.widgets.map(widget => widget.name)
  );
});

test('the background update moves to the new week with the app closed', async () => {
  await widgets.publishTimelines(createExampleTimelines());
  expect(await drawInBackground('2027-01-20T00:10')).toContain('of 9 cans');
});

test('a widget placed before the first launch shows the set-up message', async () => {
  expect(await drawInBackground('2027-01-18T12:00')).toContain('Tap to make your plan');
});

test('deleting all data also replaces the stored timelines', async () => {
  await widgets.publishTimelines(createExampleTimelines());
  await widgets.publishTimelines(createExampleTimelines({ records: createEmptyRecords() }));
  expect(await drawInBackground('2027-01-18T12:00')).toContain('Tap to make your plan');
});
