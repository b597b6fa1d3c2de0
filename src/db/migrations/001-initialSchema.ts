export const INITIAL_SCHEMA = `
CREATE TABLE members (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  type TEXT NOT NULL CHECK (type IN ('adult', 'child')),
  daily_kcal INTEGER NOT NULL CHECK (daily_kcal BETWEEN 500 AND 5000),
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE boxes (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  location TEXT NOT NULL CHECK (length(location) <= 80),
  note TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE items (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  category TEXT NOT NULL CHECK (category IN ('food', 'water', 'other')),
  quantity INTEGER NOT NULL CHECK (quantity BETWEEN 0 AND 9999),
  size REAL NOT NULL CHECK (size > 0),
  unit TEXT NOT NULL CHECK (unit IN ('g', 'ml', 'l', 'piece')),
  kcal_per_100 REAL CHECK (kcal_per_100 >= 0),
  kcal_per_piece REAL CHECK (kcal_per_piece >= 0),
  water_litres_per_unit REAL CHECK (water_litres_per_unit >= 0),
  weight_grams REAL CHECK (weight_grams >= 0),
  best_before TEXT CHECK (best_before IS date(best_before)),
  box_id TEXT REFERENCES boxes (id) ON DELETE SET NULL,
  barcode TEXT,
  note TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE INDEX items_box_id ON items (box_id);

CREATE TABLE checklist_entries (
  id TEXT PRIMARY KEY NOT NULL,
  section TEXT NOT NULL CHECK (section IN (
    'food', 'water', 'firstAid', 'hygiene', 'documents', 'lighting', 'radio', 'grabBag', 'tools'
  )),
  label_key TEXT NOT NULL CHECK (length(label_key) >= 1),
  custom INTEGER NOT NULL CHECK (custom IN (0, 1)),
  done INTEGER NOT NULL CHECK (done IN (0, 1)),
  hidden INTEGER NOT NULL CHECK (hidden IN (0, 1)),
  auto TEXT NOT NULL CHECK (auto IN ('none', 'food', 'water'))
) STRICT;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  target_days INTEGER NOT NULL CHECK (target_days BETWEEN 1 AND 60),
  warn_days INTEGER NOT NULL CHECK (warn_days BETWEEN 1 AND 180),
  notify_enabled INTEGER NOT NULL CHECK (notify_enabled IN (0, 1)),
  notify_time TEXT NOT NULL CHECK (notify_time GLOB '[0-2][0-9]:[0-5][0-9]'),
  language TEXT NOT NULL CHECK (language IN ('en', 'de')),
  last_notified_date TEXT,
  onboarded INTEGER NOT NULL CHECK (onboarded IN (0, 1))
) STRICT;

CREATE TABLE scheduled_reminders (
  date TEXT PRIMARY KEY NOT NULL,
  fire_at TEXT NOT NULL
) STRICT;
`;
