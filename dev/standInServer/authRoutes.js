import { randomUUID } from "node:crypto";
import express from "express";
import { normalizeIdentifier } from "../../domain/normalization";
import { getProfile } from "./scope";

/** Returns the router of /auth and a middleware that sets `request.user`. Tokens end only with a sign-out. */
export function createAuthRoutes(store) {
  const sessions = new Set();
  const findSession = (predicate) => [...sessions].find(predicate);
  const refuse = (response) => response.status(401).json({ code: "unauthorized" });

  function sendSession(response, { userId, accessToken, refreshToken }) {
    response.json({ accessToken, refreshToken, profile: getProfile(store, store.getRecord("users", userId)) });
  }

  function authenticate(request, response, next) {
    request.session = findSession(({ accessToken }) => request.get("Authorization") === `Bearer ${accessToken}`);
    if (!request.session) return refuse(response);
    request.user = store.getRecord("users", request.session.userId);
    next();
  }

  const router = express.Router();

  router.post("/auth/login", (request, response) => {
    const { identifier, password } = request.body ?? {};
    if (typeof identifier !== "string" || typeof password !== "string")
      return response.status(400).json({ code: "invalid" });
    const login = normalizeIdentifier(identifier);
    const user = login && store.listRecords("users").find(({ phone, email }) => [phone, email].includes(login));
    if (!user?.active || store.getPassword(user.id) !== password) return refuse(response);

    const session = { userId: user.id, accessToken: randomUUID(), refreshToken: randomUUID() };
    sessions.add(session);
    sendSession(response, session);
  });

  router.post("/auth/refresh", (request, response) => {
    const session = findSession(({ refreshToken }) => refreshToken === request.body?.refreshToken);
    if (!session) return refuse(response);
    sendSession(response, session);
  });

  router.post("/auth/logout", authenticate, (request, response) => {
    sessions.delete(request.session);
    response.status(204).end();
  });

  return { router, authenticate };
}
