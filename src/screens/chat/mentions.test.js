import {
  completeMention,
  splitAtMentions,
  suggestMentions,
  uidsMentionedIn,
} from './mentions';

const TEAM = [
  {uid: 'ana', displayName: 'Ana'},
  {uid: 'anaMaria', displayName: 'Ana María'},
  {uid: 'jo', displayName: 'J. (HR)'},
];

const suggestedAfter = text =>
  suggestMentions(text, text.length, TEAM).map(member => member.uid);

test('"@" alone offers everyone', () => {
  expect(suggestedAfter('Ask @')).toEqual(['ana', 'anaMaria', 'jo']);
});

test('typing narrows the offer, whatever the case or accents', () => {
  expect(suggestedAfter('Ask @ana MARI')).toEqual(['anaMaria']);
});

test.each(['Ana', 'mail office@', '3 boxes @ ', '@Ana María, a'])(
  'nobody is offered after "%s"',
  text => {
    expect(suggestedAfter(text)).toEqual([]);
  },
);

test('choosing a name keeps the text on both sides of it', () => {
  expect(completeMention('Ask @an about it', 7, 'Ana María')).toEqual({
    text: 'Ask @Ana María about it',
    caret: 15,
  });
});

test('of two names that start alike, the longer is meant', () => {
  expect(uidsMentionedIn('@Ana María?', TEAM)).toEqual(['anaMaria']);
});

test('a longer word or an email address mentions nobody', () => {
  expect(uidsMentionedIn('@Anabel, office@Ana.example', TEAM)).toEqual([]);
});

test('a name may hold punctuation', () => {
  expect(uidsMentionedIn('Thanks, @J. (HR)!', TEAM)).toEqual(['jo']);
});

test('splitting at mentions loses none of the text', () => {
  const text = '@Ana, @@Ana\n@ and @Nobody';
  const parts = splitAtMentions(text, ['Ana']);
  expect(parts.map(part => part.text).join('')).toBe(text);
});
