-- +goose Up
CREATE TABLE alerts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- Clients deduplicate by this id, which a database restored from a backup never repeats.
  public_id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- "administrators", "supervisors:<division id>", "staff:<division id>" or "user:<user id>".
  audience text NOT NULL,
  kind text NOT NULL,
  report_id uuid,
  -- The user who caused the alert, and who therefore does not receive it.
  actor_id uuid,
  parameters jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX alerts_by_audience ON alerts (audience, created_at);

CREATE TABLE push_gateways (
  platform text PRIMARY KEY,
  last_success_at timestamptz,
  last_failure_at timestamptz,
  last_error text
);
