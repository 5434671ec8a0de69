import {basename} from 'node:path';
import {fileURLToPath} from 'node:url';
import {copyFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {share} from './share';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  TemporaryDirectoryPath: '/tmp/',
  exists: async () => false,
  mkdir: jest.fn(),
  copyFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const pdfNamed = name => ({
  path: 'downloads/a.pdf',
  name,
  type: 'application/pdf',
});
const lastShare = () => Share.open.mock.lastCall[0];
const sharedName = () => basename(fileURLToPath(lastShare().url));

test('what is shared is a copy of the stored file', async () => {
  await share.files([pdfNamed('Lease.pdf')]);

  expect(copyFile).toHaveBeenLastCalledWith(
    '/documents/downloads/a.pdf',
    fileURLToPath(lastShare().url),
  );
});

test('the receiver sees the name in any script, with spaces and signs', async () => {
  await share.files([pdfNamed('رخصة Łódź #1 50%.pdf')]);

  expect(sharedName()).toBe('رخصة Łódź #1 50%.pdf');
});

test('a name too long for the disk is shortened and keeps its extension', async () => {
  await share.files([pdfNamed(`${'証'.repeat(120)}.pdf`)]);

  expect(sharedName()).toBe(`${'証'.repeat(83)}.pdf`);
});

test('a slash in a name makes no folder', async () => {
  await share.files([pdfNamed('CR-2024/001755.pdf')]);

  expect(sharedName()).toBe('CR-2024-001755.pdf');
});

test('two files with one name are both shared', async () => {
  await share.files([pdfNamed('Lease.pdf'), pdfNamed('Lease.pdf')]);

  expect(new Set(lastShare().urls).size).toBe(2);
});
