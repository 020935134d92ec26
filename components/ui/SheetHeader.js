import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../theme";
import { preventPartWrapping } from "../../utils/text";
import PictureTile from "./PictureTile";
import Text from "./Text";

// Both widths are in dp at a font scale of 1.
const MIN_TITLE_WIDTH = 136;
const MIN_WINDOW_WIDTH_FOR_PICTURE_AND_ACTION = 360;

/** To keep room for the title, a narrow window omits the `picture` and a wide `action` wraps to a second line. */
export default function SheetHeader({ title, subtitle, picture, tint, action }) {
  const { width, fontScale } = useWindowDimensions();
  const canShowPicture = !action || width >= MIN_WINDOW_WIDTH_FOR_PICTURE_AND_ACTION * fontScale;

  return (
    <View style={styles.header}>
      {picture && canShowPicture && <PictureTile picture={picture} tint={tint} />}
      <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {preventPartWrapping(subtitle)}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
  titles: { flexGrow: 1, flexShrink: 1 },
});
