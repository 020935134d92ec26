import { requestResetMail } from "../../api/passwordApi";
import FormIntroduction from "../../components/auth/FormIntroduction";
import IdentifierField from "../../components/auth/IdentifierField";
import Button from "../../components/ui/Button";
import FormContent from "../../components/ui/FormContent";
import Notice from "../../components/ui/Notice";
import Screen from "../../components/ui/Screen";
import SubmitButton from "../../components/ui/SubmitButton";
import { normalizeIdentifier } from "../../domain/normalization";
import { validateIdentifier } from "../../domain/validation/accounts";
import { useSessionManager } from "../../hooks/useSession";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { t } from "../../i18n";
import { addFieldMessages } from "../../utils/adminText";

export default function ForgotPasswordScreen({ navigation, route }) {
  const { httpClient } = useSessionManager();
  const form = useValidatedForm({
    initialValues: { identifier: route.params.identifier },
    validate: (values) => addFieldMessages(validateIdentifier(values)),
    async onSubmit({ identifier }) {
      await requestResetMail(httpClient, normalizeIdentifier(identifier));
      navigation.navigate("SetPassword", { purpose: "mailReset", identifier });
      // The form stays usable, so that she can come back and ask again.
      return false;
    },
  });

  const footer = (
    <>
      <SubmitButton form={form} label={t("admin.forgot.send")} icon="mail-outline" />
      <Button
        variant="secondary"
        label={t("admin.forgot.haveCode")}
        onPress={() => navigation.navigate("SetPassword", { purpose: "reset", identifier: form.values.identifier })}
      />
    </>
  );

  return (
    <Screen title={t("admin.forgot.title")}>
      <FormContent form={form} footer={footer} shouldConfirmLeaving={false}>
        <FormIntroduction picture="key" tint="yellow" message={t("admin.forgot.message")} />
        <IdentifierField enterKeyHint="send" onSubmitEditing={form.submit} {...form.getFieldProps("identifier")} />
        <Notice title={t("admin.forgot.noMailTitle")} message={t("admin.forgot.noMailMessage")} />
      </FormContent>
    </Screen>
  );
}
