import { AxiosError, CanceledError } from "axios";

export const CAPTIVE_PORTAL_PAGE = { data: "<html>Log in to Wi-Fi</html>", headers: { "content-type": "text/html" } };

export function failWithNetworkError(config) {
  throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
}

function waitForReply(reply, signal) {
  return new Promise((resolve, reject) => {
    const cancel = () => reject(new CanceledError());
    signal?.addEventListener("abort", cancel);
    Promise.resolve(reply)
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener("abort", cancel));
  });
}

/**
 * An axios adapter that answers from `handlers`, which maps a path to
 * `(request) => ({ status, data, headers })`. A handler that returns null loses the connection.
 * `adapter.handlers` can be changed later, and `adapter.listRequests(path)` returns what was sent.
 */
export function createFakeAdapter(handlers) {
  const requests = [];

  async function adapter(config) {
    const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const request = { path: config.url, params: config.params, authorization: config.headers.Authorization, body };
    requests.push(request);

    const reply = await waitForReply(adapter.handlers[config.url](request), config.signal);
    if (!reply) failWithNetworkError(config);
    const response = { status: 200, headers: {}, ...reply, config };
    if (response.status >= 300) throw new AxiosError("Request failed", undefined, config, undefined, response);
    return response;
  }

  return Object.assign(adapter, { handlers, listRequests: (path) => requests.filter((item) => item.path === path) });
}
