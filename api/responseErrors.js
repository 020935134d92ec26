import { isAxiosError, isCancel } from "axios";

import { RequestError } from "./RequestError";

const NETWORK_AUTHENTICATION_REQUIRED = 511;

// The API answers with JSON, an image or an empty body. Anything else comes from a proxy or a captive portal.
function isForeignResponse({ headers, data, config }) {
  const isUnparsedText = config.responseType !== "text" && typeof data === "string" && data !== "";
  return isUnparsedText || String(headers?.["content-type"]).includes("text/html");
}

function classifyResponse(response) {
  const { status, data } = response;
  if (status === 429) return { code: "throttled", status };
  if (status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED) return { code: "server", status };
  if (status === 413) return { code: data?.code ?? "tooLarge", status, body: data };
  // The status is omitted, so that a portal's 401 is never taken for the server's.
  if (isForeignResponse(response)) return { code: "offline" };
  return { code: data?.code ?? "server", status, body: data };
}

function createRequestError(config, details) {
  const request = `${config.method.toUpperCase()} ${config.url}`;
  return new RequestError(`${request} failed: code ${details.code}, status ${details.status ?? "none"}`, details);
}

export function checkResponse(response) {
  if (isForeignResponse(response)) throw createRequestError(response.config, { code: "offline" });
  return response;
}

/** Rethrows an axios error as a RequestError. */
export function convertError(error) {
  if (isCancel(error)) throw new RequestError("The request was cancelled", { code: "cancelled" });
  if (!isAxiosError(error)) throw error;
  // A connection that breaks after the headers gives an error whose response has a success status.
  const hasErrorResponse = error.response?.status >= 300;
  throw createRequestError(error.config, hasErrorResponse ? classifyResponse(error.response) : { code: "offline" });
}

export function isTokenRejection({ response }) {
  return response?.status === 401 && !isForeignResponse(response);
}
