import { useFormat } from '../../hooks/useFormat';
import { Chip, Row, Stepper } from '../common';

/** A `Stepper` with a chip for each of the `presets` that lies in its range. */
export function QuantityField({ presets, ...stepperProps }) {
  const { formatNumber } = useFormat();
  const { value, min, max, unit, onChange } = stepperProps;

  return (
    <>
      <Stepper {...stepperProps} />
      <Row justify="center" wrap role="radiogroup" aria-label={unit}>
        {presets
          .filter(preset => preset >= min && preset <= max)
          .map(preset => (
            <Chip
              key={preset}
              label={formatNumber(preset)}
              isSelected={preset === value}
              onPress={() => onChange(preset)}
            />
          ))}
      </Row>
    </>
  );
}
