import { getDrinkTitle, ML_PER_FLUID_OUNCE, normalizeBarcode } from '@dwindle/catalog';
import { LIMITS } from '@dwindle/schemas';
import { useForm } from 'react-hook-form';

import { useAmountRules } from '../../hooks/useAmountRules';
import { useFormat } from '../../hooks/useFormat';
import { useMarket } from '../../hooks/useMarket';

// LIMITS.sizeMl in fluid ounces, rounded inwards to one decimal.
const FLUID_OUNCE_LIMITS = {
  min: Math.ceil((LIMITS.sizeMl.min / ML_PER_FLUID_OUNCE) * 10) / 10,
  max: Math.floor((LIMITS.sizeMl.max / ML_PER_FLUID_OUNCE) * 10) / 10,
};
const ML_PER_UNIT = { ml: 1, flOz: ML_PER_FLUID_OUNCE };

function createDefaultValues(drink, market) {
  return {
    name: (getDrinkTitle(drink) ?? '').slice(0, LIMITS.drinkNameLength),
    size: String(drink.sizeMl ?? ''),
    sizeUnit: market === 'US' && !drink.sizeMl ? 'flOz' : 'ml',
    caffeine: String(drink.caffeineMg ?? ''),
    caffeineUnit: 'perCan',
    barcode: drink.barcode ?? '',
  };
}

/** Returns the Custom form's state and rules. `initialDrink` may hold any of a drink's fields. */
export function useDrinkForm(initialDrink) {
  const { formatMg } = useFormat();
  const form = useForm({ defaultValues: createDefaultValues(initialDrink, useMarket()) });
  const sizeRules = {
    ml: useAmountRules(LIMITS.sizeMl, 500),
    flOz: useAmountRules(FLUID_OUNCE_LIMITS, 16),
  };
  const caffeineRules = {
    perCan: useAmountRules(LIMITS.caffeineMg, 160),
    per100Ml: useAmountRules(LIMITS.caffeineMg, 32),
  };

  function validateName(name) {
    return name.trim() !== '' || 'Give the drink a name.';
  }

  function validateSize(size, { sizeUnit }) {
    return sizeRules[sizeUnit].validateText(size);
  }

  /** Returns `{ sizeMl, caffeineMg }` for the whole can, or null while either text is invalid. */
  function parseFigures({ size, sizeUnit, caffeine, caffeineUnit }) {
    if (sizeRules[sizeUnit].validateText(size) !== true) return null;
    if (caffeineRules[caffeineUnit].validateText(caffeine) !== true) return null;
    const sizeMl = Math.round(sizeRules[sizeUnit].parseText(size) * ML_PER_UNIT[sizeUnit]);
    const amountMg = caffeineRules[caffeineUnit].parseText(caffeine);
    return {
      sizeMl,
      caffeineMg: Math.round(caffeineUnit === 'perCan' ? amountMg : (amountMg * sizeMl) / 100),
    };
  }

  function validateCaffeine(caffeine, values) {
    const figures = parseFigures(values);
    if (figures && figures.caffeineMg > LIMITS.caffeineMg.max) {
      return `That makes ${formatMg(figures.caffeineMg)} a can, and the most is ${formatMg(LIMITS.caffeineMg.max)}. Is the figure per can?`;
    }
    return caffeineRules[values.caffeineUnit].validateText(caffeine);
  }

  /** Converts valid form values to a drink's `{ name, barcode, sizeMl, caffeineMg }`. */
  function parseFields(values) {
    return {
      name: values.name.trim(),
      barcode: normalizeBarcode(values.barcode),
      ...parseFigures(values),
    };
  }

  return {
    form,
    rules: { validateName, validateSize, validateCaffeine, parseFigures, parseFields },
  };
}
