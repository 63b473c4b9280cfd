const { getAssetPath } = require('./assets');
const { APP_ID } = require('./identifiers');

const HOME_SCREEN_FAMILIES = ['systemSmall', 'systemMedium'];
const LOCK_SCREEN_FAMILIES = ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'];

// The shortest update period that Android allows.
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

// The system stores `name` for each placed widget, so renaming one removes it from Home Screens.
const HOME_SCREEN_WIDGETS = [
  { name: 'BudgetWidget', label: 'This week', description: 'Your weekly budget and your streak.' },
  {
    name: 'SavingsWidget',
    label: 'Savings',
    description: 'How close you are to your goal. Comes with Dwindle Plus.',
  },
  {
    name: 'CaffeineWidget',
    label: 'Caffeine',
    description: 'Today’s caffeine against your limit. Comes with Dwindle Plus.',
  },
];
const LOCK_SCREEN_WIDGET = { ...HOME_SCREEN_WIDGETS[0], name: 'LockScreenWidget' };

function createIosWidget({ name, label, description }, supportedFamilies) {
  return {
    name,
    displayName: label,
    description,
    ios: { supportedFamilies, contentMarginsDisabled: true },
  };
}

function createAndroidWidget({ name, label, description }) {
  return {
    name,
    label,
    description,
    previewImage: getAssetPath(`widget-previews/${name}`),
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: 2,
    targetCellHeight: 2,
    resizeMode: 'horizontal',
    updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
  };
}

const IOS_WIDGET_OPTIONS = {
  bundleIdentifier: `${APP_ID}.widgets`,
  groupIdentifier: `group.${APP_ID}`,
  widgets: [
    ...HOME_SCREEN_WIDGETS.map(widget => createIosWidget(widget, HOME_SCREEN_FAMILIES)),
    createIosWidget(LOCK_SCREEN_WIDGET, LOCK_SCREEN_FAMILIES),
  ],
};

const ANDROID_WIDGET_OPTIONS = {
  fonts: [
    require.resolve('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf'),
    require.resolve('@expo-google-fonts/figtree/800ExtraBold/Figtree_800ExtraBold.ttf'),
    require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
  ],
  widgets: HOME_SCREEN_WIDGETS.map(createAndroidWidget),
};

module.exports = { ANDROID_WIDGET_OPTIONS, IOS_WIDGET_OPTIONS };
