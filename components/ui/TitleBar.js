import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useContext } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { sizes, spacing } from "../../theme";
import { preventPartWrapping } from "../../utils/text";
import IconButton from "./IconButton";
import Text from "./Text";

/** A large title on a tab; a back button and a smaller title elsewhere. */
export default function TitleBar({ title, subtitle, actions }) {
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;

  return (
    <View style={styles.header}>
      {!isTab && <IconButton icon="chevron-back" label={t("common.back")} onPress={() => navigation.goBack()} />}
      <View style={[styles.titles, isTab && styles.tabTitles]}>
        {Boolean(title) && (
          <Text role="heading" variant={isTab ? "title" : "heading"} numberOfLines={2}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {preventPartWrapping(subtitle)}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.xl,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
  tabTitles: { paddingLeft: spacing.xs },
});
