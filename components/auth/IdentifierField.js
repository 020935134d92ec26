import { t } from "../../i18n";
import TextField from "../ui/TextField";

export default function IdentifierField(textFieldProps) {
  return (
    <TextField
      label={t("auth.identifier")}
      icon="person-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      {...textFieldProps}
    />
  );
}
