import { parseAmount } from '@dwindle/taper';

import { useServices } from '../context/ServicesContext';
import { useFormat } from './useFormat';

/**
 * Returns the rules of a typed number in an inclusive range:
 * - `initialText` is `storedAmount` formatted, or '' without one;
 * - `validateText(text)` returns true or an error message;
 * - `parseText(text)` returns the amount, or null if `text` is invalid.
 */
export function useAmountRules({ min, max }, example, storedAmount = null) {
  const { languageTag } = useServices().locale;
  const { formatNumber } = useFormat();
  const initialText = storedAmount === null ? '' : formatNumber(storedAmount);

  function validateText(text) {
    const amount = parseAmount(text, languageTag);
    if (text.trim() === '') return `Enter a number, like ${formatNumber(example)}.`;
    if (/^\s*[-−]/.test(text)) return 'Enter it without the minus sign.';
    if (amount === null) return `That does not read as a number. Try ${formatNumber(example)}.`;
    if (amount < min) return `Enter at least ${formatNumber(min)}.`;
    if (amount > max) return `Enter at most ${formatNumber(max)}.`;
    return true;
  }

  function parseText(text) {
    // `initialText` is rounded to two decimals, and some currencies have three.
    if (text === initialText) return storedAmount;
    return validateText(text) === true ? parseAmount(text, languageTag) : null;
  }

  return { initialText, validateText, parseText };
}
