import * as Haptics from "expo-haptics";
import { useEffect, useMemo, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ToastContext } from "../../hooks/useToast";
import { colors, radii, shadows, spacing } from "../../theme";
import Icon from "./Icon";
import Text from "./Text";

const { Success, Warning, Error: Failure } = Haptics.NotificationFeedbackType;
const APPEARANCE_BY_TYPE = {
  success: { icon: "checkmark-circle", color: "chartNormal", feedback: Success, milliseconds: 2500 },
  warning: { icon: "warning", color: "chartModerate", feedback: Warning, milliseconds: 6000 },
  error: { icon: "alert-circle", color: "chartSevere", feedback: Failure, milliseconds: 6000 },
};

export default function ToastHost({ children }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const host = useMemo(
    () => ({ showToast: (message, type = "success") => setToast({ message, ...APPEARANCE_BY_TYPE[type] }) }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    Haptics.notificationAsync(toast.feedback);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.milliseconds);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={host}>
      {children}
      {toast && (
        <View style={[styles.layer, { top: insets.top + spacing.md }]}>
          <Animated.View role="status" entering={FadeInUp.duration(180)} style={styles.toast}>
            <Icon name={toast.icon} color={toast.color} />
            <Text variant="label" color="inverseText" style={styles.message}>
              {toast.message}
            </Text>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", left: spacing.lg, right: spacing.lg, alignItems: "center", pointerEvents: "none" },
  toast: {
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
