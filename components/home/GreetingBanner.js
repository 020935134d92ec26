import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { useProfile } from "../../hooks/useSession";
import { t } from "../../i18n";
import { colors, spacing } from "../../theme";
import CentreScene from "../ui/CentreScene";
import Text from "../ui/Text";
import SyncBadge from "./SyncBadge";

const FADE_COLORS = [colors.transparentBackground, colors.background];

export default function GreetingBanner() {
  const [firstName] = useProfile().name.split(" ");

  return (
    <View style={styles.header}>
      <View style={styles.illustration}>
        <CentreScene />
        <LinearGradient colors={FADE_COLORS} start={{ x: 1, y: 0 }} end={{ x: 0, y: 0 }} style={styles.leftFade} />
        <LinearGradient colors={FADE_COLORS} style={styles.bottomFade} />
      </View>
      <View style={styles.greeting}>
        <Text color="secondaryText">{t("home.greeting")}</Text>
        <Text role="heading" variant="title" numberOfLines={1}>
          {firstName}
        </Text>
      </View>
      <SyncBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm + 2, paddingTop: spacing.xl, paddingLeft: spacing.xs },
  illustration: { position: "absolute", top: 0, right: -spacing.lg, width: "58%", maxWidth: 210 },
  leftFade: { position: "absolute", top: 0, bottom: 0, left: 0, width: spacing.xl },
  bottomFade: { position: "absolute", left: 0, right: 0, bottom: 0, height: spacing.md },
  greeting: { width: "50%" },
});
