/** Matches SQLite's SQLITE_FULL text and the file system's ENOSPC text. */
export function isDiskFullError(error) {
  return /disk is full|no space left/i.test(error.message);
}
