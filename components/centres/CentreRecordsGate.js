import { useCentreRecords } from "../../hooks/useCentreRecords";
import CentreRecordsState from "./CentreRecordsState";

/** Renders `children` once the centre's records are on the phone, and until then their download or why it failed. */
export default function CentreRecordsGate({ centreId, isCompact, children }) {
  const records = useCentreRecords(centreId);
  return records.status === "ready" ? children : <CentreRecordsState {...records} isCompact={isCompact} />;
}
