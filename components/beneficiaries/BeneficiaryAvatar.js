import { getAge } from "../../domain/age";
import { getToday } from "../../domain/calendar";
import { hasLiveBirth } from "../../domain/pregnancy";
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

function getTile(beneficiary) {
  const { type, sex, dob, deliveryDate } = beneficiary;
  if (type === "child" && getAge(dob, getToday()).years >= 1) return TILE_BY_SEX[sex] ?? TILE_BY_TYPE.child;
  if (type !== "child" && deliveryDate && !hasLiveBirth(beneficiary)) return WOMAN_TILE;
  return TILE_BY_TYPE[type] ?? WOMAN_TILE;
}

/** The photo of `beneficiary`, else a picture of her type. With `canOpen` a tap shows the photo in full. */
export default function BeneficiaryAvatar({ beneficiary, size = 48, canOpen = false }) {
  const tile = <PictureTile {...getTile(beneficiary)} size={size} />;
  return <RecordPhoto photoKey={beneficiary.photoKey} size={size} fallback={tile} canOpen={canOpen} />;
}
