import { sql } from 'kysely';

import type { Database } from '../src/database/database';

/** Maps each invariant to a query for the rows that violate it. */
const VIOLATION_QUERIES = {
  'a request has succeeded exactly when it has an unvoided charge': sql`
    SELECT FROM scan_requests LEFT JOIN scan_charges USING (install_hash, request_id)
    WHERE (state = 'succeeded') <> (charged_at IS NOT NULL AND voided_at IS NULL)`,
  'only a succeeded request has a result': sql`
    SELECT FROM scan_requests WHERE result IS NOT NULL AND state <> 'succeeded'`,
  'an install has at most one free charge for each date': sql`
    SELECT FROM scan_charges WHERE credit_source = 'free' AND voided_at IS NULL
    GROUP BY install_hash, local_date HAVING count(*) > 1`,
  'an install has at most one running scan': sql`
    SELECT FROM scan_requests WHERE state = 'running' GROUP BY install_hash HAVING count(*) > 1`,
  'credits_used equals the unvoided pack charges, up to credits_granted': sql`
    SELECT FROM purchases WHERE credits_used > credits_granted OR credits_used <> (
      SELECT count(*) FROM scan_charges
      WHERE purchase_id = purchases.id AND credit_source = 'pack' AND voided_at IS NULL)`,
  'a store purchase has one row': sql`
    SELECT FROM purchases GROUP BY store, environment, store_key HAVING count(*) > 1`,
};

export async function findViolatedInvariants(database: Database): Promise<string[]> {
  const violatedInvariants = [];
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
    const { rows } = await query.execute(database);
    if (rows.length > 0) {
      violatedInvariants.push(invariant);
    }
  }
  return violatedInvariants;
}
