import { FlexWidget } from 'react-native-android-widget';

import {
  createGradient,
  createLinkProps,
  WidgetColumn,
  WidgetIcon,
  WidgetRow,
  WidgetSpacer,
  WidgetText,
} from './primitives';
import { Ring } from './Ring';

// In dp. Below a "full" size, the least important element is omitted.
const SMALL_TEXT_HEIGHT = 50;
const MEDIUM_FULL_HEIGHT = 124;
const MEDIUM_MAX_HEIGHT = 156;
const HEADER_FULL_WIDTH = 128;

const CELL_STYLE = { flex: 1, width: 0, alignItems: 'center', justifyContent: 'center' };

function StreakPill({ content, palette }) {
  return (
    <WidgetRow
      style={{
        width: 'wrap_content',
        flexGap: 3,
        paddingHorizontal: 7,
        paddingVertical: 3,
        borderRadius: 12,
        backgroundGradient: createGradient(palette.tones.card.background),
      }}
    >
      <WidgetIcon name="flame" size={11} color={palette.link} />
      <WidgetText text={content.streak} size={11} color={palette.foreground} isHeavy />
    </WidgetRow>
  );
}

function Header({ content, palette, width }) {
  if (width < HEADER_FULL_WIDTH) return <StreakPill content={content} palette={palette} />;
  return (
    <WidgetRow style={{ justifyContent: 'space-between' }}>
      <WidgetText text={content.title} size={12} color={palette.muted} />
      <StreakPill content={content} palette={palette} />
    </WidgetRow>
  );
}

function DayMarker({ label, tone }) {
  const backgroundGradient = createGradient(tone.background);
  return (
    <FlexWidget style={{ ...CELL_STYLE, height: 22, borderRadius: 11, backgroundGradient }}>
      <WidgetText text={label} size={11} maxWidth={19} color={tone.text} isHeavy />
    </FlexWidget>
  );
}

function Detail({ content, palette }) {
  if (!content.dayMarkers) {
    return <WidgetText text={content.detail} size={13} color={palette.muted} />;
  }
  return (
    <WidgetRow style={{ flexGap: 3 }}>
      {content.dayMarkers.map(({ label, tone }, index) => (
        <DayMarker key={index} label={label} tone={palette.tones[tone]} />
      ))}
    </WidgetRow>
  );
}

function Shortcut({ shortcut, tone }) {
  const backgroundGradient = createGradient(tone.background);
  return (
    <FlexWidget
      {...createLinkProps(shortcut.url, shortcut.label)}
      style={{ ...CELL_STYLE, height: 48, borderRadius: 12, backgroundGradient }}
    >
      <WidgetIcon name={shortcut.icon} size={18} color={tone.text} />
      <WidgetText text={shortcut.label} size={11} color={tone.text} isHeavy />
    </FlexWidget>
  );
}

function SmallRingLayout({ content, palette, width, height }) {
  return (
    <WidgetColumn style={{ alignItems: 'center', justifyContent: 'space-between' }}>
      <Header content={content} palette={palette} width={width} />
      <Ring
        ring={content.ring}
        palette={palette}
        size={Math.min(width, height - SMALL_TEXT_HEIGHT)}
      />
      <WidgetText
        text={content.headline}
        size={13}
        maxWidth={width}
        color={palette.foreground}
        isHeavy
      />
    </WidgetColumn>
  );
}

function MediumRingLayout({ content, palette, width, height }) {
  const gap = 12;
  const ringSize = Math.min(height, Math.round(width * 0.35));
  const columnWidth = width - ringSize - gap;
  return (
    <WidgetRow style={{ height: 'match_parent', flexGap: gap }}>
      <Ring ring={content.ring} palette={palette} size={ringSize} />
      <WidgetColumn style={{ width: columnWidth, height: Math.min(height, MEDIUM_MAX_HEIGHT) }}>
        <Header content={content} palette={palette} width={columnWidth} />
        <WidgetText
          text={content.headline}
          size={18}
          maxWidth={columnWidth}
          color={palette.foreground}
          isHeavy
        />
        <WidgetSpacer />
        {height >= MEDIUM_FULL_HEIGHT && <Detail content={content} palette={palette} />}
        <WidgetSpacer />
        <WidgetRow style={{ flexGap: 6 }}>
          {content.shortcuts.map(shortcut => (
            <Shortcut key={shortcut.url} shortcut={shortcut} tone={palette.tones[shortcut.tone]} />
          ))}
        </WidgetRow>
      </WidgetColumn>
    </WidgetRow>
  );
}

export function RingLayout({ isMedium, ...props }) {
  return isMedium ? <MediumRingLayout {...props} /> : <SmallRingLayout {...props} />;
}
