import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import PictureTile from "./PictureTile";
import Text from "./Text";

export default function SheetHeader({ title, subtitle, picture, tint, action }) {
  return (
    <View style={styles.header}>
      {picture && <PictureTile picture={picture} tint={tint} />}
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  titles: { flex: 1 },
});
