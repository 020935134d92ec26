import * as Haptics from "expo-haptics";
import { useEffect, useMemo, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SnackbarContext } from "../../hooks/useSnackbar";
import { colors, radii, shadows, spacing } from "../../theme";
import Icon from "./Icon";
import Text from "./Text";

const { Success, Warning, Error: Failure } = Haptics.NotificationFeedbackType;
const APPEARANCE_BY_TYPE = {
  success: { icon: "checkmark-circle", color: "chartNormal", feedback: Success, milliseconds: 2500 },
  warning: { icon: "warning", color: "chartModerate", feedback: Warning, milliseconds: 6000 },
  error: { icon: "alert-circle", color: "chartSevere", feedback: Failure, milliseconds: 6000 },
};

export default function SnackbarHost({ children }) {
  const insets = useSafeAreaInsets();
  const [snackbar, setSnackbar] = useState(null);
  const host = useMemo(
    () => ({ showSnackbar: (message, type = "success") => setSnackbar({ message, ...APPEARANCE_BY_TYPE[type] }) }),
    [],
  );

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    Haptics.notificationAsync(snackbar.feedback);
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(() => setSnackbar(null), snackbar.milliseconds);
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <SnackbarContext value={host}>
      {children}
      {snackbar && (
        <View style={[styles.layer, { top: insets.top + spacing.md }]}>
          <Animated.View role="status" entering={FadeInUp.duration(180)} style={styles.snackbar}>
            <Icon name={snackbar.icon} color={snackbar.color} />
            <Text variant="label" color="inverseText" style={styles.message}>
              {snackbar.message}
            </Text>
          </Animated.View>
        </View>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", left: spacing.lg, right: spacing.lg, alignItems: "center", pointerEvents: "none" },
  snackbar: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
