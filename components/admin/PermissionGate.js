import { hasPermission } from "../../domain/permissions";
import { useProfile } from "../../hooks/useSession";
import Screen from "../ui/Screen";
import StatusState from "../ui/StatusState";

/** Replaces the screen in `children` when the role lacks `action`, as after a change of role while it is open. */
export default function PermissionGate({ action, title, children }) {
  if (hasPermission(useProfile(), action)) {
    return children;
  }
  return (
    <Screen title={title}>
      <StatusState status="notPermitted" />
    </Screen>
  );
}
