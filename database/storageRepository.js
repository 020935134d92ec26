export async function getDatabaseByteCount(database) {
  const [{ byteCount }] = await database.query(
    "SELECT page_count * page_size AS byteCount FROM pragma_page_count(), pragma_page_size()",
  );
  return byteCount;
}
