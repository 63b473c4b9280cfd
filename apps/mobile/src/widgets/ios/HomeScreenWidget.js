/* eslint react/jsx-no-undef: ["error", { allowGlobals: true }] */
/* global Circle, Gauge, HStack, Link, RoundedRectangle, Spacer, VStack, ZStack,
   accessibilityElement, accessibilityHidden, accessibilityLabel, background, containerBackground,
   font, foregroundStyle, frame, gaugeStyle, lineLimit, minimumScaleFactor, padding,
   rotationEffect, shapes, strokeBorder, tint, widgetURL */

/**
 * The 'widget' directive compiles this function to a string that the widget extension evaluates.
 * It can use only its arguments and the globals above, which is why its helpers are nested.
 */
export function HomeScreenWidget({ content, palettes }, environment) {
  'widget';

  const CLEAR = '#00000000';
  const TRANSLUCENT = '#FFFFFF33';
  const STEP_HEIGHTS = [56, 43, 32, 23, 15, 8];

  // WidgetKit renders its placeholder without props.
  if (!content) return <Spacer modifiers={[containerBackground(CLEAR, 'widget')]} />;

  const palette = environment.colorScheme === 'dark' ? palettes.dark : palettes.light;
  const { tones } = palette;
  const isMedium = environment.widgetFamily === 'systemMedium';
  // Tinted Home Screens draw every opaque view in one colour, which would hide text on a fill.
  const isFullColor = environment.widgetRenderingMode === 'fullColor';

  function createGradient(colors) {
    return { type: 'linearGradient', colors, startPoint: { x: 0, y: 0 }, endPoint: { x: 1, y: 1 } };
  }

  function createFill(tone) {
    return isFullColor ? createGradient(tone.background) : TRANSLUCENT;
  }

  function getTextColor(color) {
    return isFullColor ? color : 'white';
  }

  function renderText(text, size, weight, color) {
    return (
      <Text
        modifiers={[
          font({ size, weight, design: 'rounded' }),
          foregroundStyle(getTextColor(color)),
          lineLimit(1),
          minimumScaleFactor(0.5),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderSymbol(name, size, color) {
    return (
      <Image
        systemName={name}
        size={size}
        color={getTextColor(color)}
        modifiers={[accessibilityHidden(true)]}
      />
    );
  }

  function renderRing(size, lineWidth) {
    const { fraction, tone, value, caption } = content.ring;
    const circumference = Math.PI * (size - lineWidth);
    const track = strokeBorder({
      shape: 'circle',
      content: createFill(tones.card),
      style: { lineWidth },
    });
    // There is no trim modifier, so the arc is the first dash of a dashed circle.
    const arc = strokeBorder({
      shape: 'circle',
      content: createGradient(tones[tone].stroke),
      style: { lineWidth, lineCap: 'round', dash: [fraction * circumference, circumference] },
    });
    return (
      <ZStack
        modifiers={[
          frame({ width: size, height: size }),
          accessibilityElement('ignore'),
          accessibilityLabel(content.summary),
        ]}
      >
        <Circle modifiers={[foregroundStyle(CLEAR), track]} />
        {fraction > 0 && <Circle modifiers={[foregroundStyle(CLEAR), arc, rotationEffect(-90)]} />}
        <VStack spacing={-2} modifiers={[padding({ horizontal: lineWidth + 3 })]}>
          {renderText(value, isMedium ? 32 : 24, 'heavy', palette.foreground)}
          {renderText(caption, isMedium ? 13 : 11, 'semibold', palette.muted)}
        </VStack>
      </ZStack>
    );
  }

  function renderHeader() {
    return (
      <HStack spacing={0}>
        {renderText(content.title, 12, 'semibold', palette.muted)}
        <Spacer minLength={4} />
        <HStack
          spacing={3}
          modifiers={[
            padding({ horizontal: 7, vertical: 3 }),
            background(createFill(tones.card), shapes.capsule()),
          ]}
        >
          {renderSymbol('flame.fill', 11, palette.link)}
          {renderText(content.streak, 11, 'heavy', palette.foreground)}
        </HStack>
      </HStack>
    );
  }

  function renderDayMarker({ label, tone }, index) {
    return (
      <ZStack
        key={index}
        modifiers={[
          frame({ maxWidth: Infinity }),
          frame({ height: 22 }),
          background(createFill(tones[tone]), shapes.capsule()),
        ]}
      >
        {renderText(label, 11, 'heavy', tones[tone].text)}
      </ZStack>
    );
  }

  function renderShortcut({ label, url, tone, symbol }) {
    const shape = shapes.roundedRectangle({ cornerRadius: 12, roundedCornerStyle: 'continuous' });
    return (
      <Link key={url} destination={url}>
        <VStack
          spacing={1}
          modifiers={[
            frame({ maxWidth: Infinity }),
            frame({ height: 44 }),
            background(createFill(tones[tone]), shape),
          ]}
        >
          <ZStack modifiers={[frame({ height: 18 })]}>
            {renderSymbol(symbol, 16, tones[tone].text)}
          </ZStack>
          {renderText(label, 11, 'heavy', tones[tone].text)}
        </VStack>
      </Link>
    );
  }

  function renderSmallRingLayout() {
    return (
      <VStack spacing={0}>
        {renderHeader()}
        <Spacer minLength={0} />
        {renderRing(88, 8)}
        <Spacer minLength={0} />
        {renderText(content.headline, 13, 'heavy', palette.foreground)}
      </VStack>
    );
  }

  function renderMediumRingLayout() {
    return (
      <HStack spacing={14}>
        {renderRing(118, 11)}
        <VStack alignment="leading" spacing={0}>
          {renderHeader()}
          {renderText(content.headline, 18, 'heavy', palette.foreground)}
          <Spacer minLength={0} />
          {content.dayMarkers && (
            <HStack spacing={3}>{content.dayMarkers.map(renderDayMarker)}</HStack>
          )}
          {content.detail && renderText(content.detail, 13, 'semibold', palette.muted)}
          <Spacer minLength={0} />
          <HStack spacing={6}>{content.shortcuts.map(renderShortcut)}</HStack>
        </VStack>
      </HStack>
    );
  }

  function renderSteps(style) {
    return (
      <HStack alignment="bottom" spacing={3} modifiers={[accessibilityHidden(true)]}>
        {STEP_HEIGHTS.map(height => (
          <RoundedRectangle
            key={height}
            cornerRadius={4}
            modifiers={[foregroundStyle(style), frame({ width: 15, height })]}
          />
        ))}
      </HStack>
    );
  }

  function renderSavingsLayout() {
    const { progress } = content;
    const { text: color, bar, track } = palette.savings;
    return (
      <VStack alignment="leading" spacing={4} modifiers={[padding({ all: 4 })]}>
        <HStack spacing={0}>
          <VStack alignment="leading" spacing={0}>
            {renderText(content.title, 14, 'heavy', color)}
            {renderText(content.amount, isMedium ? 34 : 28, 'heavy', color)}
            {renderText(content.detail, 12, 'semibold', color)}
          </VStack>
          <Spacer minLength={0} />
          {isMedium && renderSteps(track)}
        </HStack>
        <Spacer minLength={0} />
        {progress && (
          <Gauge
            value={progress.fraction}
            modifiers={[gaugeStyle('linearCapacity'), tint(getTextColor(bar))]}
          />
        )}
        {progress && (
          <HStack spacing={0}>
            {renderText(progress.percent, 13, 'heavy', color)}
            <Spacer minLength={6} />
            {renderText(progress.remaining, 12, 'semibold', color)}
          </HStack>
        )}
      </VStack>
    );
  }

  function renderMessageLayout() {
    return (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' }), padding({ all: 4 })]}
      >
        {renderSteps(createFill(tones.action))}
        <Spacer minLength={0} />
        {renderText(content.headline, 18, 'heavy', palette.foreground)}
        {renderText(content.detail, 12, 'semibold', palette.muted)}
      </VStack>
    );
  }

  const renderLayout = {
    ring: isMedium ? renderMediumRingLayout : renderSmallRingLayout,
    savings: renderSavingsLayout,
    message: renderMessageLayout,
  }[content.layout];
  const backdrop = createGradient(
    content.layout === 'savings' ? palette.savings.backdrop : palette.backdrop
  );

  return (
    <ZStack
      modifiers={[
        padding({ all: 12 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        // iOS 16 ignores containerBackground.
        background(isFullColor ? backdrop : CLEAR),
        containerBackground(backdrop, 'widget'),
        widgetURL(content.url),
      ]}
    >
      {renderLayout()}
    </ZStack>
  );
}
