import { FlexWidget } from 'react-native-android-widget';

import {
  createGradient,
  createLinkProps,
  FallingSteps,
  WidgetColumn,
  WidgetSpacer,
  WidgetText,
} from './primitives';
import { RingLayout } from './RingLayout';
import { SavingsLayout } from './SavingsLayout';

const MEDIUM_MIN_WIDTH = 260;
const COMPACT_MAX_HEIGHT = 150;

function MessageLayout({ content, palette, width }) {
  return (
    <WidgetColumn>
      <FallingSteps colors={palette.tones.action.background} />
      <WidgetSpacer />
      <WidgetText
        text={content.headline}
        size={18}
        maxWidth={width}
        color={palette.foreground}
        isHeavy
      />
      <WidgetText text={content.detail} size={12} maxWidth={width} color={palette.muted} />
    </WidgetColumn>
  );
}

const LAYOUTS = { ring: RingLayout, savings: SavingsLayout, message: MessageLayout };

/** `width` and `height` are in dp, as the launcher reports them. Widget components cannot use hooks. */
export function AndroidWidget({ content, palette, width, height }) {
  const Layout = LAYOUTS[content.layout];
  const padding = height > COMPACT_MAX_HEIGHT ? 14 : 10;
  const backdrop = content.layout === 'savings' ? palette.savings.backdrop : palette.backdrop;
  return (
    <FlexWidget
      {...createLinkProps(content.url, content.summary)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding,
        borderRadius: 22,
        backgroundGradient: createGradient(backdrop),
      }}
    >
      <Layout
        content={content}
        palette={palette}
        width={width - 2 * padding}
        height={height - 2 * padding}
        isMedium={width >= MEDIUM_MIN_WIDTH}
      />
    </FlexWidget>
  );
}
