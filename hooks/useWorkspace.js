import { createContext, useContext } from "react";

export const WorkspaceContext = createContext(null);

/** Returns the signed-in user's `{ database, apiClient, syncEngine }`, or null while nobody is signed in. */
export function useWorkspace() {
  return useContext(WorkspaceContext);
}
