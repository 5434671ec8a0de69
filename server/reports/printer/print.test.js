import assert from 'node:assert/strict';
import {test} from 'node:test';
import {withFile} from '../../reader/files/withFile.js';
import {MAX_CONCURRENT_PDFS, print} from './print.js';

/** A report of two equal columns, with a row for each title. */
const reportOf = (titles, notes = []) => ({
  title: 'Report',
  language: 'en',
  footer: 'Page',
  notes,
  chart: {columns: [], rows: []},
  records: {
    columns: ['Title', 'Status'].map(label => ({
      label,
      share: 1,
      align: 'left',
    })),
    rows: titles.map(title => [title, 'Active']),
  },
  totals: {count: 'Total', amount: ''},
});

async function printedWords(report) {
  const file = {bytes: await print(report), type: 'application/pdf'};
  return withFile(file, pdf => pdf.textLayer(1).words);
}

const leftOf = (words, text) =>
  words.find(word => word.text.includes(text)).box.left;

const TITLES_BY_FONT = {
  NotoSansArabic: 'رخصة',
  NotoSansArmenian: 'Լիցենզիա',
  NotoSansBengali: 'লাইসেন্স',
  NotoSansDevanagari: 'लाइसेंस',
  NotoSansEthiopic: 'ፈቃድ',
  NotoSansGeorgian: 'ლიცენზია',
  NotoSansGujarati: 'લાઇસન્સ',
  NotoSansGurmukhi: 'ਲਾਇਸੰਸ',
  NotoSansHans: '许可证 許可證 ライセンス',
  NotoSansHebrew: 'רישיון',
  NotoSansKannada: 'ಪರವಾನಗಿ',
  NotoSansKhmer: 'អាជ្ញាប័ណ្ណ',
  NotoSansLao: 'ໃບອະນຸຍາດ',
  NotoSansMalayalam: 'ലൈസൻസ്',
  NotoSansMyanmar: 'လိုင်စင်',
  NotoSansOriya: 'ଲାଇସେନ୍ସ',
  NotoSansSinhala: 'බලපත්රය',
  NotoSansTamil: 'உரிமம்',
  NotoSansTelugu: 'లైసెన్స్',
  NotoSansThai: 'ใบอนุญาต',
  NanumGothic: '면허',
  NotoEmoji: '🚗',
};

test('each script is printed in a font that has its letters', async () => {
  const pdf = await print(reportOf(Object.values(TITLES_BY_FONT)));

  const unused = Object.keys(TITLES_BY_FONT).filter(
    font => !pdf.includes(font),
  );

  assert.deepEqual(unused, []);
});

test('a title that starts in Arabic or Hebrew runs from right to left', async () => {
  const words = await printedWords(
    reportOf(['رخصة AA رقم BB', 'רישיון CC מספר DD']),
  );

  assert.ok(leftOf(words, 'BB') < leftOf(words, 'AA'));
  assert.ok(leftOf(words, 'DD') < leftOf(words, 'CC'));
});

test('an Arabic name does not reorder the day beside it', async () => {
  const words = await printedWords(reportOf([], [['الميناء', '28 March']]));

  assert.ok(leftOf(words, '·') < leftOf(words, '28'));
});

test('a word of 120 characters wraps whole inside its column', async () => {
  const title = 'W'.repeat(120);

  const words = await printedWords(reportOf([title]));

  const inside = words.filter(
    ({text, box}) =>
      text.startsWith('W') && box.right < leftOf(words, 'Status'),
  );
  assert.equal(inside.map(({text}) => text).join(''), title);
});

test('Typst’s own markup in a title is printed as typed', async () => {
  const title = '#panic("no") *bold* $x$ @ref // [a] \\n';

  const words = await printedWords(reportOf([title]));

  assert.ok(
    words
      .map(({text}) => text)
      .join(' ')
      .includes(title),
  );
});

test('a report that cannot be laid out fails with the cause', async () => {
  await assert.rejects(print({...reportOf([]), totals: {}}), /key "count"/);
});

test('abandoned PDFs stop, and give their turn to one that is waiting', async () => {
  const download = new AbortController();
  const stopped = Array.from({length: MAX_CONCURRENT_PDFS + 1}, () =>
    assert.rejects(print(reportOf([]), download.signal), {name: 'AbortError'}),
  );
  const waiting = print(reportOf([]));

  setImmediate(() => download.abort());

  await Promise.all(stopped);
  assert.match(String(await waiting), /%%EOF\s*$/);
});
