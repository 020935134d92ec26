import { useNavigation } from "@react-navigation/native";
import pick from "lodash/pick";
import { useState } from "react";

import ItemListField from "../../components/monitoring/ItemListField";
import FormContent from "../../components/ui/FormContent";
import Notice from "../../components/ui/Notice";
import TextField from "../../components/ui/TextField";
import { createTemplate, updateTemplate } from "../../database/templateRepository";
import { normalizeText } from "../../domain/normalization";
import { validateRecord } from "../../domain/validation";
import { useProfile } from "../../hooks/useSession";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useValidatedForm } from "../../hooks/useValidatedForm";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";

function getInitialValues(template, isCopy) {
  if (!template) return { name: "", nameHindi: "", items: [] };
  if (!isCopy) return pick(template, "name", "nameHindi", "items");
  return {
    name: t("monitoring.templates.copyName", { name: template.name, locale: "en" }),
    nameHindi: template.nameHindi && t("monitoring.templates.copyName", { name: template.nameHindi, locale: "hi" }),
    items: template.items,
  };
}

function buildFields({ name, nameHindi, items }) {
  return { name: normalizeText(name), nameHindi: normalizeText(nameHindi), items };
}

/** Creates a template, edits `template`, or with `isCopy` creates one that starts from `template`. */
export default function TemplateForm({ template, isCopy }) {
  const navigation = useNavigation();
  const { regionId } = useProfile();
  const { database } = useWorkspace();
  const { showSnackbar } = useSnackbar();
  const [originalRecord] = useState(isCopy ? undefined : template);
  const [newTemplateId] = useState(() => database.createUuid());

  async function saveTemplate(values) {
    if (originalRecord) {
      await updateTemplate(database, originalRecord, buildFields(values));
      navigation.goBack();
    } else {
      await createTemplate(database, { id: newTemplateId, regionId, ...buildFields(values) });
      navigation.popTo("TemplateList");
    }
    showSnackbar(t("monitoring.templates.saved"));
  }

  const form = useValidatedForm({
    initialValues: getInitialValues(template, isCopy),
    draftKey: `${isCopy ? "templateCopy" : "template"}:${template?.id ?? "new"}`,
    validate: (values) => validateRecord("checklistTemplates", { version: 1, ...buildFields(values) }, {}),
    onSubmit: saveTemplate,
  });

  return (
    <FormContent form={form}>
      {originalRecord && (
        <Notice message={t("monitoring.templates.versionNotice", { version: template.version + 1 })} />
      )}
      <TextField label={t("monitoring.templates.name")} {...form.getFieldProps("name")} />
      <TextField label={t("monitoring.templates.nameHindi")} {...form.getFieldProps("nameHindi")} />
      <ItemListField {...form.getFieldProps("items")} />
    </FormContent>
  );
}
