import { getEntryAppearance } from "../../utils/entryText";
import BeneficiaryAvatar from "../beneficiaries/BeneficiaryAvatar";
import PictureTile from "../ui/PictureTile";

const TILE_SIZE = 44;
const APPEARANCE_BY_COLLECTION = {
  regions: { picture: "map", tint: "blue" },
  centres: { picture: "house", tint: "yellow" },
  checklistTemplates: { picture: "clipboard", tint: "violet" },
  homeVisits: { picture: "house", tint: "green" },
  monitoringRecords: { picture: "clipboard", tint: "blue" },
  dailyRegisters: { picture: "calendar", tint: "pink" },
};

export default function RecordTile({ collection, record, isPhoto }) {
  if (isPhoto) {
    return <PictureTile picture="camera" tint="grey" size={TILE_SIZE} />;
  }
  if (collection === "beneficiaries") {
    return <BeneficiaryAvatar beneficiary={record} size={TILE_SIZE} />;
  }
  return <PictureTile {...(APPEARANCE_BY_COLLECTION[collection] ?? getEntryAppearance(record))} size={TILE_SIZE} />;
}
