/** The `uploadFile` of the files service, for a platform that has Blob and FormData. */
export async function uploadBlob(blob, { url, headers, fields, signal }) {
  const body = new FormData();
  Object.entries(fields).forEach(([name, value]) => body.append(name, value));
  body.append("file", blob, "photo.jpg");
  const response = await fetch(url, { method: "POST", headers, body, signal });
  return { status: response.status, headers: Object.fromEntries(response.headers), body: await response.text() };
}
