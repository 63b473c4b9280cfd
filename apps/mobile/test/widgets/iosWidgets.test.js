import { createWidget } from 'expo-widgets';

import { IOS_WIDGET_OPTIONS } from '../../config/widgets';
import { createIosWidgets } from '../../src/services/iosWidgets';
import { HomeScreenWidget } from '../../src/widgets/ios/HomeScreenWidget';
import { LockScreenWidget } from '../../src/widgets/ios/LockScreenWidget';
import { createExampleTimelines } from '../support/exampleRecords';
import { loadWidgetRuntime, renderIosWidget } from './iosRuntime';
import { WIDGET_STATES } from './widgetStates';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));

// The extension draws nothing for a view type that its DynamicView.swift does not list.
const SUPPORTED_VIEW_TYPES = [
  'AccessoryWidgetBackgroundView',
  'CircleView',
  'GaugeView',
  'HStackView',
  'ImageView',
  'LabelView',
  'LinkView',
  'RoundedRectangleView',
  'SpacerView',
  'TextView',
  'VStackView',
  'ZStackView',
];
const LOCK_SCREEN_FAMILIES = ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'];
const BUNDLE_TIMEOUT_MS = 300_000;

function getStateProps(title) {
  return WIDGET_STATES.find(state => state.title === title).props;
}

function listNodes(node) {
  const children = [node.props.children].flat(Infinity).filter(Boolean);
  return [node, ...children.flatMap(listNodes)];
}

function listTexts(tree) {
  return listNodes(tree).flatMap(({ props }) => props.text ?? props.title ?? []);
}

function listModifiers(tree, type) {
  const modifiers = listNodes(tree).flatMap(({ props }) => props.modifiers ?? []);
  return modifiers.filter(modifier => modifier.$type === type);
}

function listUnsupportedNodes(tree) {
  return listNodes(tree).filter(node => !SUPPORTED_VIEW_TYPES.includes(node.type));
}

function renderHomeScreen(props, environment) {
  const defaults = {
    widgetFamily: 'systemMedium',
    colorScheme: 'light',
    widgetRenderingMode: 'fullColor',
  };
  return renderIosWidget(HomeScreenWidget, props, { ...defaults, ...environment });
}

function renderLockScreen(props, widgetFamily) {
  return renderIosWidget(LockScreenWidget, props, { widgetFamily, widgetRenderingMode: 'vibrant' });
}

beforeAll(loadWidgetRuntime, BUNDLE_TIMEOUT_MS);

describe.each(['systemSmall', 'systemMedium'])('the %s widget', widgetFamily => {
  test.each(WIDGET_STATES)('$title shows its texts', ({ props, texts }) => {
    expect(listTexts(renderHomeScreen(props, { widgetFamily }))).toEqual(
      expect.arrayContaining(texts)
    );
  });

  test.each(WIDGET_STATES)('$title uses only views that the extension draws', ({ props }) => {
    expect(
      listUnsupportedNodes(renderHomeScreen(props, { widgetFamily, colorScheme: 'dark' }))
    ).toEqual([]);
  });

  test.each([
    ['light', ['#FEE1CF', '#FFEDD5']],
    ['dark', ['#1E130C', '#2B1A0F']],
  ])('has the %s backdrop', (colorScheme, colors) => {
    const tree = renderHomeScreen(getStateProps('on budget'), { widgetFamily, colorScheme });
    expect(listModifiers(tree, 'containerBackground')).toMatchObject([{ style: { colors } }]);
  });

  test('renders a blank placeholder without props', () => {
    expect(listTexts(renderHomeScreen({}, { widgetFamily }))).toEqual([]);
  });

  test('opens Today', () => {
    const tree = renderHomeScreen(getStateProps('on budget'), { widgetFamily });
    expect(listModifiers(tree, 'widgetURL')).toMatchObject([{ url: 'dwindle://today' }]);
  });

  test('draws the used part of the quota as an arc', () => {
    const tree = renderHomeScreen(getStateProps('on budget'), { widgetFamily });
    const [arcLength, circumference] = listModifiers(tree, 'strokeBorder')[1].style.dash;
    expect(arcLength / circumference).toBeCloseTo(9 / 11);
  });
});

test('the medium widget links to Log Drink, the Scanner and the Craving Reset', () => {
  const nodes = listNodes(renderHomeScreen(getStateProps('on budget')));
  expect(nodes.flatMap(({ props }) => props.destination ?? [])).toEqual([
    'dwindle://log',
    'dwindle://scan',
    'dwindle://craving',
  ]);
});

test('a tinted widget has no opaque fill behind its text', () => {
  const tree = renderHomeScreen(getStateProps('on budget'), { widgetRenderingMode: 'accented' });
  const fills = listModifiers(tree, 'background').map(({ style }) => style.color);
  expect(new Set(fills)).toEqual(new Set(['#00000000', '#FFFFFF33']));
});

describe('the Lock Screen widget', () => {
  test.each([
    ['accessoryCircular', 'on budget', ['9', 'of 11']],
    ['accessoryCircular', 'at a quota of 0', ['102', 'free']],
    ['accessoryCircular', 'before set-up', []],
    ['accessoryRectangular', 'on budget', ['9 of 11 cans', '12 days']],
    ['accessoryRectangular', 'over budget', ['12 of 11 cans', '4 days']],
    ['accessoryRectangular', 'before set-up', ['Dwindle', 'Tap to make your plan']],
    ['accessoryInline', 'on budget', ['12 days · 9 of 11 cans']],
    ['accessoryInline', 'past its last day', ['Tap to catch up']],
  ])('as %s %s shows its texts', (widgetFamily, title, texts) => {
    expect(listTexts(renderLockScreen(getStateProps(title), widgetFamily))).toEqual(texts);
  });

  test.each(LOCK_SCREEN_FAMILIES)(
    'as %s uses only views that the extension draws',
    widgetFamily => {
      const trees = [getStateProps('on budget'), getStateProps('before set-up'), {}].map(props =>
        renderLockScreen(props, widgetFamily)
      );
      expect(trees.flatMap(listUnsupportedNodes)).toEqual([]);
    }
  );
});

test('the adapter gives each configured widget a timeline that starts today', async () => {
  const firstDatesByName = {};
  createWidget.mockImplementation(name => ({
    updateTimeline([firstEntry]) {
      firstDatesByName[name] = firstEntry.date;
    },
  }));

  await createIosWidgets().publishTimelines(createExampleTimelines());

  const expected = IOS_WIDGET_OPTIONS.widgets.map(({ name }) => [
    name,
    new Date('2027-01-18T00:00'),
  ]);
  expect(firstDatesByName).toEqual(Object.fromEntries(expected));
});
