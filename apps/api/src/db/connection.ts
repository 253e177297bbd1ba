export interface Result {
  rows: unknown[];
  command: string;
  rowCount: number | null;
}

export interface Connection {
  query(text: string, parameters: readonly unknown[]): Promise<Result>;
  release(): void;
}

/** The little that Kysely's PostgreSQL dialect needs of a driver. */
export interface Pool {
  connect(): Promise<Connection>;
  end(): Promise<void>;
}
