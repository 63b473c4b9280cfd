import { PORTIONS } from '@dwindle/taper';

import { createStylesHook } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { corners, sizes } from '../../styles';
import { AppText, Row, Touchable } from '../common';

export function PortionPicker({ value, onChange }) {
  const styles = useStyles();
  const { formatPortion, formatPortionCans } = useFormat();

  return (
    <Row gap="xs" justify="space-between" role="radiogroup" aria-label="Portion">
      {PORTIONS.map(portion => (
        <Touchable
          key={portion}
          role="radio"
          isRepeatable
          aria-checked={portion === value}
          aria-label={formatPortionCans(portion)}
          onPress={() => onChange(portion)}
          style={[styles.option, portion === value && styles.selected]}
        >
          <AppText
            variant="subheading"
            tone={portion === value ? 'onForeground' : 'foreground'}
            maxFontSizeMultiplier={1.4}
          >
            {formatPortion(portion)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  option: {
    ...corners.control,
    width: '14.8%',
    minWidth: sizes.touchTarget,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inset,
  },
  selected: { backgroundColor: colors.foreground },
}));
