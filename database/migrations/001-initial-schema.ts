/** `data` holds a record as JSON. The generated columns expose what queries filter or join on. */
export const INITIAL_SCHEMA = `
  CREATE TABLE branches (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    kind TEXT,
    created_at INTEGER NOT NULL
  );

  CREATE TABLE trip_groups (
    id TEXT PRIMARY KEY,
    name TEXT
  );

  CREATE TABLE leaves (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    -- Each write assigns a new one, so a reader can skip the rows that it already has.
    revision TEXT NOT NULL DEFAULT (hex(randomblob(8))),
    kind TEXT AS (data ->> 'kind') STORED,
    branch_id TEXT AS (data ->> 'branchId') STORED REFERENCES branches (id),
    trip_group_id TEXT AS (data ->> 'tripGroupId') STORED REFERENCES trip_groups (id),
    due_at INTEGER AS (data ->> 'dueAt') STORED,
    archive_at INTEGER AS (data ->> 'archiveAt') STORED,
    last_imported_at INTEGER AS (data ->> 'lastImportedAt') STORED,
    is_sensitive INTEGER AS (data ->> 'isSensitive') STORED,
    flight_number TEXT AS (upper(replace(data ->> '$.fields.flightNumber', ' ', ''))) STORED,
    booking_reference TEXT AS (upper(data ->> '$.fields.bookingReference')) STORED,
    data TEXT NOT NULL
  );
  -- The trailing columns of these two let a query reject a row without reading it.
  CREATE INDEX leaves_by_archive_time ON leaves (archive_at, row_id, revision);
  CREATE INDEX leaves_by_kind ON leaves (kind, archive_at, row_id, due_at, is_sensitive);
  CREATE INDEX leaves_by_import_time ON leaves (last_imported_at);
  CREATE INDEX leaves_by_branch ON leaves (branch_id);
  CREATE INDEX leaves_by_trip_group ON leaves (trip_group_id);
  CREATE INDEX leaves_by_flight_number ON leaves (flight_number);
  CREATE INDEX leaves_by_booking_reference ON leaves (booking_reference);

  -- Its rowid is leaves.row_id. Sensitive leaves have no row.
  CREATE VIRTUAL TABLE leaf_search USING fts5 (
    title, body,
    content = '', contentless_delete = 1,
    prefix = '1 2 3', tokenize = 'unicode61 remove_diacritics 2'
  );

  CREATE TABLE screenshots (
    id TEXT PRIMARY KEY,
    asset_id TEXT AS (data ->> 'assetId') STORED,
    content_hash TEXT AS (data ->> 'contentHash') STORED,
    captured_at INTEGER AS (data ->> 'capturedAt') STORED,
    data TEXT NOT NULL
  );
  CREATE INDEX screenshots_by_asset ON screenshots (asset_id);
  CREATE INDEX screenshots_by_hash ON screenshots (content_hash);

  CREATE TABLE leaf_screenshots (
    leaf_id TEXT NOT NULL REFERENCES leaves (id) ON DELETE CASCADE,
    screenshot_id TEXT NOT NULL REFERENCES screenshots (id),
    PRIMARY KEY (leaf_id, screenshot_id)
  );
  CREATE INDEX leaf_screenshots_by_screenshot ON leaf_screenshots (screenshot_id);

  -- Discarded and deleted screenshots, which automatic import must skip.
  CREATE TABLE dismissed_screenshots (
    content_hash TEXT NOT NULL,
    asset_id TEXT
  );
  CREATE INDEX dismissed_screenshots_by_hash ON dismissed_screenshots (content_hash);
  CREATE INDEX dismissed_screenshots_by_asset ON dismissed_screenshots (asset_id);

  -- Files that no screenshot refers to, so that removing them needs no directory scan.
  CREATE TABLE temporary_files (
    path TEXT PRIMARY KEY,
    registered_at INTEGER NOT NULL
  );

  -- Reminders that must not be delivered a second time.
  CREATE TABLE reminder_deliveries (
    reminder_id TEXT PRIMARY KEY,
    fire_at INTEGER NOT NULL
  );

  CREATE TABLE user_actions (
    type TEXT NOT NULL,
    leaf_id TEXT,
    leaf_kind TEXT,
    performed_at INTEGER NOT NULL
  );
  CREATE INDEX user_actions_by_time ON user_actions (performed_at);

  CREATE TABLE weekly_challenges (
    week_start_date TEXT PRIMARY KEY,
    type TEXT NOT NULL
  );
`;
