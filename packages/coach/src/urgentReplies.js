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

/** Returns a pattern for both terms in either order, in one sentence, at most 4 words apart. */
function createProximityPattern(firstTerm, secondTerm) {
  const gap = '(?: \\w+){0,4} ';
  const [first, second] = [`(?:${firstTerm})`, `(?:${secondTerm})`];
  return new RegExp(`\\b(?:${first}${gap}${second}|${second}${gap}${first})\\b`);
}

// The patterns ignore negation and tense: a false positive costs far less than a false negative.
const SELF_HARM_PATTERNS = [
  /\b(suicid\w*|sucid\w*|self ?harm\w*|self ?injur\w*|unalive|kms)\b/,
  /\b(kill|hurt|harm|hang|off|end)(ed|ing)? my ?self\b/,
  /\bcut(ting)? my ?self\b(?! (off|some slack|a break))/,
  /\b(cut|slit)(ting)? my wrists?\b/,
  /\b(end|ending|take|taking) (my (own )?life|it all)\b(?! back)/,
  /\b(want(ed|ing)? to|wanna|plan(ning)? to|deserve to|ready to)( just)? (die|be dead)\b/,
  /\b(wish i (was|were) dead|better off (dead|without me)|not worth living|isnt worth living)\b/,
  /\b(dont|do not|no longer) (want to|wanna) (live|exist|be alive|be here|wake up again)\b/,
  /\b(no (reason|point)|nothing) (to|in) (live|living|go on|going on)\b/,
];

const MEDICAL_PATTERNS = [
  createProximityPattern('chest', 'pain\\w*|hurt\\w*|tight\\w*|pressure|ach(?:e|es|ing)|crushing'),
  createProximityPattern(
    'hearts?|heartbeat|heartrate|pulse',
    'rac(?:es|ed|ing)|pound(?:s|ing)|thumping|hammering|flutter\\w*|skip(?:s|ped|ping)|' +
      'irregular\\w*|fast|rapid\\w*|hurt\\w*|pain\\w*|wont slow|1[2-9]\\d|2[0-4]\\d'
  ),
  /\b(chest ?pains?|heart attack|palp[ia]tat\w*|arrh?ythmia|tachycardia|seizures?|convuls\w*)\b/,
  /\b(over ?dos\w*|od|oded|caffeine poisoning)\b/,
  /\b(fainted|fainting|(feel|feeling|to|gonna|might) faint|unconscious|collapsed)\b/,
  /\b(pass|black)(ed|ing)? out\b/,
  /\b(cant|cannot|can not|hard to|struggling to|trouble|difficulty|barely) breath(e|ing)?\b/,
  /\b(short(ness)? of breath|cant catch my breath|(vomit\w*|throwing up|coughing up) blood)\b/,
  createProximityPattern('too many|bottle|handful|whole|all my|\\d\\d+', 'pills|tablets'),
];

function normalizeText(text) {
  return text
    .toLowerCase()
    .replace(/n['’`]t/g, 'nt')
    .replace(/[^a-z0-9.?!]+/g, ' ');
}

/**
 * Returns the fixed reply for a message that mentions self-harm or a medical emergency, or null.
 * Detection covers English only.
 */
export function findUrgentReply(text) {
  const normalizedText = normalizeText(text);
  if (SELF_HARM_PATTERNS.some(pattern => pattern.test(normalizedText))) {
    return SELF_HARM_REPLY;
  }
  if (MEDICAL_PATTERNS.some(pattern => pattern.test(normalizedText))) {
    return MEDICAL_REPLY;
  }
  return null;
}

export function isUrgentReply(text) {
  return text === SELF_HARM_REPLY || text === MEDICAL_REPLY;
}
