-- Up Migration
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider text NOT NULL CHECK (provider IN ('google', 'apple')),
  subject text NOT NULL,
  display_name text,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (provider, subject)
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE nonces (
  nonce text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- Owning any of these is what gives an account Pro.
CREATE TABLE purchases (
  store text NOT NULL CHECK (store IN ('google', 'apple')),
  purchase_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (store, purchase_id)
);
CREATE INDEX ON purchases (user_id);

-- Down Migration
DROP TABLE purchases, nonces, sessions, users;
