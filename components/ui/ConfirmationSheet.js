import { StyleSheet, View } from "react-native";

import { useAction } from "../../hooks/useAction";
import { t } from "../../i18n";
import { radii, spacing, tones } from "../../theme";
import Button from "./Button";
import Icon from "./Icon";
import Notice from "./Notice";
import Sheet from "./Sheet";
import Text from "./Text";

/**
 * Asks before an action. It closes when `onConfirm` resolves and shows the failure when it rejects.
 * Without `onConfirm` it only informs. The tone "severe" marks a destructive action.
 */
export default function ConfirmationSheet({
  title,
  message,
  tone = "severe",
  icon = "trash-outline",
  confirmLabel,
  confirmIcon,
  cancelLabel = t("common.cancel"),
  formatError,
  onConfirm,
  onClose,
  children,
}) {
  const confirmation = useAction(
    async () => {
      await onConfirm();
      onClose();
    },
    { formatError },
  );

  const footer = (
    <>
      {confirmation.errorMessage && <Notice tone="severe" message={confirmation.errorMessage} />}
      {onConfirm && (
        <Button
          label={confirmLabel}
          icon={confirmIcon}
          variant={tone === "severe" ? "danger" : "primary"}
          isLoading={confirmation.isRunning}
          onPress={() => confirmation.run()}
        />
      )}
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <Sheet footer={footer}>
      <View style={[styles.circle, { backgroundColor: tones[tone].background }]}>
        <Icon name={icon} size={38} color={tone} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 80,
    height: 80,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    marginTop: spacing.sm,
    borderRadius: radii.pill,
  },
});
