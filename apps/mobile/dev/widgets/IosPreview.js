import Ionicons from '@expo/vector-icons/Ionicons';
import { useId } from 'react';

import { evaluateLayout } from './evaluateLayout';
import { getLinkAttributes } from './linkAttributes';
import { findModifierValue, getNodeStyle } from './swiftUiStyles';

const ICONS_BY_SYMBOL = {
  'barcode.viewfinder': 'barcode-outline',
  'flame.fill': 'flame',
  leaf: 'leaf-outline',
  plus: 'add',
};

const GAUGE_DIAMETER = 58;
const GAUGE_LINE_WIDTH = 6;

function SymbolIcon({ name, size = 13, color = 'white' }) {
  return (
    <Ionicons name={ICONS_BY_SYMBOL[name]} size={size} color={color} style={{ display: 'flex' }} />
  );
}

function CircleBorder({ content, style: { lineWidth, lineCap, dash } }) {
  const gradientId = useId();
  const [startColor, endColor] = content.colors ?? [content, content];
  return (
    <svg width="100%" height="100%" style={{ position: 'absolute', inset: 0 }}>
      <linearGradient id={gradientId} x2={1} y2={1}>
        <stop offset={0} stopColor={startColor} />
        <stop offset={1} stopColor={endColor} />
      </linearGradient>
      <circle
        cx="50%"
        cy="50%"
        fill="none"
        stroke={`url(#${gradientId})`}
        strokeWidth={lineWidth}
        strokeLinecap={lineCap}
        strokeDasharray={dash?.join(' ')}
        style={{ r: `calc(50% - ${lineWidth / 2}px)` }}
      />
    </svg>
  );
}

function CircularGauge({ value }) {
  const lineWidth = GAUGE_LINE_WIDTH;
  const circumference = Math.PI * (GAUGE_DIAMETER - lineWidth);
  const dash = [value * circumference, circumference];
  return (
    <div
      style={{ width: GAUGE_DIAMETER, height: GAUGE_DIAMETER, margin: 'auto', rotate: '-90deg' }}
    >
      <CircleBorder content="#FFFFFF40" style={{ lineWidth }} />
      <CircleBorder content="white" style={{ lineWidth, lineCap: 'round', dash }} />
    </div>
  );
}

function LinearGauge({ value }) {
  const barStyle = { height: GAUGE_LINE_WIDTH, borderRadius: GAUGE_LINE_WIDTH };
  return (
    <div style={{ ...barStyle, background: 'color-mix(in srgb, currentColor 25%, transparent)' }}>
      <div style={{ ...barStyle, width: `${value * 100}%`, background: 'currentColor' }} />
    </div>
  );
}

function NodeContent({ node, onOpenUrl }) {
  const { type, props, children } = node;
  switch (type) {
    case 'Text':
      return children.join('');
    case 'Image':
      return <SymbolIcon name={props.systemName} size={props.size} color={props.color} />;
    case 'Label':
      return (
        <>
          <SymbolIcon name={props.systemImage} />
          {props.title}
        </>
      );
    case 'Circle':
      return <CircleBorder {...findModifierValue(node, 'strokeBorder')} />;
    case 'Gauge':
      return findModifierValue(node, 'gaugeStyle') === 'circularCapacity' ? (
        <CircularGauge value={props.value} />
      ) : (
        <LinearGauge value={props.value} />
      );
    default:
      return children.map((child, index) => (
        <Node key={index} node={child} parent={node} onOpenUrl={onOpenUrl} />
      ));
  }
}

function Node({ node, parent, onOpenUrl }) {
  const url = node.props.destination ?? findModifierValue(node, 'widgetURL');
  return (
    <div style={getNodeStyle(node, parent)} {...getLinkAttributes(url, onOpenUrl)}>
      <NodeContent node={node} onOpenUrl={onOpenUrl} />
    </div>
  );
}

/** Draws the output of the widget function `layout`. A device uses SF Rounded and SF Symbols. */
export function IosPreview({ layout, props, environment, onOpenUrl }) {
  const root = evaluateLayout(layout, props, environment);
  const container = { type: 'ZStack', props: {}, children: [root] };
  return <Node node={root} parent={container} onOpenUrl={onOpenUrl} />;
}
