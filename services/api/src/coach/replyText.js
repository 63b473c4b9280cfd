import { LIMITS } from '@dwindle/schemas';

// Some reasoning models put their reasoning in the content. It is unterminated when cut off.
const REASONING_PATTERN = /^[\s\S]*<\/think>|<think>[\s\S]*$/g;
const COMPLETE_SENTENCES_PATTERN = /^[\s\S]*(?:[.!?](?=\s|$)|[。！？])/;

/**
 * Returns the text of a chat completion, within the reply length limit, or '' if it has none.
 * A reply that was cut off ends at its last complete sentence.
 */
export function extractReplyText(completion) {
  const choice = completion?.choices?.[0];
  if (typeof choice?.message?.content !== 'string') {
    return '';
  }
  const text = choice.message.content.replace(REASONING_PATTERN, '').trim();
  if (choice.finish_reason !== 'length' && text.length <= LIMITS.coachReplyLength) {
    return text;
  }
  const truncatedText = text.slice(0, LIMITS.coachReplyLength).toWellFormed();
  return truncatedText.match(COMPLETE_SENTENCES_PATTERN)?.[0] ?? truncatedText;
}
