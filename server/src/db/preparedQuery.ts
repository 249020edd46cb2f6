import type { Database } from './connection';

/** A value for each `sql.placeholder` of a query, by name. */
type PlaceholderValues = Record<string, unknown>;

export type PreparedQuery<Row> = (db: Database, values: PlaceholderValues) => Promise<Row[]>;

interface Statement<Row> {
  execute(values: PlaceholderValues): Promise<Row[]>;
}

/**
 * Returns a function that runs the query as the prepared statement `name`, which must be unique.
 * Building and planning a typical read takes longer than running it.
 */
export function prepareQuery<Row>(
  name: string,
  buildQuery: (db: Database) => { prepare(name: string): Statement<Row> },
): PreparedQuery<Row> {
  // drizzle binds a statement to the pool or the transaction that built it.
  const statements = new WeakMap<Database, Statement<Row>>();
  return (db, values) => {
    const statement = statements.get(db) ?? buildQuery(db).prepare(name);
    statements.set(db, statement);
    return statement.execute(values);
  };
}
