import { sql, type Migration } from 'kysely';

export const createLedger: Migration = {
  async up(database) {
    await sql`
      CREATE TABLE installs (
        install_hash text PRIMARY KEY,
        account_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
        created_at timestamptz NOT NULL DEFAULT now()
      );

      CREATE TABLE purchases (
        id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        store text NOT NULL,
        environment text NOT NULL,
        store_key text NOT NULL,
        product_type text NOT NULL CHECK (product_type IN ('pack', 'subscription')),
        product_id text NOT NULL,
        is_test boolean NOT NULL,
        credits_granted integer NOT NULL,
        credits_revoked integer NOT NULL CHECK (credits_revoked BETWEEN 0 AND credits_granted),
        credits_used integer NOT NULL DEFAULT 0 CHECK (credits_used BETWEEN 0 AND credits_granted),
        entitled_until timestamptz,
        replaced_store_key text,
        observed_at timestamptz NOT NULL,
        next_refresh_at timestamptz,
        UNIQUE (store, environment, store_key)
      );
      CREATE INDEX ON purchases (replaced_store_key) WHERE replaced_store_key IS NOT NULL;
      CREATE INDEX ON purchases (next_refresh_at) WHERE next_refresh_at IS NOT NULL;

      CREATE TABLE purchase_links (
        install_hash text REFERENCES installs,
        purchase_id bigint REFERENCES purchases,
        PRIMARY KEY (install_hash, purchase_id)
      );
      CREATE INDEX ON purchase_links (purchase_id);

      CREATE TABLE scan_requests (
        install_hash text REFERENCES installs,
        request_id uuid,
        state text NOT NULL CHECK (state IN ('running', 'succeeded', 'failed', 'cancelled')),
        deadline_at timestamptz NOT NULL,
        image_hash text,
        result jsonb,
        PRIMARY KEY (install_hash, request_id)
      );
      CREATE UNIQUE INDEX ON scan_requests (install_hash) WHERE state = 'running';
      CREATE INDEX ON scan_requests (deadline_at) WHERE image_hash IS NOT NULL;

      CREATE TABLE scan_charges (
        install_hash text,
        request_id uuid,
        credit_source text NOT NULL CHECK (credit_source IN ('free', 'subscription', 'pack')),
        purchase_id bigint REFERENCES purchases,
        local_date date NOT NULL,
        charged_at timestamptz NOT NULL,
        voided_at timestamptz,
        PRIMARY KEY (install_hash, request_id),
        FOREIGN KEY (install_hash, request_id) REFERENCES scan_requests,
        CHECK ((credit_source = 'free') = (purchase_id IS NULL))
      );
      CREATE UNIQUE INDEX ON scan_charges (install_hash, local_date)
        WHERE credit_source = 'free' AND voided_at IS NULL;
      CREATE INDEX ON scan_charges (purchase_id, charged_at) WHERE purchase_id IS NOT NULL;

      CREATE TABLE store_events (
        event_id text PRIMARY KEY,
        store text NOT NULL,
        environment text NOT NULL,
        store_key text NOT NULL,
        product_type text NOT NULL,
        received_at timestamptz NOT NULL,
        next_attempt_at timestamptz
      );
      CREATE INDEX ON store_events (received_at);
      CREATE INDEX ON store_events (next_attempt_at) WHERE next_attempt_at IS NOT NULL;

      CREATE TABLE scheduled_jobs (
        name text PRIMARY KEY,
        next_run_at timestamptz NOT NULL
      );

      CREATE UNLOGGED TABLE rate_limits (
        key text PRIMARY KEY,
        hit_count integer NOT NULL,
        expires_at timestamptz NOT NULL
      );
    `.execute(database);
  },
};
