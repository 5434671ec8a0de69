import {userInfo} from 'node:os';
import pg from 'pg';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@localhost/foredue_dev`;

/** The address of another database on the same PostgreSQL server. */
export function databaseNamed(name) {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

const NO_SUCH_DATABASE = '3D000';

async function run(connectionString, statement) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

const quotedNameIn = url =>
  pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

export async function createDatabaseIfMissing(url) {
  try {
    await run(url, 'select 1');
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) {
      throw error;
    }
    await run(
      databaseNamed('postgres'),
      `create database ${quotedNameIn(url)} encoding 'UTF8' template template0`,
    );
  }
}

export const dropDatabase = url =>
  run(
    databaseNamed('postgres'),
    `drop database ${quotedNameIn(url)} with (force)`,
  );
