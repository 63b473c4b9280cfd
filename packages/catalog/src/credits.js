const NO_STATED_TERMS = 'No terms stated';

/** The sources of the bundled catalog. `id` is the value used in the data files' `sources`. */
export const CATALOG_CREDITS = [
  {
    id: 'off',
    name: 'Open Food Facts contributors',
    url: 'https://world.openfoodfacts.org',
    terms: 'Open Database License (ODbL) 1.0',
  },
  {
    id: 'usda',
    name: 'USDA FoodData Central',
    url: 'https://fdc.nal.usda.gov',
    terms: 'Public domain',
  },
  {
    id: 'databrus',
    name: 'Kassalapp, through Databrus',
    url: 'https://github.com/mathiashagen/databrus',
    terms: 'Repository under MIT or Apache-2.0',
  },
  {
    id: 'rewe',
    name: 'REWE, through rewe-price-data',
    url: 'https://github.com/L480/rewe-price-data',
    terms: 'Repository under Apache-2.0',
  },
  {
    id: 'k-ruoka',
    name: 'K-Ruoka',
    url: 'https://github.com/raitaaho/K-Ruoka',
    terms: NO_STATED_TERMS,
  },
  {
    id: 'uhtt',
    name: 'Universe-HTT barcode reference',
    url: 'https://github.com/papyrussolution/UhttBarcodeReference',
    terms: NO_STATED_TERMS,
  },
  {
    id: 'caffeine-informer',
    name: 'Caffeine Informer',
    url: 'https://www.caffeineinformer.com',
    terms: NO_STATED_TERMS,
  },
  {
    id: 'ausnut',
    name: 'FSANZ AUSNUT',
    url: 'https://github.com/Atyepa/AUSNUT',
    terms: NO_STATED_TERMS,
  },
  {
    id: 'shelved',
    name: 'Shelved can collection',
    url: 'https://github.com/CrispyMiatr/shelved-db',
    terms: NO_STATED_TERMS,
  },
];
