import { StyleSheet, View } from "react-native";

import { tints } from "../../theme";
import Icon from "./Icon";
import Picture from "./Picture";

/** A `picture` or an `icon` on a rounded square; `tint` is a key of the theme's tints. */
export default function PictureTile({ picture, icon, iconColor = "primary", tint = "teal", size = 48 }) {
  const frame = { width: size, height: size, borderRadius: size * 0.32, backgroundColor: tints[tint] };

  return (
    <View style={[styles.tile, frame]}>
      {icon ? <Icon name={icon} size={size * 0.5} color={iconColor} /> : <Picture name={picture} size={size * 0.7} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
