/** Migration n takes the database from version n to n + 1. Add to the end; never edit one. */
export const MIGRATIONS = [
  `CREATE TABLE Recording (
    id TEXT PRIMARY KEY NOT NULL,
    status TEXT NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'ready', 'deleting')),
    boxId TEXT,
    stripLabel TEXT,
    title TEXT NOT NULL,
    videoUri TEXT,
    thumbUri TEXT,
    startedAt TEXT NOT NULL,
    durationMs INTEGER,
    finalLeft INTEGER,
    finalRight INTEGER,
    weapon TEXT,
    aspectRatio REAL NOT NULL,
    swapped INTEGER NOT NULL DEFAULT 0,
    nudgeMs INTEGER NOT NULL DEFAULT 0,
    stoppedMs INTEGER,
    cameraDelayMs INTEGER
  );

  CREATE TABLE TimelineEvent (
    id INTEGER PRIMARY KEY,
    recordingId TEXT NOT NULL REFERENCES Recording (id) ON DELETE CASCADE,
    tMs INTEGER NOT NULL,
    state TEXT NOT NULL,
    isTouch INTEGER NOT NULL
  );
  CREATE INDEX TimelineEventByRecording ON TimelineEvent (recordingId);

  CREATE TABLE Tag (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL,
    foldedName TEXT NOT NULL
  );
  CREATE UNIQUE INDEX TagByFoldedName ON Tag (foldedName);

  CREATE TABLE RecordingTag (
    recordingId TEXT NOT NULL REFERENCES Recording (id) ON DELETE CASCADE,
    tagId INTEGER NOT NULL REFERENCES Tag (id) ON DELETE CASCADE,
    PRIMARY KEY (recordingId, tagId)
  );`,
]
