import { listUserActions } from "../../domain/users";
import { useProfile } from "../../hooks/useSession";
import { useSheets } from "../../hooks/useSheets";
import { useSyncState } from "../../hooks/useSyncState";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useUserActions } from "../../hooks/useUserActions";
import { t } from "../../i18n";
import { formatAdminError } from "../../utils/adminText";
import ConfirmationSheet from "../ui/ConfirmationSheet";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import IssuedCodeSheet from "./IssuedCodeSheet";

// The keys are function names of createUserActions and keys of admin.actions.
const APPEARANCE_BY_ACTION = {
  resendInvitation: { icon: "paper-plane-outline", tone: "information" },
  revokeInvitation: { icon: "close-circle-outline", tone: "severe" },
  issueResetCode: { icon: "key-outline", tone: "information" },
  signOutUser: { icon: "phone-portrait-outline", tone: "moderate" },
  deactivateUser: { icon: "ban-outline", tone: "severe" },
  reactivateUser: { icon: "checkmark-circle-outline", tone: "normal" },
};

export default function UserActionList({ user }) {
  const userActions = useUserActions();
  const profile = useProfile();
  const isOnline = useSyncState((state) => state.isOnline);
  const { openSheet } = useSheets();
  const { showSnackbar } = useSnackbar();

  async function runAction(action) {
    const issuedCode = await userActions[action](user.id);
    if (issuedCode) {
      openSheet(IssuedCodeSheet, { issuedCode });
    } else {
      showSnackbar(t(`admin.actions.${action}.done`));
    }
  }

  function confirmAction(action) {
    openSheet(ConfirmationSheet, {
      ...APPEARANCE_BY_ACTION[action],
      title: t(`admin.actions.${action}.title`, { name: user.name }),
      message: t(`admin.actions.${action}.message`),
      confirmLabel: t(`admin.actions.${action}.confirm`),
      formatError: formatAdminError,
      onConfirm: () => runAction(action),
    });
  }

  return (
    <RowGroup>
      {listUserActions(user, profile.id).map((action) => (
        <Row
          key={action}
          icon={APPEARANCE_BY_ACTION[action].icon}
          color={APPEARANCE_BY_ACTION[action].tone === "severe" ? "severe" : undefined}
          title={t(`admin.actions.${action}.label`)}
          disabled={!isOnline}
          onPress={() => confirmAction(action)}
        />
      ))}
    </RowGroup>
  );
}
