import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fieldsOf} from '../../../../dev/sampleDocuments/fieldsOf.js';

const DRIVING_LICENCE = `# DRIVING LICENCE
  1. OKAFOR
  2. ADA
  3. 14.07.1981
  4a. 19.01.2023 | 4c. Northwold Licensing Agency
  4b. 18.01.2033
  5. OKAFO857141A99`;

const IN_NUMBERED_FIELDS = {
  holder: 'Ada Okafor',
  issueDate: '2023-01-19',
  expiryDate: '2033-01-18',
  issuer: 'Northwold Licensing Agency',
  number: 'OKAFO857141A99',
};

for (const [name, value] of Object.entries(IN_NUMBERED_FIELDS)) {
  test(`a driving licence's ${name} is read from its numbered fields`, async () => {
    assert.equal((await fieldsOf(DRIVING_LICENCE))[name].value, value);
  });
}

test('4b is no label on any other kind of paper', async () => {
  const {expiryDate} = await fieldsOf('# Permit\nBay 4b 18.01.2033');
  assert.equal(expiryDate, null);
});

const HOLDERS = {
  'Ada Okafor': '# Work Permit\nEmployee name: Ada Okafor',
  'KX19 TRM':
    '# MOT Test Certificate\nRegistration number | Make\nKX19 TRM | Ford',
  '4821 KLM': '# Póliza de Seguro\nBastidor: VF1RFB00X\nMatrícula: 4821 KLM',
  'Pressure gauge 88-4417':
    '# Calibration Certificate\nInstrument: | Pressure gauge\nSerial No: | 88-4417',
};

for (const [value, sketch] of Object.entries(HOLDERS)) {
  test(`"${value}" is read as what a paper is for`, async () => {
    const {holder} = await fieldsOf(sketch);
    assert.equal(holder.value, value);
  });
}

test("the user's own company is not the holder", async () => {
  const {holder} = await fieldsOf('# Permit\nName of holder: Moss Design', {
    companyNames: ['Moss Design Ltd'],
  });
  assert.equal(holder, null);
});

test("a company's registration number is not a plate", async () => {
  const {holder} = await fieldsOf(
    '# Trade Licence\nRegistration number: TL 4817',
  );
  assert.equal(holder, null);
});
