-- +goose Up
-- One row per transaction that wrote hotspots. A revision is a time in microseconds, so a database
-- restored from a backup never issues a revision that a phone already holds.
CREATE TABLE hotspot_revisions (
  revision bigint PRIMARY KEY
);

CREATE TYPE hotspot_confidence AS ENUM ('low', 'nominal', 'high');

CREATE TABLE hotspots (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  revision bigint NOT NULL,
  acquired_at timestamptz NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  brightness_k double precision NOT NULL,
  frp_mw double precision NOT NULL,
  confidence hotspot_confidence NOT NULL,
  division_id integer REFERENCES divisions,
  is_persistent boolean NOT NULL DEFAULT false,
  sensor text NOT NULL,
  verification_outcome text,
  verified_at timestamptz,
  -- The supervisor or administrator who confirmed industrial heat here.
  industry_confirmed_by uuid REFERENCES users,
  location geometry(Point, 4326) NOT NULL GENERATED ALWAYS AS (ST_Point(lng, lat, 4326)) STORED,
  -- FIRMS rows have no identifier, and two detections can share time and position.
  UNIQUE (acquired_at, lat, lng, sensor, brightness_k)
);
CREATE INDEX hotspots_by_change ON hotspots (revision, id);
CREATE INDEX hotspots_by_location ON hotspots USING gist (location);
CREATE INDEX hotspots_confirmed_industry ON hotspots USING gist (location) WHERE industry_confirmed_by IS NOT NULL;
CREATE INDEX hotspots_statistics ON hotspots (acquired_at)
  INCLUDE (lat, lng, verified_at, division_id, is_persistent) WHERE confidence <> 'low';

CREATE TABLE hotspot_verifications (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  outcome text NOT NULL,
  hotspot_ids jsonb NOT NULL,
  verified_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE hotspot_sources (
  -- The URL itself may hold an API key.
  url_hash text PRIMARY KEY,
  etag text NOT NULL,
  last_modified text NOT NULL,
  last_attempt_at timestamptz NOT NULL,
  last_success_at timestamptz,
  last_error text
);
