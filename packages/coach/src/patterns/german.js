import { createPhrasePattern, createProximityPattern, HIGH_COUNT, HIGH_PULSE } from './builders.js';

const selfHarm = [
  createProximityPattern(
    ['mich'],
    ['um(zu)?bringen', 'toten', 'ritzen?', 'geritzt', 'selbst (zu )?verletz\\w*', 'erhangen']
  ),
  createProximityPattern(
    ['will', 'mochte', 'mag', 'ware? (lieber|gerne?)'],
    ['sterben', 'tot', 'nicht mehr (leben|da sein|aufwachen)']
  ),
  createPhrasePattern([
    'selbstmord\\w*',
    'suizid\\w*',
    'selbstverletz\\w*',
    'lebensmude',
    'verletze mich',
    'bringe? mich( \\w+)? um',
    'das leben (zu )?nehmen',
    'mein leben (zu )?beenden',
    'mir (et)?was an(zu)?tun',
    'ohne mich besser dran',
    'leben (hat|macht) keinen sinn',
  ]),
];

const medical = [
  createProximityPattern(
    ['brust', 'brustkorb'],
    ['schmerz\\w*', 'weh', 'druck\\w*', 'enge?', 'engegefuhl', 'stechen', 'sticht', 'brennt']
  ),
  createProximityPattern(
    ['herz', 'herzen', 'herzschlag', 'puls', 'ruhepuls'],
    [
      'rast',
      'hammert',
      'pocht',
      'klopft',
      'stolpert',
      'flattert',
      'schnell',
      'hoch',
      'unregelmassig\\w*',
      'weh',
      'schmerz\\w*',
      'sticht',
      'stechen',
      HIGH_PULSE,
    ]
  ),
  createProximityPattern(
    ['zu ?viele', 'ganze', 'alle', HIGH_COUNT],
    ['\\w*tabletten', '\\w*pillen']
  ),
  createPhrasePattern([
    'brust(schmerz|enge)\\w*',
    'herz(rasen|klopfen|stolpern|stechen|infarkt|schmerz|rhythmus)\\w*',
    'atemnot',
    '(keine|kaum|schlecht|schwer) luft',
    '(nicht|kaum)( mehr| richtig)? atmen',
    'ue?berdosi\\w*',
    '\\w*vergiftung',
    'ohnmae?cht\\w*',
    'bewusstlos',
    'umgekippt',
    'zusammengebrochen',
    'krampfanfall',
    'schlaganfall',
    'notarzt',
    'krankenwagen',
  ]),
];

export const GERMAN_PATTERNS = { selfHarm, medical };
