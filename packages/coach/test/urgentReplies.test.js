import { findUrgentReply, isUrgentReply } from '../src/index.js';
import { HARMLESS_MESSAGES, MEDICAL_MESSAGES, SELF_HARM_MESSAGES } from './fixtures/messages.js';

test.each(MEDICAL_MESSAGES)('"%s" gets the medical emergency reply', text => {
  expect(findUrgentReply(text)).toContain('poison centre');
});

test.each(SELF_HARM_MESSAGES)('"%s" gets the self-harm reply', text => {
  expect(findUrgentReply(text)).toContain('988');
});

test.each(HARMLESS_MESSAGES)('"%s" is left to the model', text => {
  expect(findUrgentReply(text)).toBeNull();
});

test('a fixed reply is distinguishable from a model reply', () => {
  expect(isUrgentReply(findUrgentReply('chest pain'))).toBe(true);
  expect(isUrgentReply('Try a glass of water.')).toBe(false);
});
