import { useFocusEffect } from "@react-navigation/native";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { useCallback, useState } from "react";

import { findQueryResult, storeQueryResult } from "./queryResultCache";
import { useServices } from "./useServices";
import { useWorkspace } from "./useWorkspace";

/**
 * Runs `queryFunction(database, params)`, and again whenever one of `tables` changes while the screen is focused.
 * `queryFunction` is declared outside the component and `params` is JSON. The first render has the data of a recent
 * identical query if `tables` have not changed since. Returns `{ data, error, isLoading, hasPreviousData, retry }`:
 * while new `params` load, `data` is that of the previous ones.
 */
export function useLiveQuery(queryFunction, params, tables) {
  const { database } = useWorkspace();
  const { crashReports } = useServices();
  const serializedParams = JSON.stringify(params);
  const [result, setResult] = useState(() => {
    const data = findQueryResult(database, { queryFunction, serializedParams });
    return { data, error: null, isLoading: data === undefined, serializedParams };
  });
  const [attemptCount, setAttemptCount] = useState(0);
  const serializedInputs = JSON.stringify({ params, tables, attemptCount });

  const startWatching = useCallback(() => {
    const inputs = JSON.parse(serializedInputs);
    return watchQuery(database, inputs.tables, () => queryFunction(database, inputs.params), {
      onData: (data, { isStale }) => {
        if (!isStale) {
          storeQueryResult(database, { queryFunction, serializedParams, tables: inputs.tables }, data);
        }
        // The unchanged parts of a result keep their identity, so that React skips the components that show them.
        setResult((previous) =>
          copyWithStructuralSharing(previous, { data, error: null, isLoading: false, serializedParams }),
        );
      },
      onError: (error) => {
        crashReports.report(error);
        setResult({ data: undefined, error, isLoading: false, serializedParams });
      },
    });
  }, [crashReports, database, queryFunction, serializedInputs, serializedParams]);
  // Unlike useIsFocused, this does not render the covered screen again while the next one opens.
  useFocusEffect(startWatching);

  return {
    data: result.data,
    error: result.error,
    isLoading: result.isLoading,
    hasPreviousData: result.serializedParams !== serializedParams,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}

// Changes that arrive during a run mark its data as `isStale` and cause one further run, not one each.
function watchQuery(database, tables, runQuery, { onData, onError }) {
  let isWatching = true;
  let isRunning = false;
  let isStale = false;

  async function refreshResult() {
    isStale = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (isStale && isWatching) {
      isStale = false;
      await runQuery().then(
        (data) => isWatching && onData(data, { isStale }),
        (error) => isWatching && onError(error),
      );
    }
    isRunning = false;
  }

  const unsubscribe = database.subscribe(tables, refreshResult);
  refreshResult();
  return () => {
    isWatching = false;
    unsubscribe();
  };
}
