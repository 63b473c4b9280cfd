import { FlexWidget } from 'react-native-android-widget';

import { FallingSteps, WidgetColumn, WidgetRow, WidgetSpacer, WidgetText } from './primitives';

const BAR_STYLE = { height: 10, borderRadius: 5 };

function GoalProgress({ progress, colors, width }) {
  const filledWidth = Math.round(width * progress.fraction);
  return (
    <FlexWidget style={{ width, flexGap: 4 }}>
      <FlexWidget
        style={{ ...BAR_STYLE, width, backgroundColor: colors.track, overflow: 'hidden' }}
      >
        <FlexWidget style={{ ...BAR_STYLE, width: filledWidth, backgroundColor: colors.bar }} />
      </FlexWidget>
      <WidgetRow style={{ justifyContent: 'space-between' }}>
        <WidgetText text={progress.percent} size={13} color={colors.text} isHeavy />
        <WidgetText
          text={progress.remaining}
          size={12}
          maxWidth={width * 0.7}
          color={colors.text}
        />
      </WidgetRow>
    </FlexWidget>
  );
}

export function SavingsLayout({ content, palette, width, height, isMedium }) {
  const { text: color, track } = palette.savings;
  const textWidth = isMedium ? width * 0.6 : width;
  return (
    <WidgetColumn>
      <WidgetRow>
        <FlexWidget style={{ width: textWidth }}>
          <WidgetText text={content.title} size={14} color={color} isHeavy />
          <WidgetText
            text={content.amount}
            size={Math.min(isMedium ? 34 : 28, height / 4)}
            maxWidth={textWidth}
            color={color}
            isHeavy
          />
          <WidgetText text={content.detail} size={12} maxWidth={textWidth} color={color} />
        </FlexWidget>
        <WidgetSpacer />
        {isMedium && <FallingSteps colors={[track, track]} />}
      </WidgetRow>
      <WidgetSpacer />
      {content.progress && (
        <GoalProgress progress={content.progress} colors={palette.savings} width={width} />
      )}
    </WidgetColumn>
  );
}
