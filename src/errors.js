// The native modules expose no portable error codes, so these match SQLite's and POSIX's messages.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|No space left/i
const CORRUPT_DATABASE_PATTERN = /not a database|malformed/i

export class NewerFormatError extends Error {}

export class StorageFullError extends Error {}

export function isStorageFullError(error) {
  return error instanceof StorageFullError || STORAGE_FULL_PATTERN.test(error?.message)
}

export function isCorruptDatabaseError(error) {
  return CORRUPT_DATABASE_PATTERN.test(error?.message)
}
