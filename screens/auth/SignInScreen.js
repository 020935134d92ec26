import { LinearGradient } from "expo-linear-gradient";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import LanguageSwitch from "../../components/app/LanguageSwitch";
import IdentifierField from "../../components/auth/IdentifierField";
import Button from "../../components/ui/Button";
import CentreScene from "../../components/ui/CentreScene";
import Notice from "../../components/ui/Notice";
import PasswordField from "../../components/ui/PasswordField";
import Screen from "../../components/ui/Screen";
import SubmitButton from "../../components/ui/SubmitButton";
import Text from "../../components/ui/Text";
import TextLink from "../../components/ui/TextLink";
import { useBottomInset } from "../../hooks/useBottomInset";
import { useLanguage } from "../../hooks/useLanguage";
import { useSessionManager, useSessionState } from "../../hooks/useSession";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { t } from "../../i18n";
import { colors, spacing } from "../../theme";
import { formatSessionError } from "../../utils/errorText";

// Keeps the Sign in button above the keyboard while the password is typed.
const KEYBOARD_OFFSET = 190;

function validateCredentials({ identifier, password }) {
  return {
    ...(!identifier.trim() && { identifier: { message: t("auth.identifierRequired") } }),
    ...(!password && { password: { message: t("auth.passwordRequired") } }),
  };
}

export default function SignInScreen({ navigation }) {
  const { language } = useLanguage();
  const sessionManager = useSessionManager();
  const form = useValidatedForm({
    initialValues: { identifier: "", password: "" },
    validate: validateCredentials,
    onSubmit: sessionManager.signIn,
    formatError: formatSessionError,
  });

  // The key remounts the content in the chosen language, while `form` keeps what is typed.
  return <SignInContent key={language} form={form} navigation={navigation} />;
}

function SignInContent({ form, navigation }) {
  const { lockReason } = useSessionState();
  const bottomInset = useBottomInset();
  const passwordRef = useRef(null);
  const { identifier } = form.values;

  return (
    <Screen hasHeader={false}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottomInset + spacing.lg }}
      >
        <View style={styles.hero}>
          <CentreScene />
          <LinearGradient colors={[colors.transparentBackground, colors.background]} style={styles.fade} />
          <LanguageSwitch style={styles.languageSwitch} />
        </View>
        <View style={styles.content}>
          <View>
            <Text role="heading" variant="display">
              {t("auth.appName")}
            </Text>
            <Text color="secondaryText">{t("auth.tagline")}</Text>
          </View>
          {lockReason && <Notice tone="moderate" message={t(`auth.lockReasons.${lockReason}`)} />}
          <IdentifierField
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordRef.current.focus()}
            {...form.getFieldProps("identifier")}
          />
          <PasswordField
            ref={passwordRef}
            label={t("auth.password")}
            enterKeyHint="go"
            onSubmitEditing={form.submit}
            {...form.getFieldProps("password")}
          />
          <TextLink
            label={t("auth.forgotPassword")}
            onPress={() => navigation.navigate("ForgotPassword", { identifier })}
            style={styles.forgotPassword}
          />
          <SubmitButton form={form} label={t("auth.signIn")} />
          <Button
            variant="text"
            label={t("auth.haveInvitation")}
            onPress={() => navigation.navigate("SetPassword", { purpose: "invitation", identifier })}
          />
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: spacing.xl },
  fade: { position: "absolute", left: 0, right: 0, bottom: 0, height: spacing.lg },
  languageSwitch: { position: "absolute", top: spacing.md, left: spacing.lg, width: 176 },
  forgotPassword: { alignSelf: "flex-end" },
  content: { gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.lg + spacing.xs },
});
