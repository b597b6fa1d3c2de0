import type { Connection, SqlValue } from './connection';

/** Maps each field of `Row` to its column. The first column is the primary key. */
export interface Table<Row> {
  name: string;
  columns: Record<keyof Row, string>;
}

type BindableRow<Row> = Record<keyof Row, SqlValue | boolean>;

/** SQLite stores a boolean as 0 or 1. */
type StoredRow<Row> = {
  [Field in keyof Row]: Row[Field] extends boolean ? 0 | 1 : Row[Field];
};

/** Keeps a statement well below SQLite's limit of 32,766 bound values. */
const ROWS_PER_STATEMENT = 200;

/** Returns `column AS field` pairs, so that result rows have the shape of `Row`. */
export function buildSelectList<Row>(table: Table<Row>): string {
  return Object.entries<string>(table.columns)
    .map(([field, column]) => `${column} AS ${field}`)
    .join(', ');
}

export function selectRows<Row>(
  connection: Connection,
  table: Table<Row>,
  orderBy = 'rowid',
): Promise<StoredRow<Row>[]> {
  const sql = `SELECT ${buildSelectList(table)} FROM ${table.name} ORDER BY ${orderBy}`;
  return connection.getAllAsync(sql, []);
}

/** Inserts `rows`, or updates them in place where the primary key exists. */
export async function upsertRows<Row extends BindableRow<Row>>(
  connection: Connection,
  table: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  const fields = Object.keys(table.columns) as (keyof Row)[];
  const columns = Object.values<string>(table.columns);
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns.slice(1).map((column) => `${column} = excluded.${column}`);

  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const batch = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
    await connection.runAsync(
      `INSERT INTO ${table.name} (${columns.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}
       ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap((row) => fields.map((field) => toSqlValue(row[field]))),
    );
  }
}

export async function deleteRow<Row extends { id: string }>(
  connection: Connection,
  table: Table<Row>,
  id: string,
): Promise<void> {
  await connection.runAsync(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
}

function toSqlValue(value: SqlValue | boolean): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}
