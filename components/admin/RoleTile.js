import PictureTile from "../ui/PictureTile";

const TINT_BY_ROLE = { worker: "yellow", supervisor: "violet", admin: "blue" };

export default function RoleTile({ role, size }) {
  return <PictureTile picture={role} tint={TINT_BY_ROLE[role]} size={size} />;
}
