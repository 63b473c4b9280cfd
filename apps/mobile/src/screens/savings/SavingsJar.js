import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

const WIDTH = 84;
const HEIGHT = 110;
const COIN_FILL = '#FFDD85';
const COIN_STROKE = '#B8741A';
const GLASS_COLOR = '#FFFFFF';
const GLASS_PATH =
  'M22 12h40v4c11 1 19 9 19 20v53a20 20 0 01-20 20H23A20 20 0 013 89V36c0-11 8-19 19-20z';

// The x coordinates of the coins in each row, bottom row first.
const COIN_ROWS = [
  [42, 22, 62],
  [31, 52],
  [41, 20, 63],
  [53, 30],
  [43, 64, 21],
  [32, 52],
];
const COINS = COIN_ROWS.flatMap((row, rowIndex) => row.map(cx => ({ cx, cy: 94 - rowIndex * 12 })));

/** A jar of coins filled to `fraction`. `isOnGradient` selects colours for the action gradient. */
export function SavingsJar({ fraction, isOnGradient = false }) {
  const { colors } = useTheme();
  const coins = COINS.slice(0, Math.ceil(fraction * COINS.length));

  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Path
        d={GLASS_PATH}
        fill={GLASS_COLOR}
        fillOpacity={0.45}
        stroke={isOnGradient ? GLASS_COLOR : colors.action[1]}
        strokeOpacity={0.6}
        strokeWidth={1.5}
      />
      {coins.map((center, index) => (
        <G key={index} fill={COIN_FILL} stroke={COIN_STROKE}>
          <Circle {...center} r={10} strokeWidth={1.8} />
          <Circle {...center} r={5.5} strokeOpacity={0.35} strokeWidth={1.2} />
        </G>
      ))}
      <Path
        d="M10 52V37c0-6 3-10 8-12"
        fill="none"
        stroke={GLASS_COLOR}
        strokeOpacity={0.75}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Rect
        x={16}
        width={52}
        height={13}
        rx={5}
        fill={isOnGradient ? colors.onAction : colors.foreground}
      />
    </Svg>
  );
}
