import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { colors, radii, shadows, sizes, spacing } from "../../theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

const ICON_BY_ROUTE = { Home: "home", Centres: "business", Visits: "walk", Reports: "bar-chart", Sync: "sync-circle" };

export default function TabBar({ state, navigation, insets }) {
  return (
    <View role="tablist" style={[styles.bar, { bottom: insets.bottom + spacing.md }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? "primary" : "secondaryText";
        const icon = ICON_BY_ROUTE[route.name];
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            </View>
            <Text variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {t(`common.tabs.${route.name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: spacing.sm + 2,
    right: spacing.sm + 2,
    height: sizes.tabBar,
    flexDirection: "row",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center" },
  // A view that gains a background after mounting loses its radius on Android unless it clips.
  pill: {
    width: 50,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.pill,
  },
  selectedPill: { backgroundColor: colors.primaryTint },
});
