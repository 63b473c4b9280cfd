/* eslint react/jsx-no-undef: ["error", { allowGlobals: true }] */
/* global AccessoryWidgetBackground, Gauge, Label, Spacer, VStack, ZStack,
   accessibilityElement, accessibilityLabel, containerBackground, font, frame, gaugeStyle,
   lineLimit, minimumScaleFactor, padding, widgetURL */

/** Runs in the widget extension, like HomeScreenWidget. The system supplies the colours. */
export function LockScreenWidget({ content }, environment) {
  'widget';

  const clearBackground = containerBackground('#00000000', 'widget');

  // WidgetKit renders its placeholder without props.
  if (!content) return <Spacer modifiers={[clearBackground]} />;

  const { ring } = content;
  const rootModifiers = [
    lineLimit(1),
    minimumScaleFactor(0.6),
    accessibilityElement('ignore'),
    accessibilityLabel(content.summary),
    clearBackground,
    widgetURL(content.url),
  ];

  function createFont(size, weight) {
    return font({ size, weight, design: 'rounded' });
  }

  function renderInline() {
    return (
      <Label
        title={ring ? `${content.streak} · ${ring.value} ${ring.caption}` : content.detail}
        systemImage={ring ? 'flame.fill' : 'leaf'}
        modifiers={rootModifiers}
      />
    );
  }

  function renderCircular() {
    if (!ring) {
      return (
        <ZStack modifiers={rootModifiers}>
          <AccessoryWidgetBackground />
          <Image systemName="leaf" size={24} />
        </ZStack>
      );
    }
    // The extension does not render a Gauge's own labels, so the text is stacked on top.
    return (
      <ZStack modifiers={rootModifiers}>
        <Gauge value={ring.fraction} modifiers={[gaugeStyle('circularCapacity')]} />
        <VStack spacing={-2} modifiers={[padding({ horizontal: 12 })]}>
          <Text modifiers={[createFont(17, 'heavy')]}>{ring.value}</Text>
          <Text modifiers={[createFont(11, 'semibold')]}>{ring.shortCaption}</Text>
        </VStack>
      </ZStack>
    );
  }

  function renderRectangular() {
    return (
      <ZStack modifiers={rootModifiers}>
        <VStack
          alignment="leading"
          spacing={3}
          modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
        >
          <Text modifiers={[createFont(17, 'heavy')]}>
            {ring ? `${ring.value} ${ring.caption}` : content.headline}
          </Text>
          {ring && <Gauge value={ring.fraction} modifiers={[gaugeStyle('linearCapacity')]} />}
          <Label
            title={ring ? content.streak : content.detail}
            systemImage={ring ? 'flame.fill' : 'leaf'}
            modifiers={[createFont(13, 'semibold')]}
          />
        </VStack>
      </ZStack>
    );
  }

  const renderFamily = {
    accessoryCircular: renderCircular,
    accessoryInline: renderInline,
    accessoryRectangular: renderRectangular,
  }[environment.widgetFamily];
  return renderFamily();
}
