function createSolid(color) {
  return [color, color];
}

function createStatusTone({ text, tint, fill }) {
  return { text, background: createSolid(tint), stroke: createSolid(fill) };
}

function createPalette(colors, savings) {
  return {
    backdrop: colors.backdrop,
    foreground: colors.foreground,
    muted: colors.muted,
    link: colors.link,
    savings,
    tones: {
      action: {
        text: colors.onAction,
        background: colors.action,
        stroke: [colors.action[0], colors.accent],
      },
      card: { text: colors.foreground, background: createSolid(colors.card) },
      foreground: { text: colors.onForeground, background: createSolid(colors.foreground) },
      green: createStatusTone(colors.green),
      amber: createStatusTone(colors.amber),
      red: createStatusTone(colors.red),
    },
  };
}

/** Reduces a theme to the colours that widgets use. Each fill is a two-colour gradient. */
export function createWidgetPalettes({ light, dark }) {
  return {
    light: createPalette(light, {
      backdrop: light.action,
      text: light.onAction,
      bar: light.onAction,
      track: '#FFFFFF80',
    }),
    dark: createPalette(dark, {
      backdrop: dark.darkGradient,
      text: dark.foreground,
      bar: dark.action[0],
      track: '#FFFFFF33',
    }),
  };
}
