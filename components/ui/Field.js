import { createContext, useContext, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import Icon from "./Icon";
import Text from "./Text";
import TextLink from "./TextLink";

/** The Set of views of the fields that show an error; the enclosing form scrolls to the topmost. */
export const InvalidFieldsContext = createContext(null);

/** The label, hint and error message around an input. */
export default function Field({ label, hint, error, actionLabel, onAction, style, children }) {
  const invalidFields = useContext(InvalidFieldsContext);
  const viewRef = useRef(null);

  useEffect(() => {
    if (!error) {
      return undefined;
    }
    const view = viewRef.current;
    invalidFields?.add(view);
    return () => invalidFields?.delete(view);
  }, [error, invalidFields]);

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      {Boolean(label) && (
        <View style={styles.line}>
          <Text variant="label" weight="bold" style={styles.text}>
            {label}
          </Text>
          {Boolean(actionLabel) && <TextLink label={actionLabel} variant="caption" onPress={onAction} />}
        </View>
      )}
      {children}
      {Boolean(error) && (
        <View role="alert" style={styles.line}>
          <Icon name="alert-circle" size={16} color="severe" />
          <Text variant="caption" color="severe" style={styles.text}>
            {error}
          </Text>
        </View>
      )}
      {Boolean(hint) && !error && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xs + 2 },
  text: { flex: 1 },
});
