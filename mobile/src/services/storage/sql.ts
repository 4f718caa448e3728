type Params = (string | number | null)[];

/** The connection, lent to one piece of work at a time. */
export interface Sql {
  /** Runs several statements that take no parameters. */
  exec(script: string): Promise<void>;
  run(statement: string, params?: Params): Promise<{ changes: number }>;
  all<Row>(statement: string, params?: Params): Promise<Row[]>;
  first<Row>(statement: string, params?: Params): Promise<Row | null>;
}
