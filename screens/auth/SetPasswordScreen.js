import { requestCodeRedemption } from "../../api/passwordApi";
import CodeField from "../../components/auth/CodeField";
import FormIntroduction from "../../components/auth/FormIntroduction";
import IdentifierField from "../../components/auth/IdentifierField";
import NewPasswordFields from "../../components/auth/NewPasswordFields";
import FormContent from "../../components/ui/FormContent";
import Screen from "../../components/ui/Screen";
import { normalizeIdentifier } from "../../domain/normalization";
import { validateCode, validateIdentifier, validateNewPassword } from "../../domain/validation/accounts";
import { useSessionManager } from "../../hooks/useSession";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { t } from "../../i18n";
import { addFieldMessages, getServerFieldErrors } from "../../utils/adminText";

const TILE_BY_PURPOSE = {
  invitation: { picture: "celebration", tint: "violet" },
  mailReset: { picture: "envelope", tint: "blue" },
  reset: { picture: "key", tint: "yellow" },
};

function validateValues(values) {
  return addFieldMessages({ ...validateIdentifier(values), ...validateCode(values), ...validateNewPassword(values) });
}

/** Redeems a code and signs in. `purpose` only selects the wording: the server accepts any code of the user. */
export default function SetPasswordScreen({ route }) {
  const { purpose, identifier } = route.params;
  const sessionManager = useSessionManager();
  const form = useValidatedForm({
    initialValues: { identifier, code: "", password: "", repeatedPassword: "" },
    validate: validateValues,
    getSubmitErrors: getServerFieldErrors,
    async onSubmit(values) {
      const request = { ...values, identifier: normalizeIdentifier(values.identifier) };
      const session = await requestCodeRedemption(sessionManager.httpClient, request);
      await sessionManager.adoptSession(session, values.password);
    },
  });

  return (
    <Screen title={t(`admin.setPassword.${purpose}.title`)}>
      <FormContent form={form} submitLabel={t("admin.setPassword.submit")}>
        <FormIntroduction {...TILE_BY_PURPOSE[purpose]} message={t(`admin.setPassword.${purpose}.message`)} />
        <IdentifierField {...form.getFieldProps("identifier")} />
        <CodeField label={t("admin.setPassword.code")} {...form.getFieldProps("code")} />
        <NewPasswordFields form={form} />
      </FormContent>
    </Screen>
  );
}
