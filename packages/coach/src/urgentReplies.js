import { foldText } from '@dwindle/catalog';

import { ENGLISH_PATTERNS } from './patterns/english.js';
import { FINNISH_PATTERNS } from './patterns/finnish.js';
import { GERMAN_PATTERNS } from './patterns/german.js';
import { NORWEGIAN_PATTERNS } from './patterns/norwegian.js';

const SELF_HARM_REPLY =
  'I’m really glad you told me. You deserve support from a person right now, and I’m only an app. ' +
  'If you might act on these thoughts, call your local emergency number. You can also call or text ' +
  '988 in the US and Canada, call Samaritans on 116 123 in the UK and Ireland, or find a line near ' +
  'you at findahelpline.com. If you can, ask someone you trust to stay with you.';

const MEDICAL_REPLY =
  'That could be serious, and it needs a person, not an app. Please call your local emergency ' +
  'number now (such as 112, 911 or 999), or a poison centre if you’ve had too much of anything. ' +
  'Have no more caffeine, don’t drive yourself, and ask someone to stay with you. ' +
  'Tell them what you had and when.';

// An ellipsis or a decimal point does not end a sentence.
const SENTENCE_END_PATTERN = /(?<!\.)[.?!]\s/;

// The patterns ignore negation and tense: a false positive costs far less than a false negative.
const LANGUAGES = [ENGLISH_PATTERNS, GERMAN_PATTERNS, FINNISH_PATTERNS, NORWEGIAN_PATTERNS];
const SELF_HARM_PATTERNS = LANGUAGES.flatMap(({ selfHarm }) => selfHarm);
const MEDICAL_PATTERNS = LANGUAGES.flatMap(({ medical }) => medical);

/** Returns the fixed reply for a message that mentions self-harm or a medical emergency, or null. */
export function findUrgentReply(text) {
  const sentences = text.split(SENTENCE_END_PATTERN).map(foldText);
  const isMatch = pattern => sentences.some(sentence => pattern.test(sentence));
  if (SELF_HARM_PATTERNS.some(isMatch)) {
    return SELF_HARM_REPLY;
  }
  return MEDICAL_PATTERNS.some(isMatch) ? MEDICAL_REPLY : null;
}

export function isUrgentReply(text) {
  return text === SELF_HARM_REPLY || text === MEDICAL_REPLY;
}
