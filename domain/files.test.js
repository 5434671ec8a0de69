import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sharedFileName} from './files.js';

const nameFor = title => sharedFileName({title, fileKeys: ['a.pdf']}, 'a.pdf');

test('a shared file is named after its document', () => {
  assert.equal(nameFor('رخصة Łódź'), 'رخصة Łódź.pdf');
});

test('the files of one document are numbered', () => {
  const lease = {title: 'Lease', fileKeys: ['a.pdf', 'b.jpg']};

  assert.equal(sharedFileName(lease, 'b.jpg'), 'Lease (2).jpg');
});

test('a shared name holds nothing that a file system refuses', () => {
  assert.equal(nameFor('../Lease: "A/B"?'), 'Lease A B.pdf');
});

test('a title of punctuation alone still gives a name', () => {
  assert.equal(nameFor('???'), 'Foredue.pdf');
});

test('the longest title gives a name of at most 255 bytes', () => {
  assert.ok(Buffer.byteLength(nameFor('証'.repeat(120))) <= 255);
});
