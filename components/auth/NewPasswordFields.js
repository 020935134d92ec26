import { useRef } from "react";

import { MIN_PASSWORD_LENGTH } from "../../domain/validation/accounts";
import { t } from "../../i18n";
import PasswordField from "../ui/PasswordField";

/** The fields `password` and `repeatedPassword` of `form`. */
export default function NewPasswordFields({ form }) {
  const repeatedPasswordRef = useRef(null);

  return (
    <>
      <PasswordField
        isNewPassword
        label={t("admin.password.new")}
        hint={t("admin.password.hint", { min: MIN_PASSWORD_LENGTH })}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => repeatedPasswordRef.current.focus()}
        {...form.getFieldProps("password")}
      />
      <PasswordField
        ref={repeatedPasswordRef}
        isNewPassword
        label={t("admin.password.repeat")}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.getFieldProps("repeatedPassword")}
      />
    </>
  );
}
