import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import Card from "../ui/Card";
import PictureTile from "../ui/PictureTile";
import Text from "../ui/Text";

export default function FormIntroduction({ picture, tint, message }) {
  return (
    <Card style={styles.card}>
      <PictureTile picture={picture} tint={tint} size={56} />
      <View style={styles.message}>
        <Text>{message}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  message: { flex: 1 },
});
