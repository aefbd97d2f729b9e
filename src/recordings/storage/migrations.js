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

  // Version 1 stored default titles and strip names in the language of the day.
  `ALTER TABLE Recording ADD COLUMN leftName TEXT;
  ALTER TABLE Recording ADD COLUMN rightName TEXT;
  ALTER TABLE Recording ADD COLUMN isScorePartial INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE Recording ADD COLUMN isOrphan INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE Recording ADD COLUMN earlierCameraFiles TEXT NOT NULL DEFAULT '[]';

  UPDATE Recording SET isOrphan = 1
  WHERE boxId IS NULL AND title IN ('Recovered recording', 'Vidéo récupérée');
  UPDATE Recording SET title = ''
  WHERE isOrphan OR title = stripLabel OR (boxId IS NULL AND title IN ('Recording', 'Vidéo'));
  UPDATE Recording SET stripLabel = NULL
  WHERE iif(
    boxId LIKE 'SkF:%',
    stripLabel IN ('Strip ' || (substr(boxId, 5) + 0), 'Piste ' || (substr(boxId, 5) + 0)),
    stripLabel IN ('Unlabelled', 'Sans nom')
  );

  DROP INDEX TimelineEventByRecording;
  CREATE INDEX TimelineEventByTime ON TimelineEvent (recordingId, tMs);

  CREATE TABLE TimelineSummary (
    recordingId TEXT PRIMARY KEY NOT NULL REFERENCES Recording (id) ON DELETE CASCADE,
    keyRows TEXT NOT NULL
  );`,
]
