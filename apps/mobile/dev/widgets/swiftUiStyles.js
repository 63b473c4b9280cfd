// Approximates SwiftUI's layout in CSS, for the views and modifiers that the widgets use.

const FONT_FAMILIES = { semibold: 'Figtree_600SemiBold', heavy: 'Figtree_800ExtraBold' };
const ALIGNMENTS = { leading: 'flex-start', bottom: 'flex-end' };
const SHAPE_TYPES = ['AccessoryWidgetBackground', 'Circle', 'RoundedRectangle'];
const STACK_DIMENSIONS = { HStack: 'width', VStack: 'height' };
const MAXIMUM_NAMES = { width: 'maxWidth', height: 'maxHeight' };

export function findModifierValue(node, name) {
  return node.modifiers.find(modifier => modifier.name === name)?.args[0];
}

function formatFill(fill) {
  return fill.colors ? `linear-gradient(to bottom right, ${fill.colors.join(', ')})` : fill;
}

const MODIFIER_STYLES = {
  background: (fill, shape) => ({
    background: formatFill(fill),
    borderRadius: shape?.cornerRadius,
  }),
  font: ({ size, weight }) => ({ fontSize: size, fontFamily: FONT_FAMILIES[weight] }),
  foregroundStyle: fill => (fill.colors ? { background: formatFill(fill) } : { color: fill }),
  frame: ({ maxWidth, maxHeight, alignment, ...size }) => size,
  padding: ({ all = 0, horizontal = all, vertical = all }) => ({
    padding: `${vertical}px ${horizontal}px`,
  }),
  rotationEffect: degrees => ({ rotate: `${degrees}deg` }),
  tint: color => ({ color }),
};

/** True if `node` takes all the space offered in `dimension`, 'width' or 'height'. */
function isFlexible(node, dimension, parent) {
  const frames = node.modifiers.filter(({ name }) => name === 'frame').map(({ args }) => args[0]);
  if (frames.some(frame => frame[dimension])) return false;
  if (frames.some(frame => frame[MAXIMUM_NAMES[dimension]])) return true;
  if (node.type === 'Spacer') return STACK_DIMENSIONS[parent.type] === dimension;
  if (node.type === 'Gauge') return dimension === 'width';
  return (
    SHAPE_TYPES.includes(node.type) ||
    node.children.some(child => child.type && isFlexible(child, dimension, node))
  );
}

function getViewStyle({ type, props }) {
  const alignItems = ALIGNMENTS[props.alignment] ?? 'center';
  return {
    AccessoryWidgetBackground: { background: '#FFFFFF33', borderRadius: '50%' },
    HStack: { display: 'flex', alignItems },
    Label: { display: 'flex', alignItems, gap: 4 },
    Link: { display: 'grid' },
    RoundedRectangle: { background: 'currentColor', borderRadius: props.cornerRadius },
    Text: { whiteSpace: 'nowrap', overflow: 'hidden', textOverflow: 'ellipsis', maxWidth: '100%' },
    VStack: { display: 'flex', flexDirection: 'column', alignItems, justifyContent: 'center' },
    ZStack: { display: 'grid', gridTemplateColumns: 'minmax(0, 1fr)' },
  }[type];
}

function getPlacementStyle(node, parent) {
  const fillsWidth = isFlexible(node, 'width', parent);
  const fillsHeight = isFlexible(node, 'height', parent);
  const spacing = parent.children[0] === node ? 0 : parent.props.spacing;
  if (parent.type === 'HStack') {
    return {
      flex: fillsWidth ? 1 : '0 1 auto',
      alignSelf: fillsHeight ? 'stretch' : 'auto',
      marginLeft: spacing,
    };
  }
  if (parent.type === 'VStack') {
    return {
      flex: fillsHeight ? 1 : 'none',
      alignSelf: fillsWidth ? 'stretch' : 'auto',
      marginTop: spacing,
    };
  }
  return {
    gridArea: '1 / 1',
    justifySelf: fillsWidth ? 'stretch' : 'center',
    alignSelf: fillsHeight ? 'stretch' : 'center',
  };
}

export function getNodeStyle(node, parent) {
  return Object.assign(
    { position: 'relative', boxSizing: 'border-box', minWidth: 0, lineHeight: 1.2 },
    getViewStyle(node),
    getPlacementStyle(node, parent),
    ...node.modifiers.map(({ name, args }) => MODIFIER_STYLES[name]?.(...args))
  );
}
