import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  completeMention,
  splitAtMentions,
  suggestMentions,
  uidsMentionedIn,
} from './mentions.js';

const TEAM = [
  {uid: 'ana', displayName: 'Ana'},
  {uid: 'anaMaria', displayName: 'Ana María'},
  {uid: 'jo', displayName: 'J. (HR)'},
];

const suggestedAfter = text =>
  suggestMentions(text, text.length, TEAM).map(member => member.uid);

test('"@" alone offers everyone', () => {
  assert.deepEqual(suggestedAfter('Ask @'), ['ana', 'anaMaria', 'jo']);
});

test('typing narrows the offer, whatever the case or accents', () => {
  assert.deepEqual(suggestedAfter('Ask @ana MARI'), ['anaMaria']);
});

for (const text of ['Ana', 'mail office@', '3 boxes @ ', '@Ana María, a']) {
  test(`nobody is offered after "${text}"`, () => {
    assert.deepEqual(suggestedAfter(text), []);
  });
}

test('choosing a name keeps the text on both sides of it', () => {
  assert.deepEqual(completeMention('Ask @an about it', 7, 'Ana María'), {
    text: 'Ask @Ana María about it',
    caret: 15,
  });
});

test('of two names that start alike, the longer is meant', () => {
  assert.deepEqual(uidsMentionedIn('@Ana María?', TEAM), ['anaMaria']);
});

test('a longer word or an email address mentions nobody', () => {
  assert.deepEqual(uidsMentionedIn('@Anabel, office@Ana.example', TEAM), []);
});

test('a name may hold punctuation', () => {
  assert.deepEqual(uidsMentionedIn('Thanks, @J. (HR)!', TEAM), ['jo']);
});

test('splitting at mentions loses none of the text', () => {
  const text = '@Ana, @@Ana\n@ and @Nobody';
  const parts = splitAtMentions(text, ['Ana']);
  assert.deepEqual(parts.map(part => part.text).join(''), text);
});
