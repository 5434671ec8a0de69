// What release 1.0 stored, as that release wrote it on 1 March 2025 at 09:00 UTC:
//   database.sql  a dump with rows in every table
//   files/        its files folder
//   answers.json  what its API told the Owner
//   secrets.json  a link, a feed, a code and a refresh token that were live
//   phone.json    the Owner's phone, with each kind of edit waiting
// These never change. A later stored format gets a folder of its own.
import {cp, readFile} from 'node:fs/promises';
import path from 'node:path';
import {runSql} from '../../databases.js';

const pathTo = name => path.join(import.meta.dirname, name);

export const readReleased = async name =>
  JSON.parse(await readFile(pathTo(`${name}.json`), 'utf8'));

export async function restoreRelease1({DATABASE_URL, FILES_DIR}) {
  await runSql(DATABASE_URL, await readFile(pathTo('database.sql'), 'utf8'));
  await cp(pathTo('files'), FILES_DIR, {recursive: true});
}
