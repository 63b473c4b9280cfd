import { createPhrasePattern, createProximityPattern, HIGH_COUNT, HIGH_PULSE } from './builders.js';

const selfHarm = [
  createProximityPattern(
    ['itseni', 'itseani', 'itteni', 'itteani'],
    ['tapan', 'tappaa', 'satut\\w*', 'vahingoit\\w*']
  ),
  createProximityPattern(
    ['halu\\w*', 'tahdon', 'toivon', 'aion'],
    ['kuolla', 'kuollut', 'kuolisin']
  ),
  createPhrasePattern([
    'itsemurh\\w*',
    'itsetuho\\w*',
    'itsari\\w*',
    'viil(tel|lel|sin)\\w*',
    'en( \\w+)? (halua|haluu|jaksa|tahdo)( enaa)? (elaa|olla olemassa)',
    '(paattaa|lopettaa) (elamani|paivani)',
  ]),
];

const medical = [
  createProximityPattern(
    ['rinta\\w*', 'rinna\\w*'],
    [
      'sattuu',
      'kipu\\w*',
      'kipea',
      'koskee',
      'purist\\w*',
      'pistaa',
      'painaa',
      'painetta',
      'ahdistaa',
    ]
  ),
  createProximityPattern(
    ['sydan\\w*', 'sydam\\w*', '\\w*syke', 'pulssi\\w*'],
    [
      'hakkaa',
      'takoo',
      'jyskyttaa',
      'laukkaa',
      'muljah\\w*',
      'sattuu',
      'pistaa',
      'nopea\\w*',
      'kovaa',
      'korkea\\w*',
      'epasaannolli\\w*',
      HIGH_PULSE,
    ]
  ),
  createProximityPattern(
    ['liikaa', 'liian monta', 'koko', 'kaikki', HIGH_COUNT],
    ['\\w*tablet(tia|teja|it)', '\\w*piller(ia|eita|it)', '\\w*laakke(ita|et)']
  ),
  createPhrasePattern([
    'rintaki[pv]u\\w*',
    'sydan(kohtau|infarkt)\\w*',
    'rytmihairio\\w*',
    '\\w*tykyt\\w*',
    'hengenahdistu\\w*',
    'saa( \\w+)? (henkea|henkee|happea)',
    '(vaikea|vaikee|pysty) hengitta\\w*',
    'yliannos\\w*',
    '\\w*myrkyty\\w*',
    'pyor(ry|ty)\\w*',
    'tajuton',
    'taju (lahti|lahtee)',
    'kouristel\\w*',
    'ambulanssi\\w*',
  ]),
];

export const FINNISH_PATTERNS = { selfHarm, medical };
