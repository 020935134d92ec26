import { Image } from "expo-image";
import { StyleSheet } from "react-native";

/** The illustration of a centre. It fills the width unless `style` sizes it. */
export default function CentreScene({ style }) {
  return (
    <Image
      source={require("../../assets/centreScene.webp")}
      contentPosition="bottom"
      style={style ?? styles.scene}
      alt=""
      aria-hidden
    />
  );
}

const styles = StyleSheet.create({
  scene: { width: "100%", aspectRatio: 360 / 190 },
});
