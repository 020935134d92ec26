import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";

import { useBottomInset } from "../../hooks/useBottomInset";
import { spacing } from "../../theme";
import Footer from "./Footer";
import FormFields from "./FormFields";
import Skeleton from "./Skeleton";
import SubmitButton from "./SubmitButton";
import { useLeaveConfirmation } from "./useLeaveConfirmation";

/**
 * The body of a form screen: `children` scroll above the keyboard, the submit button (or `footer`) rests on it,
 * and leaving with changes asks first. `form` comes from useValidatedForm.
 */
export default function FormContent({ form, submitLabel, footer, shouldConfirmLeaving = true, children }) {
  const bottomInset = useBottomInset();
  const scrollRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);

  useLeaveConfirmation(form, shouldConfirmLeaving);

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
