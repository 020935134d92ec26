import { useSyncState } from "../../hooks/useSyncState";
import Notice from "../ui/Notice";

/** Shows `message` while the phone is offline. */
export default function NetworkNotice({ message }) {
  const isOnline = useSyncState((state) => state.isOnline);
  return isOnline ? null : <Notice tone="moderate" icon="cloud-offline-outline" message={message} />;
}
