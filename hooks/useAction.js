import { useRef, useState } from "react";

import { t } from "../i18n";
import { formatExpectedFailure } from "../utils/errorText";
import { useServices } from "./useServices";

/**
 * Wraps an async `action` that a user starts. `run` ignores taps while it is running and never rejects:
 * a failure becomes `errorMessage` and goes to `onError`, and an unexpected one is also reported.
 * `formatError(error)` may supply the message for the caller's own error codes.
 */
export function useAction(action, { formatError, onError } = {}) {
  const { crashReports } = useServices();
  // State changes only on the next render, too late for a second tap in the same frame.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  function handleFailure(error) {
    const expectedMessage = formatError?.(error) ?? formatExpectedFailure(error);
    if (!expectedMessage) {
      crashReports.report(error);
    }
    const message = expectedMessage ?? t("common.errors.unexpected");
    setErrorMessage(message);
    onError?.(message);
  }

  async function run(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await action(...args);
    } catch (error) {
      handleFailure(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, errorMessage };
}
