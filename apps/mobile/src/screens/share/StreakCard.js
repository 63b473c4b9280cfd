import { LinearGradient } from 'expo-linear-gradient';
import { Text, View } from 'react-native';

import { Medal } from '../../components/medal/Medal';
import { useTheme } from '../../context/ThemeContext';
import { fonts } from '../../styles';
import { CardSteps } from './CardSteps';

// Every length below is for a card of DESIGN_WIDTH, and is multiplied by `scale`.
const DESIGN_WIDTH = 360;
const DESIGN_HEIGHT = 450;
const PADDING = 28;

/** The card is an image, so its text ignores the system font size. */
function CardText({ fontFamily, fontSize, color, children }) {
  return (
    <Text
      allowFontScaling={false}
      style={{ fontFamily, fontSize, lineHeight: 1.2 * fontSize, color }}
    >
      {children}
    </Text>
  );
}

/**
 * The shared image, in the colours of the enclosing theme. `content` is the result of
 * `getCardContent`, and `badgeDays` is null without a badge.
 */
export function StreakCard({ content, badgeDays, width }) {
  const { colors, isDark } = useTheme();
  const scale = width / DESIGN_WIDTH;
  const left = PADDING * scale;

  return (
    <LinearGradient
      colors={isDark ? colors.darkGradient : [colors.card, colors.inset]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={{ width, height: DESIGN_HEIGHT * scale }}
    >
      <View style={{ position: 'absolute', left, top: 52 * scale }}>
        <CardText fontFamily={fonts.extraBold} fontSize={19 * scale} color={colors.foreground}>
          Dwindle
        </CardText>
      </View>
      {badgeDays !== null && (
        <View style={{ position: 'absolute', right: 14 * scale, top: 12 * scale }}>
          <Medal days={badgeDays} size={104 * scale} />
        </View>
      )}
      <View style={{ position: 'absolute', left, top: 100 * scale }}>
        <CardText fontFamily={fonts.extraBold} fontSize={108 * scale} color={colors.foreground}>
          {content.count}
        </CardText>
      </View>
      <View style={{ position: 'absolute', left, top: 220 * scale, gap: 8 * scale }}>
        <CardText fontFamily={fonts.bold} fontSize={23 * scale} color={colors.foreground}>
          {content.label}
        </CardText>
        <CardText fontFamily={fonts.regular} fontSize={16 * scale} color={colors.muted}>
          {content.caption}
        </CardText>
      </View>
      <View style={{ position: 'absolute', left, bottom: 0 }}>
        <CardSteps steps={content.steps} width={width - 2 * left} />
      </View>
    </LinearGradient>
  );
}
