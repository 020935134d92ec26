import { t } from "../../i18n";
import Button from "./Button";
import Notice from "./Notice";

/** The button that submits `form`, below the message of a failed submit. */
export default function SubmitButton({ form, label, icon = label ? null : "checkmark" }) {
  return (
    <>
      {form.submitError && <Notice tone="severe" message={form.submitError} />}
      <Button label={label ?? t("common.save")} icon={icon} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
