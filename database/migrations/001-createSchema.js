// Every other generated column is TEXT.
const TYPES_BY_COLUMN = {
  has_hot_meal: "INTEGER",
  has_snack: "INTEGER",
  is_entered_in_error: "INTEGER",
  is_open: "INTEGER",
  score: "REAL",
};

// `body` is the record's JSON. `base_updated_at` is the `updatedAt` of the server version that `body` derives from.
function createRecordTable(table, fieldsByColumn) {
  const generatedColumns = Object.entries(fieldsByColumn).map(
    ([column, field]) => `${column} ${TYPES_BY_COLUMN[column] ?? "TEXT"} AS (body ->> '${field}') STORED`,
  );
  return `
    CREATE TABLE ${table} (
      id TEXT NOT NULL PRIMARY KEY,
      deleted INTEGER AS (coalesce(body ->> 'deleted', 0)) STORED,
      ${generatedColumns.join(", ")},
      base_updated_at TEXT,
      body TEXT NOT NULL
    );`;
}

// A record dated after a cache row's last_date leaves that row valid. A timestamp counts by its UTC date, which is
// never later than its date in India.
function createCacheTriggers(table, { centreColumn = "centre_id", hasDate = false } = {}) {
  const isAfterLastDate = (row) => (hasDate ? `substr(${row}.date, 1, 10) > last_date` : "FALSE");
  const deleteCacheRows = (row) => `
    DELETE FROM centre_cache
    WHERE centre_id = ${row}.${centreColumn} AND instr(source_tables, '"${table}"')
      AND (${isAfterLastDate(row)}) IS NOT TRUE;`;
  const createTrigger = (event, rows) => `
    CREATE TRIGGER ${table}_${event.toLowerCase()}_invalidates_cache AFTER ${event} ON ${table} BEGIN
      ${rows.map(deleteCacheRows).join("")}
    END;`;
  return createTrigger("INSERT", ["new"]) + createTrigger("UPDATE", ["old", "new"]) + createTrigger("DELETE", ["old"]);
}

export default `
  ${createRecordTable("regions", { parent_id: "parentId", name: "name" })}

  ${createRecordTable("centres", { region_id: "regionId", code: "code", name: "name" })}
  CREATE INDEX centres_by_region ON centres (region_id);

  ${createRecordTable("checklist_templates", { region_id: "regionId" })}

  ${createRecordTable("beneficiaries", {
    centre_id: "centreId",
    type: "type",
    status: "status",
    name: "name",
    dob: "dob",
    mother_id: "motherId",
    previous_record_id: "previousRecordId",
  })}
  CREATE INDEX beneficiaries_by_centre ON beneficiaries (centre_id, status, type);

  ${createRecordTable("entries", { centre_id: "centreId", beneficiary_id: "beneficiaryId", kind: "kind", date: "date" })}
  CREATE INDEX entries_by_centre ON entries (centre_id, kind, date);
  CREATE INDEX entries_by_beneficiary ON entries (beneficiary_id);
  CREATE INDEX attendance_entries_by_centre ON entries (centre_id, date)
    WHERE body ->> '$.data.type' IN ('attendance', 'meal');

  ${createRecordTable("home_visits", {
    centre_id: "centreId",
    beneficiary_id: "beneficiaryId",
    date: "date",
    next_due_date: "nextDueDate",
    is_entered_in_error: "isEnteredInError",
    updated_at: "updatedAt",
  })}
  CREATE INDEX home_visits_by_centre ON home_visits (centre_id, date);
  CREATE INDEX home_visits_by_beneficiary ON home_visits (beneficiary_id);

  ${createRecordTable("monitoring_records", {
    centre_id: "centreId",
    date: "date",
    template_id: "templateId",
    score: "score",
    updated_at: "updatedAt",
  })}
  CREATE INDEX monitoring_records_by_centre ON monitoring_records (centre_id, date);

  ${createRecordTable("daily_registers", {
    centre_id: "centreId",
    date: "date",
    is_open: "isOpen",
    has_snack: "hasSnack",
    has_hot_meal: "hasHotMeal",
  })}
  CREATE INDEX daily_registers_by_centre ON daily_registers (centre_id, date);

  ${createRecordTable("users", { region_id: "regionId", role: "role", name: "name" })}

  ${createRecordTable("conflicts", { record_id: "recordId" })}

  ${createRecordTable("centre_summaries", { centre_id: "centreId", month: "month" })}
  CREATE INDEX centre_summaries_by_month ON centre_summaries (month, centre_id);
  CREATE INDEX centre_summaries_by_centre ON centre_summaries (centre_id, month);

  -- One row per unsynced record. AUTOINCREMENT never reuses a sequence number, even after the queue empties.
  -- server_body is the version that discarding restores; error is the JSON of the server's refusal.
  CREATE TABLE sync_queue (
    sequence_number INTEGER PRIMARY KEY AUTOINCREMENT,
    collection TEXT NOT NULL,
    record_id TEXT NOT NULL,
    server_body TEXT,
    server_updated_at TEXT,
    error TEXT,
    UNIQUE (collection, record_id)
  );

  CREATE TABLE sync_state (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL);

  -- last_pulled_at is NULL until the centre's first download completes. The highest open_order is the most recent.
  CREATE TABLE centre_downloads (
    centre_id TEXT NOT NULL PRIMARY KEY,
    last_pulled_at TEXT,
    open_order INTEGER NOT NULL DEFAULT 0
  );

  -- Directory records that the server has not sent again since the user's scope changed.
  CREATE TABLE unconfirmed_records (
    collection TEXT NOT NULL,
    record_id TEXT NOT NULL,
    PRIMARY KEY (collection, record_id)
  );

  CREATE TABLE reviewed_conflicts (conflict_id TEXT NOT NULL PRIMARY KEY);

  -- local_uri is relative to the document directory.
  CREATE TABLE media (
    key TEXT NOT NULL PRIMARY KEY,
    local_uri TEXT NOT NULL,
    owner_type TEXT NOT NULL,
    owner_id TEXT NOT NULL,
    uploaded INTEGER NOT NULL DEFAULT 0,
    error_code TEXT
  );
  CREATE INDEX media_by_uploaded ON media (uploaded);

  -- Photos of forms that are not saved yet. captured_at is in epoch milliseconds.
  CREATE TABLE unattached_photos (key TEXT NOT NULL PRIMARY KEY, local_uri TEXT NOT NULL, captured_at INTEGER NOT NULL);

  CREATE TABLE drafts (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL);

  -- source_tables is a JSON array. value is NULL while the computation identified by computation_id runs.
  CREATE TABLE centre_cache (
    centre_id TEXT NOT NULL,
    name TEXT NOT NULL,
    cache_key TEXT NOT NULL,
    source_tables TEXT NOT NULL,
    last_date TEXT,
    computation_id TEXT NOT NULL,
    value TEXT,
    PRIMARY KEY (centre_id, name)
  );
  ${createCacheTriggers("centres", { centreColumn: "id" })}
  ${createCacheTriggers("beneficiaries")}
  ${createCacheTriggers("entries", { hasDate: true })}
  ${createCacheTriggers("home_visits", { hasDate: true })}
  ${createCacheTriggers("monitoring_records", { hasDate: true })}
  ${createCacheTriggers("daily_registers", { hasDate: true })}
`;
