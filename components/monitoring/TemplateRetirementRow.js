import { updateTemplate } from "../../database/templateRepository";
import { useSheets } from "../../hooks/useSheets";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { formatTemplateName } from "../../utils/monitoringText";
import ConfirmationSheet from "../ui/ConfirmationSheet";
import Row from "../ui/Row";

/** Retires `template`, or puts a retired one back in use. */
export default function TemplateRetirementRow({ template }) {
  const { database } = useWorkspace();
  const { openSheet } = useSheets();
  const { showSnackbar } = useSnackbar();
  const { textKey, icon, tone } = template.isRetired
    ? { textKey: "monitoring.templates.restoration", icon: "arrow-undo-outline", tone: "primary" }
    : { textKey: "monitoring.templates.retirement", icon: "archive-outline", tone: "severe" };

  function confirmChange() {
    openSheet(ConfirmationSheet, {
      icon,
      tone,
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`, { name: formatTemplateName(template) }),
      confirmLabel: t(`${textKey}.action`),
      onConfirm: async () => {
        await updateTemplate(database, template, { isRetired: !template.isRetired });
        showSnackbar(t(`${textKey}.done`));
      },
    });
  }

  return <Row icon={icon} color={tone} title={t(`${textKey}.action`)} onPress={confirmChange} />;
}
