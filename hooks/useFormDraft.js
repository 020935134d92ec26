import isEmpty from "lodash/isEmpty";
import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";

import { getDraft, removeDraft, saveDraft } from "../database/draftRepository";
import { useServices } from "./useServices";
import { useWorkspace } from "./useWorkspace";

const SAVE_DELAY_MS = 400;

/**
 * Keeps a form's `changedValues` in the database under `draftKey`, and passes those of an earlier run to `onRestore`.
 * Only changed values are kept, so a restored draft does not revert what a sync changed in other fields.
 */
export function useFormDraft({ draftKey, changedValues, onRestore }) {
  const database = useWorkspace()?.database;
  const { crashReports } = useServices();
  const [isLoading, setIsLoading] = useState(Boolean(draftKey));
  const timerRef = useRef(null);
  const serializedValues = JSON.stringify(changedValues);
  const restoreValues = useEffectEvent((values) => values && onRestore(values));

  const writeDraft = useCallback(
    async (values) => {
      clearTimeout(timerRef.current);
      if (draftKey) {
        const write = isEmpty(values) ? removeDraft(database, draftKey) : saveDraft(database, draftKey, values);
        // A draft is a convenience: its failure must not block the form or mask a successful save.
        await write.catch(crashReports.report);
      }
    },
    [crashReports, database, draftKey],
  );

  useEffect(() => {
    if (draftKey) {
      getDraft(database, draftKey)
        .then((values) => restoreValues(values), crashReports.report)
        .finally(() => setIsLoading(false));
    }
  }, [crashReports, database, draftKey]);

  useEffect(() => {
    if (isLoading || !draftKey) {
      return undefined;
    }
    timerRef.current = setTimeout(() => writeDraft(JSON.parse(serializedValues)), SAVE_DELAY_MS);
    return () => clearTimeout(timerRef.current);
  }, [draftKey, isLoading, serializedValues, writeDraft]);

  return { isLoading, saveDraft: () => writeDraft(changedValues), removeDraft: () => writeDraft({}) };
}
