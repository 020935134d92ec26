import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { radii, spacing } from "../../theme";
import IconButton from "../ui/IconButton";
import RecordPhoto from "./RecordPhoto";

export const THUMBNAIL_SIZE = 88;

/** Wrapping thumbnails of `photoKeys`, followed by `children`. With `onRemove` each has a remove button. */
export default function PhotoStrip({ photoKeys, onRemove, children }) {
  return (
    <View style={styles.strip}>
      {photoKeys.map((photoKey) => (
        <View key={photoKey}>
          <RecordPhoto photoKey={photoKey} size={THUMBNAIL_SIZE} style={styles.thumbnail} />
          {onRemove && (
            <IconButton
              icon="close"
              label={t("photos.remove")}
              hitSlop={spacing.sm}
              onPress={() => onRemove(photoKey)}
              style={styles.remove}
            />
          )}
        </View>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  thumbnail: { borderRadius: radii.control },
  remove: { position: "absolute", top: spacing.xs, right: spacing.xs, width: 32, height: 32 },
});
