import { OverlapWidget, SvgWidget } from 'react-native-android-widget';

import { WidgetColumn, WidgetText } from './primitives';

// A circle of radius 45, as a path so that it starts at 12 o'clock in every SVG renderer.
const CIRCLE_ATTRIBUTES =
  'd="M50 5 A45 45 0 0 1 50 95 A45 45 0 0 1 50 5" fill="none" stroke-width="9.5"';
const CIRCUMFERENCE = Math.ceil(2 * Math.PI * 45);

function createRingSvg(fraction, [startColor, endColor], trackColor) {
  const arc = `<path ${CIRCLE_ATTRIBUTES} stroke="url(#arc)" stroke-linecap="round"
    stroke-dasharray="${Math.ceil(fraction * CIRCUMFERENCE)} ${CIRCUMFERENCE}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <defs>
      <linearGradient id="arc" x1="0" y1="1" x2="1" y2="0">
        <stop offset="0" stop-color="${startColor}"/>
        <stop offset="1" stop-color="${endColor}"/>
      </linearGradient>
    </defs>
    <path ${CIRCLE_ATTRIBUTES} stroke="${trackColor}"/>
    ${fraction > 0 ? arc : ''}
  </svg>`;
}

export function Ring({ ring, palette, size }) {
  const { tones } = palette;
  const svg = createRingSvg(ring.fraction, tones[ring.tone].stroke, tones.card.background[0]);
  return (
    <OverlapWidget style={{ width: size, height: size }}>
      <SvgWidget svg={svg} style={{ width: size, height: size }} />
      <WidgetColumn style={{ alignItems: 'center', justifyContent: 'center' }}>
        <WidgetText
          text={ring.value}
          size={size * 0.25}
          maxWidth={size * 0.7}
          color={palette.foreground}
          isHeavy
        />
        <WidgetText
          text={ring.caption}
          size={size * 0.115}
          maxWidth={size * 0.75}
          color={palette.muted}
        />
      </WidgetColumn>
    </OverlapWidget>
  );
}
