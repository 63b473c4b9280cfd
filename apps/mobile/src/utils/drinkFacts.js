/** Returns a drink's size and caffeine, such as '500 ml · about 160 mg'. */
export function formatDrinkFacts(drink, { formatNumber, formatMg }) {
  const qualifier = drink.caffeineBasis === 'line' ? 'about ' : '';
  return `${formatNumber(drink.sizeMl)} ml · ${qualifier}${formatMg(drink.caffeineMg)}`;
}
