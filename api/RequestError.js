/**
 * A failed request. Unlike an axios error it holds no token, password or payload, so it is safe to report.
 *
 * `code` is the code in the server's response body, or one of:
 * - `offline`: no response, a timeout, or a captive portal's page
 * - `server`: a 5xx status, or a response that breaks the API's contract
 * - `throttled`: status 429
 * - `unauthenticated`: the session has no tokens, or the server ended it
 * - `cancelled`: the request's AbortSignal fired
 */
export class RequestError extends Error {
  constructor(message, { code, status = null, body = null }) {
    super(message);
    this.name = "RequestError";
    this.code = code;
    this.status = status;
    this.fieldErrors = body?.fieldErrors ?? {};
    // Not enumerable, because a response body can hold personal data.
    Object.defineProperty(this, "body", { value: body });
  }
}
