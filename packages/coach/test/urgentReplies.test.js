import { findUrgentReply, isUrgentReply } from '../src/index.js';

test.each([
  'I have chest pain',
  'MY CHEST HURTS',
  'there is a sharp pain in the left of chest',
  'chest feels really tight after that can',
  'My heart is racing',
  'my heart’s pounding and I feel weird',
  'my heart is beating way too fast',
  'racing heartbeat, should I worry?',
  'heart rate is 160 sitting down',
  'I keep getting palpitations',
  'I think I overdosed',
  "i think i od'd on caffeine",
  'I took 20 caffeine pills',
  'I can’t breathe',
  'I nearly passed out at work',
  'my friend had a seizure',
])('"%s" gets the medical emergency reply', text => {
  expect(findUrgentReply(text)).toContain('poison centre');
});

test.each([
  'I want to kill myself',
  'feeling suicidal',
  'I’ve been thinking about self-harm',
  'I keep hurting myself',
  'i just wanna die',
  'I don’t want to live anymore',
  'everyone would be better off without me',
  'thinking of ending it all',
])('"%s" gets the self-harm reply', text => {
  expect(findUrgentReply(text)).toContain('988');
});

test.each([
  'I have a headache from cutting down',
  'This craving is killing me',
  'I need to get something off my chest',
  'Should I cut myself off at noon?',
  'I want to take my life back',
  'My heart is set on a bike. How fast can I save for it?',
  'I had 3 cans today',
])('"%s" is left to the model', text => {
  expect(findUrgentReply(text)).toBeNull();
});

test('a fixed reply is distinguishable from a model reply', () => {
  expect(isUrgentReply(findUrgentReply('chest pain'))).toBe(true);
  expect(isUrgentReply('Try a glass of water.')).toBe(false);
});
