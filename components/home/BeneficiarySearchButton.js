import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { t } from "../../i18n";
import { colors } from "../../theme";
import InputFrame from "../ui/InputFrame";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** Looks like a search field and opens the search screen. */
export default function BeneficiarySearchButton() {
  const navigation = useNavigation();

  return (
    <Touchable onPress={() => navigation.navigate("BeneficiarySearch")}>
      <InputFrame icon="search-outline" style={styles.frame}>
        <Text color="secondaryText" style={styles.text}>
          {t("beneficiaries.search.title")}
        </Text>
      </InputFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 52, borderWidth: 1, borderColor: colors.border },
  text: { flex: 1 },
});
