import { createHash } from 'node:crypto';

import type { Database } from '../database/database';

export function hashInstallId(installId: string): string {
  return createHash('sha256').update(installId.toLowerCase()).digest('hex');
}

export async function createInstallIfMissing(
  database: Database,
  installHash: string,
): Promise<void> {
  await database
    .insertInto('installs')
    .values({ installHash })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function getAccountToken(database: Database, installHash: string): Promise<string> {
  await createInstallIfMissing(database, installHash);
  const { accountToken } = await database
    .selectFrom('installs')
    .select('accountToken')
    .where('installHash', '=', installHash)
    .executeTakeFirstOrThrow();
  return accountToken;
}

/**
 * Runs `operation` in a transaction that holds the install's row lock, which serializes all changes
 * to its scans across instances. To prevent deadlocks, `operation` locks purchases in id order.
 */
export function runWithInstallLock<Result>(
  database: Database,
  installHash: string,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await createInstallIfMissing(transaction, installHash);
    await transaction
      .selectFrom('installs')
      .select('installHash')
      .where('installHash', '=', installHash)
      .forNoKeyUpdate()
      .execute();
    return operation(transaction);
  });
}
