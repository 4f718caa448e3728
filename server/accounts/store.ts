import type { Credentials } from '@field-mapping/contract/auth';
import type { Client } from '@libsql/client/sqlite3';
import { hash, verify } from '@node-rs/argon2';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { openDatabase } from './database';

const newToken = (): string => randomBytes(32).toString('base64url');

/** A token is 256 random bits, so a fast hash is enough to make a copy of the database useless. */
const tokenHash = (token: string): string => createHash('sha256').update(token).digest('hex');

/** Adds a session only while the password that was checked is still the account's. */
const addSession = (token: string, email: string, passwordHash: string) => ({
  sql: 'INSERT INTO sessions (token_hash, user_id) SELECT ?, id FROM users WHERE email = ? AND password_hash = ?',
  args: [tokenHash(token), email, passwordHash],
});

/** Users, their sessions and their deletion requests. Each change is on disk when its call resolves. */
export class Accounts {
  constructor(private readonly db: Client) {}

  /** A token, or null when the e-mail is taken. */
  async signUp({ email, password }: Credentials): Promise<string | null> {
    const [token, passwordHash] = [newToken(), await hash(password)];
    const [user] = await this.db.batch(
      [
        {
          sql: 'INSERT INTO users VALUES (?, ?, ?, ?) ON CONFLICT (email) DO NOTHING',
          args: [randomUUID(), email, passwordHash, new Date().toISOString()],
        },
        addSession(token, email, passwordHash),
      ],
      'write',
    );
    return user?.rowsAffected ? token : null;
  }

  /** A token, or null when the e-mail or the password is wrong. Tokens that a new password ended are then forgotten. */
  async logIn({ email, password }: Credentials): Promise<string | null> {
    const passwordHash = await this.text('SELECT password_hash FROM users WHERE email = ?', email);
    if (!passwordHash || !(await verify(passwordHash, password))) return null;
    const token = newToken();
    const [session] = await this.db.batch(
      [
        addSession(token, email, passwordHash),
        [
          'DELETE FROM sessions WHERE ended AND user_id = (SELECT user_id FROM sessions WHERE token_hash = ?)',
          [tokenHash(token)],
        ],
      ],
      'write',
    );
    return session?.rowsAffected ? token : null;
  }

  async logOut(token: string): Promise<void> {
    await this.db.execute('DELETE FROM sessions WHERE token_hash = ?', [tokenHash(token)]);
  }

  userIdOf(token: string): Promise<string | null> {
    return this.text('SELECT user_id FROM sessions WHERE token_hash = ? AND NOT ended', tokenHash(token));
  }

  /** Also ends the account's sessions. False when there is no such account. */
  async setPassword({ email, password }: Credentials): Promise<boolean> {
    const [user] = await this.db.batch(
      [
        ['UPDATE users SET password_hash = ? WHERE email = ?', [await hash(password), email]],
        ['UPDATE sessions SET ended = 1 WHERE user_id = (SELECT id FROM users WHERE email = ?)', [email]],
      ],
      'write',
    );
    return !!user?.rowsAffected;
  }

  /**
   * Deletes the token's account. True if that request has been carried out, now or earlier.
   * A device may have stored it offline, so a token that a new password ended still counts, until the owner signs in.
   * One transaction, so that no sign-in comes between checking the token and deleting.
   */
  async erase(token: string, requestId: string): Promise<boolean> {
    const session = 'FROM sessions WHERE token_hash = ?';
    const [, , receipts] = await this.db.batch(
      [
        [
          `INSERT OR IGNORE INTO deletion_requests SELECT ?, user_id, ? ${session}`,
          [requestId, new Date().toISOString(), tokenHash(token)],
        ],
        [`DELETE FROM users WHERE id = (SELECT user_id ${session})`, [tokenHash(token)]],
        ['SELECT 1 FROM deletion_requests WHERE id = ?', [requestId]],
      ],
      'write',
    );
    return !!receipts?.rows.length;
  }

  /** Rejects when the database cannot be read. */
  async check(): Promise<void> {
    await this.db.execute('SELECT 1 FROM users LIMIT 1');
  }

  close(): void {
    this.db.close();
  }

  private async text(sql: string, key: string): Promise<string | null> {
    const [row] = (await this.db.execute(sql, [key])).rows;
    return row ? String(row[0]) : null;
  }
}

export const openAccounts = async (dataDir: string): Promise<Accounts> => new Accounts(await openDatabase(dataDir));
