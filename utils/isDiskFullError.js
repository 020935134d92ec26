/** Matches the messages of SQLite and of the file system. */
export function isDiskFullError(error) {
  return /disk is full|no space left/i.test(error.message);
}
