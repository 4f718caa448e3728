export const preferences = `
  CREATE TABLE preferences (
    account TEXT NOT NULL,
    key TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (account, key)
  ) WITHOUT ROWID`;
