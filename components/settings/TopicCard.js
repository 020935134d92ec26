import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { spacing } from "../../theme";
import Card from "../ui/Card";
import PictureTile from "../ui/PictureTile";
import Text from "../ui/Text";

/** Shows the translations `<textKey>.title` and `<textKey>.text` with a picture. */
export default function TopicCard({ textKey, picture, tint }) {
  return (
    <Card>
      <View style={styles.header}>
        <PictureTile picture={picture} tint={tint} size={40} />
        <Text role="heading" variant="subheading" style={styles.title}>
          {t(`${textKey}.title`)}
        </Text>
      </View>
      <Text color="secondaryText">{t(`${textKey}.text`)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
