import PermissionGate from "../../components/admin/PermissionGate";
import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import { useRecord } from "../../hooks/useRecord";
import { t } from "../../i18n";
import TemplateForm from "./TemplateForm";

export default function TemplateFormScreen({ route }) {
  const { templateId, isCopy = false } = route.params ?? {};
  const query = useRecord("checklistTemplates", templateId);
  const title = t(templateId && !isCopy ? "monitoring.templates.edit" : "monitoring.templates.new");

  return (
    <PermissionGate action="manageTemplates" title={title}>
      <Screen title={title}>
        {templateId ? (
          <QueryResult query={query}>{(template) => <TemplateForm template={template} isCopy={isCopy} />}</QueryResult>
        ) : (
          <TemplateForm />
        )}
      </Screen>
    </PermissionGate>
  );
}
