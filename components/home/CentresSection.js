import { useProfile } from "../../hooks/useSession";
import AssignedCentresSection from "./AssignedCentresSection";
import RegionCentresSection from "./RegionCentresSection";

export default function CentresSection() {
  return useProfile().role === "admin" ? <RegionCentresSection /> : <AssignedCentresSection />;
}
