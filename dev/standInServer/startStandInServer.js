import { once } from "node:events";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import cors from "cors";
import express from "express";
import { createRecord } from "../../domain/recordDefaults";
import builtInTemplate from "../../server/monitoring/builtin_template.json";
import { createAuthRoutes } from "./authRoutes";
import { createMediaRoutes } from "./mediaRoutes";
import { pullChanges } from "./pull";
import { pushChanges } from "./push";
import { createMemoryStore } from "./memoryStore";
import { updateZScores } from "./zScores";

const MAX_CHANGE_COUNT = 500;

function createApp(store, mediaDirectory) {
  const { router: authRouter, authenticate } = createAuthRoutes(store);
  const app = express().use(cors(), express.json({ limit: "5mb" }), authRouter);

  app.get("/health", (request, response) => response.json({ status: "ok" }));
  app.use(["/sync", "/media"], authenticate);
  app.post("/sync/push", (request, response) => {
    if (!Array.isArray(request.body?.changes)) return response.status(400).json({ code: "invalid" });
    if (request.body.changes.length > MAX_CHANGE_COUNT) return response.status(413).json({ code: "tooLarge" });
    response.json(pushChanges(store, request.user, request.body));
  });
  app.get("/sync/pull", (request, response) => response.json(pullChanges(store, request.user, request.query)));
  app.post("/sync/z-scores", (request, response) => {
    if (!Array.isArray(request.body?.updates)) return response.status(400).json({ code: "invalid" });
    updateZScores(store, request.user, request.body.updates);
    response.status(204).end();
  });
  app.use(createMediaRoutes(store, mediaDirectory));

  // The JSON parser's errors carry a 4xx status.
  app.use((error, request, response, next) => {
    if (!(error.status < 500)) return next(error);
    response.status(error.status).json({ code: error.status === 413 ? "tooLarge" : "invalid" });
  });
  return app;
}

/** Starts an in-memory server that holds only the built-in checklist template. Port 0 selects a free port. */
export async function startStandInServer({ host = "127.0.0.1", port = 0 } = {}) {
  const store = createMemoryStore();
  const template = createRecord("checklistTemplates", { updatedAt: new Date(0).toISOString(), ...builtInTemplate });
  store.loadRecords({ checklistTemplates: [template] });

  const mediaDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "bagiya-stand-in-"));
  const httpServer = createApp(store, mediaDirectory).listen(port, host);
  await once(httpServer, "listening");
  const closed = once(httpServer, "close").then(() => fs.rm(mediaDirectory, { recursive: true, force: true }));

  return {
    url: `http://${host}:${httpServer.address().port}`,
    loadRecords: store.loadRecords,
    closed,
    stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      return closed;
    },
  };
}
