import { G, Line, Path } from 'react-native-svg';

/** Each badge adds to the ornaments of the one before. */
const ORNAMENTS_BY_DAYS = {
  7: { starAngles: [], leafCount: 0 },
  14: { starAngles: [0], leafCount: 0 },
  30: { starAngles: [-26, 0, 26], leafCount: 0 },
  60: { starAngles: [-26, 0, 26], leafCount: 2 },
  90: { starAngles: [-26, 0, 26], leafCount: 4 },
  180: { starAngles: [-48, -26, 0, 26, 48], leafCount: 5 },
  365: { starAngles: [], leafCount: 6, hasCrown: true },
};

const RIBBON_PATH = 'M-2 20 L-8 55 L-15 47 L-25 50 L-19 17 Z';
const STAR_PATH = 'M0-7 2.1-2.6 6.7-2.2 3.3 1.1 4.1 5.7 0 3.5-4.1 5.7-3.3 1.1-6.7-2.2-2.1-2.6Z';
// A pair of leaves below the centre, pointing clockwise.
const LEAF_PAIR_PATH = 'M0 45 Q-3 54 -14 53 Q-10 44 0 45 Z M0 45 Q-4 36 -13 37 Q-10 45 0 45 Z';
const CROWN_PATH = 'M-13-40 -16-53 -7-47 0-57 7-47 16-53 13-40Z';
const CROWN_RAY_ANGLES = [-36, -26, 26, 36];
const FIRST_LEAF_ANGLE = 42;
const LEAF_ANGLE_STEP = 15;

/** Draws `children` and their mirror image. */
function Mirrored({ children }) {
  return (
    <>
      {children}
      <G transform="scale(-1 1)">{children}</G>
    </>
  );
}

function RoundedPath({ color, ...pathProps }) {
  return <Path fill={color} stroke={color} strokeWidth={2} strokeLinejoin="round" {...pathProps} />;
}

function Crown({ color }) {
  return (
    <>
      <RoundedPath d={CROWN_PATH} color={color} />
      {CROWN_RAY_ANGLES.map(angle => (
        <Line
          key={angle}
          y1={-47}
          y2={-55}
          stroke={color}
          strokeWidth={2.5}
          strokeLinecap="round"
          transform={`rotate(${angle})`}
        />
      ))}
    </>
  );
}

/** The ribbon, laurels, stars and crown behind a medal's hexagon, in its coordinates. */
export function MedalOrnaments({ days, palette }) {
  const { starAngles, leafCount, hasCrown = false } = ORNAMENTS_BY_DAYS[days];

  return (
    <>
      <Mirrored>
        <RoundedPath d={RIBBON_PATH} color={palette.shade} />
        {Array.from({ length: leafCount }, (_, index) => (
          <Path
            key={index}
            d={LEAF_PAIR_PATH}
            fill={index % 2 === 0 ? palette.midtone : palette.highlight}
            transform={`rotate(${FIRST_LEAF_ANGLE + index * LEAF_ANGLE_STEP})`}
          />
        ))}
      </Mirrored>
      {starAngles.map(angle => (
        <RoundedPath
          key={angle}
          d={STAR_PATH}
          color={palette.midtone}
          transform={`rotate(${angle}) translate(0 -47) scale(${angle === 0 ? 1 : 0.7})`}
        />
      ))}
      {hasCrown && <Crown color={palette.midtone} />}
    </>
  );
}
