// Rounded so that 250 ml gives the 8.4 fl oz that its label states.
const ML_PER_LABELLED_OUNCE = 29.6;

function formatSize({ sizeMl, market }, formatNumber) {
  const metricSize = `${formatNumber(sizeMl)} ml`;
  if (market !== 'US') return metricSize;
  const ounces = Math.round((sizeMl / ML_PER_LABELLED_OUNCE) * 10) / 10;
  return `${metricSize} (${formatNumber(ounces)} oz)`;
}

/** Returns a drink's size and caffeine, such as '500 ml · about 160 mg'. US cans add ounces. */
export function formatDrinkFacts(drink, { formatNumber, formatMg }) {
  const qualifier = drink.caffeineBasis === 'line' ? 'about ' : '';
  return `${formatSize(drink, formatNumber)} · ${qualifier}${formatMg(drink.caffeineMg)}`;
}
