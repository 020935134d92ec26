import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { t } from "../../i18n";
import { colors, spacing } from "../../theme";
import IconButton from "../ui/IconButton";

/** One photo on the full screen. */
export default function PhotoViewer({ uri, onClose }) {
  const insets = useSafeAreaInsets();

  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={styles.viewer}>
        <Image source={{ uri }} contentFit="contain" cachePolicy="none" alt={t("photos.photo")} style={styles.image} />
        <IconButton
          icon="close"
          label={t("common.close")}
          onPress={onClose}
          style={[styles.close, { top: insets.top + spacing.md }]}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.text },
  image: { flex: 1 },
  close: { position: "absolute", right: spacing.lg },
});
