-- Up Migration
ALTER TABLE users ADD COLUMN is_name_typed boolean NOT NULL DEFAULT false;

-- A purchase whose date is unknown counts as older than any refund.
ALTER TABLE purchases
  ADD COLUMN purchased_at timestamptz NOT NULL DEFAULT 'epoch',
  ADD COLUMN moved_at timestamptz;

-- A signed proof stays valid for ever, so a refund names no user and outlives every account.
CREATE TABLE refunds (
  store text NOT NULL CHECK (store IN ('google', 'apple')),
  purchase_id text NOT NULL,
  -- Null once the store has reversed the refund.
  revoked_at timestamptz,
  -- When the store said so. Its messages arrive in any order.
  signed_at timestamptz NOT NULL,
  PRIMARY KEY (store, purchase_id)
);

-- Owning any of these is what gives an account Pro.
CREATE VIEW paid_purchases AS
  SELECT store, purchase_id, user_id FROM purchases
  WHERE NOT EXISTS (
    SELECT FROM refunds
    WHERE refunds.store = purchases.store AND refunds.purchase_id = purchases.purchase_id
      AND revoked_at >= purchased_at
  );

-- The sessions of deleted accounts, so that a phone can tell a deletion from an expiry.
CREATE TABLE deletion_receipts (
  token_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- Work that only one copy of the server should do.
CREATE TABLE jobs (
  name text PRIMARY KEY,
  due_at timestamptz NOT NULL
);

-- Down Migration
DROP VIEW paid_purchases;
DROP TABLE jobs, deletion_receipts, refunds;
ALTER TABLE purchases DROP COLUMN purchased_at, DROP COLUMN moved_at;
ALTER TABLE users DROP COLUMN is_name_typed;
