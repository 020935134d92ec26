import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { FormContext } from "../../hooks/useValidatedForm";
import { t } from "../../i18n";
import { spacing } from "../../theme";
import { InvalidFieldsContext } from "./Field";
import Notice from "./Notice";

function measureTop(view, container) {
  return new Promise((resolve) => view.measureLayout(container, (left, top) => resolve(top)));
}

/** The fields of `form`. After a submit that fails validation it scrolls `scrollRef` to the first error. */
export default function FormFields({ form, scrollRef, children }) {
  const containerRef = useRef(null);
  const [invalidFields] = useState(() => new Set());

  useEffect(() => {
    if (invalidFields.size > 0) {
      Promise.all([...invalidFields].map((view) => measureTop(view, containerRef.current))).then((tops) =>
        scrollRef?.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - spacing.xl), animated: true }),
      );
    }
  }, [form.submitCount, invalidFields, scrollRef]);

  return (
    <FormContext value={form}>
      <InvalidFieldsContext value={invalidFields}>
        <View ref={containerRef} collapsable={false} style={styles.fields}>
          {form.isDraftRestored && (
            <Notice
              message={t("common.draftRestored")}
              actionLabel={t("common.startAgain")}
              onAction={form.discardChanges}
            />
          )}
          {children}
        </View>
      </InvalidFieldsContext>
    </FormContext>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
