const MAX_NAME_LENGTH = 60;

/**
 * Joins `parts` into a name of letters, digits and hyphens that any file system and mail program accepts.
 * The length limit keeps a Devanagari name, at three bytes a character, within 255 bytes.
 */
export function buildFileName(parts, extension) {
  const name = parts.join(" ").replace(/[^0-9A-Za-z\u0900-\u097F]+/g, "-");
  return `${name.slice(0, MAX_NAME_LENGTH).replace(/^-|-$/g, "")}.${extension}`;
}
