import { createAxiosInstance, createHttpClient } from "./httpClient";
import { RequestError } from "./RequestError";
import { checkResponse, convertError, isTokenRejection } from "./responseErrors";
import { requestRefresh } from "./sessionApi";

const createUnauthenticatedError = (message) => new RequestError(message, { code: "unauthenticated", status: 401 });

/**
 * Returns an axios instance that sends the access token, and after a 401 refreshes it and repeats the request once.
 * Its failures are RequestErrors. `client.getAccessToken()` serves transports other than axios.
 *
 * @param {object} options
 * @param {string} options.baseURL
 * @param {import("axios").AxiosAdapter} [options.adapter]
 * @param {() => { accessToken: string, refreshToken: string } | null} options.getTokens
 * @param {(tokens: { accessToken: string, refreshToken: string }) => Promise<void>} options.onTokensRefreshed
 * @param {() => void} options.onSessionRevoked Called when the server answers a refresh with 401.
 */
export function createApiClient({ baseURL, adapter, getTokens, onTokensRefreshed, onSessionRevoked }) {
  const httpClient = createHttpClient({ baseURL, adapter });
  let pendingRefresh = null;

  // A password change or a sign-out can replace the tokens during the request, which makes its outcome irrelevant.
  async function refreshTokens(expiredTokens) {
    const areTokensCurrent = () => getTokens()?.refreshToken === expiredTokens.refreshToken;
    try {
      const { accessToken, refreshToken } = await requestRefresh(httpClient, expiredTokens.refreshToken);
      if (areTokensCurrent()) await onTokensRefreshed({ accessToken, refreshToken });
    } catch (error) {
      if (error.status !== 401) throw error;
      if (!areTokensCurrent()) return;
      onSessionRevoked();
      throw createUnauthenticatedError("POST /auth/refresh failed: the server ended the session");
    }
  }

  function addAccessToken(config) {
    const tokens = getTokens();
    if (!tokens) throw createUnauthenticatedError("The session has no tokens");
    config.headers.set("Authorization", `Bearer ${tokens.accessToken}`);
    return Object.assign(config, { accessToken: tokens.accessToken });
  }

  async function repeatAfterRefresh(error) {
    if (!isTokenRejection(error)) throw error;
    const { config } = error;
    const tokens = getTokens();
    if (tokens?.accessToken === config.accessToken) {
      pendingRefresh ??= refreshTokens(tokens).finally(() => (pendingRefresh = null));
      await pendingRefresh;
    }
    return httpClient.request(addAccessToken(config));
  }

  const client = createAxiosInstance({ baseURL, adapter });
  client.interceptors.request.use(addAccessToken);
  client.interceptors.response.use(undefined, repeatAfterRefresh);
  client.interceptors.response.use(checkResponse, convertError);
  return Object.assign(client, { getAccessToken: () => getTokens()?.accessToken ?? null });
}
