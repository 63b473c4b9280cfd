/** Returns a starred custom drink for a sample history. */
export function createCustomDrink(name, sizeMl, caffeineMg) {
  return {
    id: 'custom-drink',
    barcode: null,
    brand: '',
    name,
    sizeMl,
    caffeineMg,
    market: '',
    caffeineBasis: 'own',
    source: 'custom',
    favorite: true,
    removed: false,
  };
}

/** Returns a stored estimate for a sample history, at 160 mg a can. */
export function createEstimate(from, to, cansPerDay) {
  return { id: 'estimate', at: `${to}T23:00:00.000Z`, from, to, cansPerDay, caffeineMgPerCan: 160 };
}
