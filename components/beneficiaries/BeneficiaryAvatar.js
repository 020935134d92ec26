import { getAge } from "../../domain/age";
import { hasLiveBirth } from "../../domain/pregnancy";
import { useToday } from "../../hooks/useToday";
import RecordPhoto from "../photos/RecordPhoto";
import PictureTile from "../ui/PictureTile";

export const TILE_BY_TYPE = {
  child: { picture: "baby", tint: "yellow" },
  pregnant: { picture: "pregnant", tint: "violet" },
  lactating: { picture: "lactating", tint: "green" },
};
const TILE_BY_SEX = { female: { picture: "girl", tint: "pink" }, male: { picture: "boy", tint: "blue" } };
// A pregnancy that ended without a living baby shows neither a pregnancy nor a baby.
const WOMAN_TILE = { picture: "woman", tint: "violet" };

function getTile(beneficiary, today) {
  const { type, sex, dob, deliveryDate } = beneficiary;
  if (type === "child" && getAge(dob, today).years >= 1) return TILE_BY_SEX[sex] ?? TILE_BY_TYPE.child;
  if (type !== "child" && deliveryDate && !hasLiveBirth(beneficiary)) return WOMAN_TILE;
  return TILE_BY_TYPE[type] ?? WOMAN_TILE;
}

/** The photo of `beneficiary`, else a picture of her type. With `canOpen` a tap shows the photo in full. */
export default function BeneficiaryAvatar({ beneficiary, size = 48, canOpen = false }) {
  const today = useToday();
  const tile = <PictureTile {...getTile(beneficiary, today)} size={size} />;
  return <RecordPhoto photoKey={beneficiary.photoKey} size={size} fallback={tile} canOpen={canOpen} />;
}
