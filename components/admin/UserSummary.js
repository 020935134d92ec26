import { StyleSheet, View } from "react-native";

import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatLastSync } from "../../utils/adminText";
import { formatTimestamp } from "../../utils/dateText";
import { formatEnum } from "../../utils/enumText";
import { formatPhone, joinParts } from "../../utils/text";
import CallButton from "../beneficiaries/CallButton";
import Card from "../ui/Card";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import Text from "../ui/Text";
import RoleTile from "./RoleTile";
import UserStatusBadge from "./UserStatusBadge";

function describeStatus(user, today) {
  if (user.status === "active") return formatLastSync(user, today);
  const time = user.invitationExpiresAt && formatTimestamp(user.invitationExpiresAt, today);
  return t(`admin.users.statusNotes.${user.status}`, { time });
}

export default function UserSummary({ user }) {
  const today = useToday();

  return (
    <>
      <Card>
        <View style={styles.identity}>
          <RoleTile role={user.role} size={68} />
          <View style={styles.names}>
            <Text role="heading" variant="heading">
              {user.name}
            </Text>
            <Text color="secondaryText">{joinParts(formatEnum("role", user.role), user.regionName)}</Text>
            <UserStatusBadge status={user.status} />
          </View>
        </View>
        <Text variant="caption" color="secondaryText">
          {describeStatus(user, today)}
        </Text>
      </Card>
      <RowGroup>
        <Row
          icon="call-outline"
          title={formatPhone(user.phone)}
          subtitle={t("admin.form.phone")}
          action={<CallButton beneficiary={user} />}
        />
        <Row icon="mail-outline" title={user.email ?? t("common.notSet")} subtitle={t("admin.form.email")} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "flex-start", gap: spacing.lg },
  names: { flex: 1, gap: spacing.xs },
});
