import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Button, EmptyState, ListCard, ListRow } from '../../components/common';
import { useTheme } from '../../context/ThemeContext';
import { usePlusGate } from '../../hooks/usePlusGate';

const CELL_STRIDE = 24;
const CELL_SIZE = 20;
const CELL_OPACITIES = [
  [0.1, 0.1, 0.3, 0.1, 0.3, 0.6, 0.3, 0.1, 0.1],
  [0.1, 0.3, 0.1, 0.3, 0.6, 1, 0.6, 0.1, 0.3],
  [0.1, 0.6, 0.3, 0.1, 1, 1, 0.3, 0.3, 0.1],
  [0.1, 0.1, 0.1, 0.1, 0.3, 0.6, 0.1, 0.1, 0.1],
];

function HeatMapIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={CELL_OPACITIES[0].length * CELL_STRIDE}
        height={CELL_OPACITIES.length * CELL_STRIDE}
      >
        {CELL_OPACITIES.flatMap((row, rowIndex) =>
          row.map((opacity, columnIndex) => (
            <Rect
              key={`${rowIndex}:${columnIndex}`}
              x={columnIndex * CELL_STRIDE}
              y={rowIndex * CELL_STRIDE}
              width={CELL_SIZE}
              height={CELL_SIZE}
              rx={6}
              fill={colors.accent}
              fillOpacity={opacity}
            />
          ))
        )}
      </Svg>
    </View>
  );
}

/** Explains Trigger Analytics to a user without Plus. */
export function LockedAnalytics() {
  const runWithPlus = usePlusGate('analytics');

  return (
    <>
      <EmptyState
        illustration={<HeatMapIllustration />}
        title="See your cravings coming"
        message="Trigger Analytics is part of Dwindle Plus. The triggers you note now already count toward it."
      >
        <Button label="See Dwindle Plus" onPress={() => runWithPlus()} />
      </EmptyState>
      <ListCard>
        <ListRow
          icon="grid-outline"
          title="When cravings come"
          subtitle="Your week, hour by hour, for each trigger"
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="How often you resist"
          subtitle="Which triggers you already beat"
        />
        <ListRow
          icon="sparkles-outline"
          title="What stands out"
          subtitle="Your pattern, in a plain sentence"
        />
      </ListCard>
    </>
  );
}
