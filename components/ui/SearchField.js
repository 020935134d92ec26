import { StyleSheet } from "react-native";

import { t } from "../../i18n";
import { colors, sizes, spacing } from "../../theme";
import IconButton from "./IconButton";
import InputFrame from "./InputFrame";
import TextInput from "./TextInput";

export default function SearchField({ placeholder, value, onChange, ...inputProps }) {
  return (
    <InputFrame icon="search-outline" style={styles.frame}>
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        variant="body"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {Boolean(value) && (
        <IconButton variant="plain" icon="close-circle" label={t("common.clearSearch")} onPress={() => onChange("")} />
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 52, paddingRight: spacing.xs, borderWidth: 1, borderColor: colors.border },
  input: { flex: 1, minHeight: sizes.touchTarget },
});
