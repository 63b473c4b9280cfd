import Ionicons from '@expo/vector-icons/Ionicons';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

const STEP_HEIGHTS = [56, 43, 32, 23, 15, 8];

// In ems. A widget is rendered without a measuring pass, so text width is estimated.
const AVERAGE_GLYPH_WIDTH = 0.58;

export function createGradient([from, to]) {
  return { from, to, orientation: 'TL_BR' };
}

export function createLinkProps(uri, accessibilityLabel) {
  return { clickAction: 'OPEN_URI', clickActionData: { uri }, accessibilityLabel };
}

/** One line that shrinks to `maxWidth`. It ignores the font scale: a widget cannot grow or scroll. */
export function WidgetText({ text, size, maxWidth = Infinity, color, isHeavy = false }) {
  const fontSize = Math.min(size, maxWidth / (text.length * AVERAGE_GLYPH_WIDTH));
  const fontFamily = isHeavy ? 'Figtree_800ExtraBold' : 'Figtree_600SemiBold';
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily, fontSize, color }}
    />
  );
}

/** Drawn as text, because the library's IconWidget always follows the font scale. */
export function WidgetIcon({ name, size, color }) {
  const glyph = String.fromCodePoint(Ionicons.glyphMap[name]);
  return (
    <TextWidget
      text={glyph}
      allowFontScaling={false}
      style={{ fontFamily: 'Ionicons', fontSize: size, color }}
    />
  );
}

export function WidgetRow({ style, children }) {
  return (
    <FlexWidget
      style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center', ...style }}
    >
      {children}
    </FlexWidget>
  );
}

export function WidgetColumn({ style, children }) {
  return (
    <FlexWidget style={{ width: 'match_parent', height: 'match_parent', ...style }}>
      {children}
    </FlexWidget>
  );
}

export function WidgetSpacer() {
  return <FlexWidget style={{ flex: 1 }} />;
}

export function FallingSteps({ colors }) {
  const backgroundGradient = createGradient(colors);
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'flex-end', flexGap: 3 }}>
      {STEP_HEIGHTS.map(height => (
        <FlexWidget
          key={height}
          style={{ width: 13, height, borderRadius: 4, backgroundGradient }}
        />
      ))}
    </FlexWidget>
  );
}
