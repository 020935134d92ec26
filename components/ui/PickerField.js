import { StyleSheet } from "react-native";

import { colors, spacing } from "../../theme";
import Field from "./Field";
import Icon from "./Icon";
import InputFrame from "./InputFrame";
import Text from "./Text";
import Touchable from "./Touchable";

/** A field that shows `text`, or `placeholder` without one, and opens a picker when tapped. */
export default function PickerField({ text, placeholder, icon, disabled, onPress, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text || placeholder}`}
        disabled={disabled}
        isDimmedWhenDisabled={false}
        onPress={onPress}
      >
        <InputFrame icon={icon} isInvalid={Boolean(fieldProps.error)} style={disabled && styles.readOnly}>
          <Text variant="subheading" weight="regular" color={text ? "text" : "secondaryText"} style={styles.text}>
            {text || placeholder}
          </Text>
          {!disabled && <Icon name="chevron-forward" size={20} color="secondaryText" />}
        </InputFrame>
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.sm },
  readOnly: { borderColor: colors.border, backgroundColor: colors.background },
});
