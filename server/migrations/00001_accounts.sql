-- +goose Up
CREATE EXTENSION IF NOT EXISTS postgis;

CREATE TABLE state_boundary (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  boundary geometry(MultiPolygon, 4326) NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE divisions (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL,
  boundary geometry(MultiPolygon, 4326) NOT NULL,
  area_km2 double precision NOT NULL GENERATED ALWAYS AS (ST_Area(boundary::geography) / 1e6) STORED,
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX divisions_name_key ON divisions (lower(name));

-- Each boundary cut into small polygons, so that a point lookup does not depend on its vertex count.
CREATE TABLE division_parts (
  division_id integer NOT NULL REFERENCES divisions ON DELETE CASCADE,
  division_area_km2 double precision NOT NULL,
  part geometry(Geometry, 4326) NOT NULL
);
CREATE INDEX ON division_parts USING gist (part);

-- The smallest division that covers a point. PL/pgSQL keeps the plan between calls.
-- +goose StatementBegin
CREATE FUNCTION find_division_id(lat double precision, lng double precision) RETURNS integer
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (SELECT division_id FROM division_parts WHERE ST_Intersects(part, ST_Point(lng, lat, 4326))
          ORDER BY division_area_km2, division_id LIMIT 1);
END $$;
-- +goose StatementEnd

CREATE TYPE user_role AS ENUM ('field', 'supervisor', 'admin');

CREATE TABLE user_imports (
  id uuid PRIMARY KEY,
  state text NOT NULL,
  valid_rows jsonb NOT NULL,
  errors jsonb NOT NULL,
  existing_count integer NOT NULL,
  processed_count integer NOT NULL,
  created_count integer NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  email text NOT NULL UNIQUE,
  role user_role NOT NULL,
  division_id integer REFERENCES divisions,
  active boolean NOT NULL DEFAULT true,
  -- Null for an imported account until its temporary password is generated.
  password_hash text,
  must_change_password boolean NOT NULL DEFAULT true,
  satellite_alerts_muted boolean NOT NULL DEFAULT false,
  -- The inbox holds no satellite alert from before they were last switched on.
  satellite_alerts_changed_at timestamptz NOT NULL DEFAULT now(),
  import_id uuid REFERENCES user_imports,
  last_contact_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT users_division_required CHECK (role = 'admin' OR division_id IS NOT NULL)
);
CREATE INDEX ON users (lower(name), id);
CREATE INDEX ON users (division_id, role);

CREATE TABLE sessions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  token_hash text NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL,
  push_token text UNIQUE,
  push_platform text,
  push_locale text
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE login_attempts (
  -- SHA-256 of the email and the client address. People type passwords into the email field.
  key text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE audit_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  action text NOT NULL,
  actor_id uuid REFERENCES users,
  subject text NOT NULL,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON audit_events (action, id);
