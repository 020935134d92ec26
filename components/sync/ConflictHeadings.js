import { View } from "react-native";

import { useProfile } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { formatTimestamp } from "../../utils/dateText";
import Columns from "../ui/Columns";
import Text from "../ui/Text";

/** Who wrote each of the two columns of a conflict, and when. */
export default function ConflictHeadings({ conflict, names }) {
  const profile = useProfile();
  const today = useToday();

  function renderHeading(outcome, userId, { updatedAt }) {
    const author = userId === profile.id ? t("sync.conflicts.yours") : (names[userId] ?? t("sync.conflicts.otherUser"));
    return (
      <View key={outcome} accessible>
        <Text variant="caption" weight="bold" color={outcome === "kept" ? "normal" : "secondaryText"}>
          {t(`sync.conflicts.${outcome}`)}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {author}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatTimestamp(updatedAt, today)}
        </Text>
      </View>
    );
  }

  return (
    <Columns gap={spacing.sm}>
      {renderHeading("kept", conflict.winningUserId, conflict.winningVersion)}
      {renderHeading("replaced", conflict.losingUserId, conflict.losingVersion)}
    </Columns>
  );
}
