import { Model, Q, tableSchema, type Database, type TableSchema } from '@nozbe/watermelondb';
import { map, type Observable } from 'rxjs';

interface Column {
  /** A `json` column stores any serializable value as a string. */
  type: 'string' | 'number' | 'boolean' | 'json';
  isOptional?: boolean;
  isIndexed?: boolean;
}

/**
 * Reads and writes one WatermelonDB table as immutable rows, so that no mutable `Model` reaches
 * React. The `prepare…` methods return the operations for `writeBatch`.
 */
interface Table<Row> {
  schema: TableSchema;
  modelClass: typeof Model;
  getRows(database: Database, ...clauses: Q.Clause[]): Promise<Row[]>;
  observeRows(database: Database, ...clauses: Q.Clause[]): Observable<Row[]>;
  /** Inserts `row`, or replaces the row that has its id. */
  prepareSave(row: Row): Operation;
  prepareDelete(...clauses: Q.Clause[]): Operation;
  prepareDeleteById(id: string): Operation;
}

/**
 * Reads the affected records, and resolves to the function that prepares their changes.
 * WatermelonDB requires that changes are prepared and batched in one synchronous step.
 */
export type Operation = (database: Database) => Promise<() => Model[]>;

export function defineTable<Row extends { id: string }>(
  name: string,
  columns: Record<Exclude<keyof Row, 'id'>, Column>,
): Table<Row> {
  const columnEntries = Object.entries<Column>(columns);

  function convertToRow(record: Model): Row {
    const row: Record<string, unknown> = { id: record.id };
    for (const [columnName, { type }] of columnEntries) {
      const value = record._getRaw(columnName);
      row[columnName] = type === 'json' ? JSON.parse(String(value)) : value;
    }
    return row as Row;
  }

  function assignRow(record: Model, row: Row): void {
    for (const [columnName, { type }] of columnEntries) {
      const value = row[columnName as keyof Row];
      record._setRaw(columnName, type === 'json' ? JSON.stringify(value) : (value as Q.Value));
    }
  }

  function prepareDelete(...clauses: Q.Clause[]): Operation {
    return async (database) => {
      const records = await database.get(name).query(clauses).fetch();
      return () => records.map((record) => record.prepareDestroyPermanently());
    };
  }

  return {
    schema: tableSchema({
      name,
      columns: columnEntries.map(([columnName, { type, ...options }]) => ({
        ...options,
        name: columnName,
        type: type === 'json' ? 'string' : type,
      })),
    }),

    modelClass: class extends Model {
      static override table = name;
    },

    async getRows(database, ...clauses) {
      return (await database.get(name).query(clauses).fetch()).map(convertToRow);
    },

    observeRows(database, ...clauses) {
      return database
        .get(name)
        .query(clauses)
        .observeWithColumns(Object.keys(columns))
        .pipe(map((records) => records.map(convertToRow)));
    },

    prepareSave: (row) => async (database) => {
      const collection = database.get(name);
      const [existingRecord] = await collection.query(Q.where('id', row.id)).fetch();
      return () => [
        existingRecord?.prepareUpdate((record) => assignRow(record, row)) ??
          collection.prepareCreate((record) => {
            record._raw.id = row.id;
            assignRow(record, row);
          }),
      ];
    },

    prepareDelete,
    prepareDeleteById: (id) => prepareDelete(Q.where('id', id)),
  };
}

/**
 * Applies the result of `getOperations` in one transaction. No other write runs between the reads
 * of `getOperations` and the commit. Two operations must not affect the same row.
 */
export function writeBatch(
  database: Database,
  getOperations: () => Operation[] | Promise<Operation[]>,
): Promise<void> {
  return database.write(async () => {
    const operations = await getOperations();
    const preparers = await Promise.all(operations.map((operation) => operation(database)));
    await database.batch(preparers.flatMap((prepareRecords) => prepareRecords()));
  });
}
