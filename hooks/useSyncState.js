import { useSelector } from "react-redux";

/** Returns the sync engine's state, or only the part that `selectValue` picks, which renders less often. */
export function useSyncState(selectValue = (syncState) => syncState) {
  return useSelector((state) => selectValue(state.sync));
}
