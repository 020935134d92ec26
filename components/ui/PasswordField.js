import { useState } from "react";
import { StyleSheet } from "react-native";

import { t } from "../../i18n";
import { spacing } from "../../theme";
import IconButton from "./IconButton";
import TextField from "./TextField";

export default function PasswordField({ isNewPassword, ...textFieldProps }) {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? "new-password" : "current-password"}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={t(isVisible ? "common.hidePassword" : "common.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      }
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -spacing.md },
});
