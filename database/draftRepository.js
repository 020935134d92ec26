/** Returns the JSON value saved under `key`, or null. */
export async function getDraft(database, key) {
  const [row] = await database.query("SELECT value FROM drafts WHERE key = ?", [key]);
  return row ? JSON.parse(row.value) : null;
}

export async function saveDraft(database, key, value) {
  await database.run("REPLACE INTO drafts (key, value) VALUES (?, ?)", [key, JSON.stringify(value)]);
}

export async function removeDraft(database, key) {
  await database.run("DELETE FROM drafts WHERE key = ?", [key]);
}
