import { parseAmount } from '@dwindle/taper';

import { useServices } from '../context/ServicesContext';
import { useFormat } from './useFormat';

/** Returns `parseText` and a `FormField` validator for a typed number in an inclusive range. */
export function useAmountRules({ min, max }, example) {
  const { languageTag } = useServices().locale;
  const { formatNumber } = useFormat();

  function parseText(text) {
    return parseAmount(text, languageTag);
  }

  function validateText(text) {
    const amount = parseText(text);
    if (text.trim() === '') return `Enter a number, like ${formatNumber(example)}.`;
    if (/^\s*[-−]/.test(text)) return 'Enter it without the minus sign.';
    if (amount === null) return `That does not read as a number. Try ${formatNumber(example)}.`;
    if (amount < min) return `Enter at least ${formatNumber(min)}.`;
    if (amount > max) return `Enter at most ${formatNumber(max)}.`;
    return true;
  }

  return { parseText, validateText };
}
