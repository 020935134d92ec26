import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { colors, spacing } from "../../theme";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import PictureTile from "../ui/PictureTile";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const TASKS = [
  { name: "register", route: "DailyRegister", picture: "meal", tint: "yellow", describeProgress: describeRegister },
  { name: "weighing", route: "WeighingRound", picture: "scale", tint: "blue", describeProgress: describeRound },
  { name: "ration", route: "RationRound", picture: "ration", tint: "green", describeProgress: describeRound },
];

function describeRegister({ status, presentCount, totalCount }) {
  if (status === "open") {
    const text = t("dailyWork.today.present", { presentCount, totalCount });
    return { text: totalCount > 0 ? text : t("dailyWork.calendar.statuses.open"), color: "normal" };
  }
  return {
    text: t(`dailyWork.calendar.statuses.${status}`),
    color: status === "pending" ? "moderate" : "secondaryText",
  };
}

function describeRound({ remainingCount, totalCount }) {
  if (totalCount === 0) return { text: t("dailyWork.today.nobody"), color: "secondaryText" };
  if (remainingCount === 0) return { text: t("dailyWork.today.allDone"), color: "normal" };
  return { text: t("dailyWork.today.left", { count: remainingCount }), color: "moderate" };
}

/** One centre of listDailyProgress, as a single line of tiles. */
export default function TodayCard({ progress, hasCentreName }) {
  const navigation = useNavigation();
  const { centre, register } = progress;

  function renderTile({ name, route, picture, tint, describeProgress }, index) {
    const title = t(`dailyWork.${name}.title`);
    const { text, color } = describeProgress(progress[name]);
    return (
      <Touchable
        key={name}
        aria-label={`${title}: ${text}`}
        onPress={() => navigation.navigate(route, { centreId: centre.id })}
        style={[styles.tile, index > 0 && styles.divided]}
      >
        <PictureTile picture={picture} tint={tint} size={44} />
        <Text variant="caption" weight="bold" align="center" maxFontSizeMultiplier={1.15} style={styles.title}>
          {title}
        </Text>
        <Text variant="small" color={color} align="center">
          {text}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      {hasCentreName && (
        <Text variant="label" weight="bold" numberOfLines={2} style={styles.centreName}>
          {centre.name}
        </Text>
      )}
      <View style={styles.tiles}>{TASKS.map(renderTile)}</View>
      {register.missingDayCount > 0 && (
        <Badge
          tone="moderate"
          icon="warning"
          label={t("dailyWork.today.missingDays", { count: register.missingDayCount })}
          style={styles.badge}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
  centreName: { paddingHorizontal: spacing.md },
  tiles: { flexDirection: "row" },
  tile: { flex: 1, alignItems: "center", paddingHorizontal: 2 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.background },
  title: { marginTop: spacing.xs },
  badge: { alignSelf: "center" },
});
