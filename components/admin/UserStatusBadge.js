import { t } from "../../i18n";
import Badge from "../ui/Badge";

const TONE_BY_STATUS = { active: "normal", invited: "information", needsCode: "moderate", deactivated: "neutral" };

export default function UserStatusBadge({ status }) {
  return <Badge tone={TONE_BY_STATUS[status]} label={t(`admin.users.statuses.${status}`)} />;
}
