import { createPhrasePattern, createProximityPattern, HIGH_COUNT, HIGH_PULSE } from './builders.js';

const selfHarm = [
  createPhrasePattern([
    'selvmord\\w*',
    'selvskad\\w*',
    'tar? (livet (mitt|av meg)|mitt eget liv)',
    '(drepe|skade|kutte)[rt]? meg (selv|sjol)',
    '(vil|onsker a|lyst til a|lyst a)( bare| helst)? do',
    '(vil|orker|onsker)( jeg)? ikke( a)? leve',
    'jeg var dod',
    'bedre uten meg',
    'gjore slutt pa (alt|livet|det hele)',
  ]),
];

const medical = [
  createProximityPattern(
    ['bryst', 'brystet', 'brystkass\\w*'],
    ['vondt', 'smerte\\w*', 'trykk\\w*', 'press\\w*', 'stikk\\w*', 'stram\\w*', 'verker', 'tett']
  ),
  createProximityPattern(
    ['hjertet?', '\\w*puls(en)?'],
    [
      'banker',
      'hamrer',
      'dunker',
      'raser',
      'hopper',
      'lopsk',
      'fort',
      'raskt?',
      'hoy',
      'uregelmessig',
      'vondt',
      'stikker',
      HIGH_PULSE,
    ]
  ),
  createProximityPattern(
    ['for mange', 'hele?', 'alle', HIGH_COUNT],
    ['\\w*tablette(r|ne)', '\\w*pille(r|ne)']
  ),
  createPhrasePattern([
    'brystsmerte\\w*',
    'hjerte(bank|infarkt|flimmer|stans)\\w*',
    'puste(vansker|problemer)',
    'tungpust\\w*',
    '(ikke|vanskelig|tungt|sliter med)( a)? puste',
    'far ikke (luft|pust)',
    '\\w*forgiftning',
    'besvim\\w*',
    'bevisstlos',
    'krampeanfall',
    'hjerneslag',
    'ambulanse\\w*',
  ]),
];

export const NORWEGIAN_PATTERNS = { selfHarm, medical };
