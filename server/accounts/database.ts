import { createClient, type Client } from '@libsql/client/sqlite3';
import { appendFile, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** The database's version is the number of steps applied. A released step is never edited: add the next one. */
const MIGRATIONS = [
  [
    `CREATE TABLE users (
      id TEXT PRIMARY KEY,
      email TEXT NOT NULL UNIQUE,
      password_hash TEXT NOT NULL,
      created_at TEXT NOT NULL
    )`,
    `CREATE TABLE sessions (
      token_hash TEXT PRIMARY KEY,
      user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE
    ) WITHOUT ROWID`,
    'CREATE INDEX sessions_by_user ON sessions (user_id)',
    `CREATE TABLE deletion_requests (
      id TEXT NOT NULL,
      user_id TEXT NOT NULL,
      requested_at TEXT NOT NULL,
      PRIMARY KEY (id, user_id)
    ) WITHOUT ROWID`,
  ],
  ['ALTER TABLE sessions ADD COLUMN ended INTEGER NOT NULL DEFAULT 0'],
];

export const databaseFile = (dataDir: string): string => join(dataDir, 'accounts.db');

export async function openDatabase(dataDir: string): Promise<Client> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  // Created here so that only its owner can read it; SQLite gives its journal the same mode.
  await appendFile(databaseFile(dataDir), '', { mode: 0o600 });

  // One connection, because these settings hold for the connection that sets them.
  const db = createClient({ url: pathToFileURL(databaseFile(dataDir)).href, concurrency: 1, timeout: 5000 });
  // No write-ahead log: libsql leaves one behind even on closing, and a copy of the file alone would hold no account.
  await db.executeMultiple(
    'PRAGMA journal_mode = DELETE; PRAGMA synchronous = EXTRA; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
  );

  const version = Number((await db.execute('PRAGMA user_version')).rows[0]?.user_version);
  if (version > MIGRATIONS.length) throw new Error('its database was written by a newer version of Field Mapping');
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index >= version) await db.batch([...statements, `PRAGMA user_version = ${index + 1}`], 'write');
  }
  return db;
}
