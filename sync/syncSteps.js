import { deriveStatusChanges } from "../database/beneficiaryRepository";
import { maintainSummaries } from "./maintainSummaries";
import { removeUnusedPhotos } from "./photoFiles";
import { repairZScores } from "./repairZScores";
import { uploadPhotos } from "./uploadPhotos";

/**
 * Local rewrites that every device derives by itself (see rewriteRecordsLocally). They run before and after each sync,
 * also offline, for each held centre whose records changed since the step last ran for it. A step with
 * `dependsOnDate` also runs when the day changes. A step must write nothing when the centre is up to date.
 *
 * @type {{ name: string, dependsOnDate: boolean,
 *   run: (context: { database: object, centreId: string, today: string }) => Promise<void> }[]}
 */
export const DERIVATIONS = [{ name: "statusChanges", dependsOnDate: true, run: deriveStatusChanges }];

/**
 * Transfers and clean-up that follow each complete sync, in order. They never delay the next sync of records.
 * A task that throws is retried with backoff, and the tasks after it still run.
 *
 * @type {((context: { database: object, apiClient: object, services: object, signal: AbortSignal }) => Promise<void>)[]}
 */
export const BACKGROUND_TASKS = [repairZScores, removeUnusedPhotos, uploadPhotos, maintainSummaries];
