import { formatAssignment, formatLastSync } from "../../utils/adminText";
import { joinLines, preventPartWrapping } from "../../utils/text";
import Row from "../ui/Row";
import RoleTile from "./RoleTile";
import UserStatusBadge from "./UserStatusBadge";

export default function UserRow({ user, today, onPress }) {
  const assignment = preventPartWrapping(formatAssignment(user));

  return (
    <Row
      leading={<RoleTile role={user.role} />}
      title={user.name}
      subtitle={joinLines(assignment, !user.isInvited && formatLastSync(user, today))}
      trailing={user.status !== "active" && <UserStatusBadge status={user.status} />}
      onPress={onPress}
    />
  );
}
