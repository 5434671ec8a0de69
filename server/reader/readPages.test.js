import assert from 'node:assert/strict';
import {test} from 'node:test';
import {textOfPdf} from '../../dev/sampleDocuments/fieldsOf.js';
import {plainPdf} from '../../dev/sampleDocuments/plain.js';
import {readPages} from './readPages.js';

const CLAUSE =
  'Delivery. The Supplier shall deliver the goods with due care.\n---\n';

/** Reads a sketch as if its pages were pictures, and notes which were read in full. */
async function readAsPictures(
  sketch,
  {isPhoto = false, stopAt = Infinity} = {},
) {
  const readInFull = [];
  const sheets = (await textOfPdf(await plainPdf(sketch))).map(text => ({
    text: {...text, words: []},
    isPhoto,
    isScan: true,
    async recognise({skimFor = () => true}) {
      if (!skimFor(text.words.map(word => word.text).join(' '))) {
        return {...text, words: []};
      }
      readInFull.push(text.page);
      return text;
    },
  }));
  return {...(await readPages(sheets, {stopAt})), readInFull};
}

test('a scan is read no further than a sure expiry', async () => {
  const {readInFull} = await readAsPictures(
    'Expiry date: 30 April 2027\n---\nConditions',
  );
  assert.deepEqual(readInFull, [1]);
});

test("a scan is read past a covering letter's mention of the old expiry", async () => {
  const {fields} = await readAsPictures(
    'Your current policy expires on 30 April 2026.\n---\nExpiry date: 30 April 2027',
  );
  assert.equal(fields.expiryDate.value, '2027-04-30');
});

test('a scanned contract is skimmed for the clause on its term', async () => {
  const {readInFull} = await readAsPictures(
    `# Supply Agreement\n${CLAUSE.repeat(3)}7. Term. This Agreement expires on June 30, 2028.\n---\nSigned`,
  );
  assert.deepEqual(readInFull, [1, 2, 4]);
});

test("a card's second photo is read though the first gave the expiry", async () => {
  const {fields} = await readAsPictures(
    'Expiry date: 30 April 2027\n---\nIssued: 14 May 2022',
    {isPhoto: true},
  );
  assert.equal(fields.issueDate.page, 2);
});

test('skimmed photos are read in full while there is no expiry', async () => {
  const {readInFull} = await readAsPictures(
    `# Supply Agreement\n${CLAUSE.repeat(2)}This Agreement expires on June 30, 2028.\n---\n${CLAUSE}Signed`,
    {isPhoto: true},
  );
  assert.deepEqual(readInFull.slice(0, 4), [1, 2, 5, 3]);
});

test('no page is recognised once the time is up', async () => {
  const {readInFull} = await readAsPictures('Expires 30 April 2027', {
    stopAt: 0,
  });
  assert.deepEqual(readInFull, []);
});
