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

export async function runSql(connectionString, statement) {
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

const administer = statement => runSql(databaseNamed('postgres'), statement);

const nameIn = url => decodeURIComponent(new URL(url).pathname.slice(1));

const quotedNameIn = url => pg.escapeIdentifier(nameIn(url));

export async function createDatabaseIfMissing(url) {
  try {
    await runSql(url, 'select 1');
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) {
      throw error;
    }
    await administer(
      `create database ${quotedNameIn(url)} encoding 'UTF8' template template0`,
    );
  }
}

/** Its commits need not outlive a crash of PostgreSQL, so they do not wait for the disk. */
export async function createThrowAwayDatabase(url) {
  await createDatabaseIfMissing(url);
  await administer(
    `alter database ${quotedNameIn(url)} set synchronous_commit = off`,
  );
}

// Not `with (force)`, which only a superuser may use while autovacuum is at work.
export async function dropDatabase(url) {
  await cutConnections(url);
  await administer(`drop database ${quotedNameIn(url)}`);
}

/** Ends every connection to the database, and waits until they are gone. */
export async function cutConnections(url) {
  const end = waitMs =>
    administer(
      `select pg_terminate_backend(pid, ${waitMs}) from pg_stat_activity
       where datname = ${pg.escapeLiteral(nameIn(url))} and usename = current_user`,
    );
  // All at once first, since waiting ends them one after another.
  await end(0);
  await end(5000);
}

/** For the length of the work, the database is as good as switched off. */
export async function whileRefusingConnections(url, work) {
  const allow = isAllowed =>
    administer(
      `alter database ${quotedNameIn(url)} allow_connections ${isAllowed}`,
    );
  await allow(false);
  try {
    await cutConnections(url);
    await work();
  } finally {
    await allow(true);
  }
}
