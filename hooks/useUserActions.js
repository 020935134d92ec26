import { createUserActions } from "../sync/userActions";
import { useWorkspace } from "./useWorkspace";

export function useUserActions() {
  return createUserActions(useWorkspace());
}
