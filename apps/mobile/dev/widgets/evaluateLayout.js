// Stands in for the globals of the iOS widget extension, whose own runtime cannot load in a browser.

const VIEW_NAMES = [
  'AccessoryWidgetBackground',
  'Circle',
  'Gauge',
  'HStack',
  'Image',
  'Label',
  'Link',
  'RoundedRectangle',
  'Spacer',
  'Text',
  'VStack',
  'ZStack',
];

const MODIFIER_NAMES = [
  'accessibilityElement',
  'accessibilityHidden',
  'accessibilityLabel',
  'background',
  'containerBackground',
  'font',
  'foregroundStyle',
  'frame',
  'gaugeStyle',
  'lineLimit',
  'minimumScaleFactor',
  'padding',
  'rotationEffect',
  'strokeBorder',
  'tint',
  'widgetURL',
];

function createNode(type, { children, modifiers = [], ...props }) {
  return { type, props, modifiers, children: [children].flat(2).filter(Boolean) };
}

const GLOBALS = {
  ...Object.fromEntries(VIEW_NAMES.map(name => [name, name])),
  ...Object.fromEntries(MODIFIER_NAMES.map(name => [name, (...args) => ({ name, args })])),
  shapes: { capsule: () => ({ cornerRadius: 999 }), roundedRectangle: options => options },
  _jsx: createNode,
  _jsxs: createNode,
  _jsxDEV: createNode,
  _jsxFileName: '',
};

/** Runs a compiled 'widget' function, and returns its `{ type, props, modifiers, children }` tree. */
export function evaluateLayout(source, props, environment) {
  const createLayout = new Function(...Object.keys(GLOBALS), `return (${source});`);
  return createLayout(...Object.values(GLOBALS))(props, environment);
}
