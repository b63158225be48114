-- +goose Up
CREATE TYPE report_type AS ENUM ('wildlife', 'seizure', 'fire');
CREATE TYPE report_status AS ENUM ('draft', 'submitted', 'acknowledged', 'action_taken', 'closed', 'rejected');

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  type report_type NOT NULL,
  status report_status NOT NULL DEFAULT 'submitted',
  author_id uuid NOT NULL REFERENCES users,
  division_id integer REFERENCES divisions,
  -- A copy of the author's current division, whose supervisors read the report too.
  author_division_id integer REFERENCES divisions,
  second_division_id integer GENERATED ALWAYS AS (nullif(author_division_id, division_id)) STORED,
  captured_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_m double precision,
  original_lat double precision,
  original_lng double precision,
  acknowledge_seconds double precision,
  closed_at timestamptz,
  -- No foreign key: a report is never refused because its hotspot has been removed.
  hotspot_id bigint,
  low_accuracy boolean NOT NULL DEFAULT false,
  location_edited boolean NOT NULL DEFAULT false,
  location_mocked boolean NOT NULL DEFAULT false,
  clock_skew boolean NOT NULL DEFAULT false,
  notes text NOT NULL,
  details jsonb NOT NULL,
  attachment_ids jsonb NOT NULL DEFAULT '[]',
  -- Null when the client states each attachment's kind on upload instead.
  document_ids jsonb,
  content_hash text NOT NULL,
  search_words tsvector NOT NULL,

  -- Copies of details that the statistics read from the indexes below, without visiting the table.
  species text GENERATED ALWAYS AS (details ->> 'species') STORED,
  animal_count integer GENERATED ALWAYS AS ((details -> 'count')::integer) STORED,
  conflicts text GENERATED ALWAYS AS (nullif(details ->> 'conflict', '[]')) STORED,
  value_inr double precision GENERATED ALWAYS AS ((details -> 'valueInr')::double precision) STORED,
  is_active_fire boolean NOT NULL GENERATED ALWAYS AS (
    type = 'fire' AND status <> 'closed' AND status <> 'rejected' AND details ->> 'stage' <> 'extinguished'
  ) STORED
);

-- Lists, in both sort orders. A page's ids come from these indexes alone, whatever the filter.
CREATE INDEX reports_by_receipt ON reports (received_at, id) INCLUDE (type);
CREATE INDEX reports_by_capture ON reports (captured_at, id) INCLUDE (type);
CREATE INDEX reports_by_status_and_receipt ON reports (status, received_at, id) INCLUDE (type);
CREATE INDEX reports_by_status_and_capture ON reports (status, captured_at, id) INCLUDE (type);
CREATE INDEX reports_by_division_and_receipt ON reports (division_id, received_at, id) INCLUDE (type, status);
CREATE INDEX reports_by_division_and_capture ON reports (division_id, captured_at, id) INCLUDE (type, status);
CREATE INDEX reports_by_second_division_and_receipt ON reports (second_division_id, received_at, id)
  INCLUDE (type, status, division_id) WHERE second_division_id IS NOT NULL;
CREATE INDEX reports_by_second_division_and_capture ON reports (second_division_id, captured_at, id)
  INCLUDE (type, status, division_id) WHERE second_division_id IS NOT NULL;
CREATE INDEX reports_by_author_and_receipt ON reports (author_id, received_at, id) INCLUDE (type, status, division_id);
CREATE INDEX reports_by_author_and_capture ON reports (author_id, captured_at, id) INCLUDE (type, status, division_id);
CREATE INDEX reports_by_word ON reports USING gin (search_words);

-- Counts and statistics.
CREATE INDEX reports_by_closure ON reports (closed_at) WHERE closed_at IS NOT NULL;
CREATE INDEX reports_by_status ON reports (status);
CREATE INDEX reports_active_fires ON reports (division_id, second_division_id) WHERE is_active_fire;
CREATE INDEX reports_fire_statistics ON reports (captured_at)
  INCLUDE (division_id, second_division_id, acknowledge_seconds, is_active_fire)
  WHERE type = 'fire' AND status <> 'rejected';
CREATE INDEX reports_wildlife_statistics ON reports (captured_at)
  INCLUDE (division_id, second_division_id, animal_count, id, species)
  WHERE type = 'wildlife' AND status <> 'rejected';
CREATE INDEX reports_conflict_statistics ON reports (captured_at)
  INCLUDE (division_id, second_division_id, species, conflicts)
  WHERE conflicts IS NOT NULL AND status <> 'rejected';
CREATE INDEX reports_seizure_statistics ON reports (captured_at)
  INCLUDE (division_id, second_division_id, value_inr)
  WHERE type = 'seizure' AND status <> 'rejected';

-- Index-only scans need a current visibility map.
ALTER TABLE reports SET (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

CREATE TABLE attachments (
  report_id uuid NOT NULL REFERENCES reports,
  id uuid NOT NULL,
  -- The index of id in the report's attachment_ids.
  sort_index smallint NOT NULL,
  kind text NOT NULL,
  mime text NOT NULL,
  bytes bigint NOT NULL,
  sha256 text NOT NULL,
  lat double precision,
  lng double precision,
  capture_source text,
  location_source text,
  taken_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (report_id, id) INCLUDE (kind, sort_index)
);

-- The first event, draft to submitted, is derived from the report itself.
CREATE TABLE status_events (
  report_id uuid NOT NULL REFERENCES reports,
  id bigint GENERATED ALWAYS AS IDENTITY,
  from_status report_status NOT NULL,
  to_status report_status NOT NULL,
  by_user_id uuid NOT NULL REFERENCES users,
  comment text,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (report_id, id)
);

CREATE TABLE comments (
  report_id uuid NOT NULL REFERENCES reports,
  id uuid NOT NULL,
  author_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (report_id, id)
);
