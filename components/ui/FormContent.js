import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";

import { useBottomInset } from "../../hooks/useBottomInset";
import { useSheets } from "../../hooks/useSheets";
import { spacing } from "../../theme";
import DiscardSheet from "./DiscardSheet";
import Footer from "./Footer";
import FormFields from "./FormFields";
import Skeleton from "./Skeleton";
import SubmitButton from "./SubmitButton";

/**
 * The body of a form screen: `children` scroll above the keyboard, the submit button (or `footer`) rests on it,
 * and leaving with changes asks first. `form` comes from useValidatedForm.
 */
export default function FormContent({ form, submitLabel, footer, shouldConfirmLeaving = true, children }) {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const bottomInset = useBottomInset();
  const scrollRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);

  usePreventRemove(shouldConfirmLeaving && form.isDirty, ({ data }) => {
    if (form.isSubmitStarted()) {
      navigation.dispatch(data.action);
      return;
    }
    openSheet(DiscardSheet, {
      onDiscard: async () => {
        await form.discardChanges();
        navigation.dispatch(data.action);
      },
    });
  });

  if (form.isLoading) {
    return <Skeleton style={styles.content} />;
  }

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <FormFields form={form} scrollRef={scrollRef}>
          {children}
        </FormFields>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <Footer>{footer ?? <SubmitButton form={form} label={submitLabel} />}</Footer>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
