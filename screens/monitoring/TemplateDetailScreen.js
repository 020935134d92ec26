import PermissionGate from "../../components/admin/PermissionGate";
import ItemLine from "../../components/monitoring/ItemLine";
import TemplateRetirementRow from "../../components/monitoring/TemplateRetirementRow";
import Notice from "../../components/ui/Notice";
import QueryResult from "../../components/ui/QueryResult";
import Row from "../../components/ui/Row";
import RowGroup from "../../components/ui/RowGroup";
import Screen from "../../components/ui/Screen";
import ScrollContent from "../../components/ui/ScrollContent";
import Section from "../../components/ui/Section";
import { getTemplateRow, TEMPLATE_TABLES } from "../../database/templateRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useProfile } from "../../hooks/useSession";
import { t } from "../../i18n";
import { describeItem, describeTemplate, formatTemplateName } from "../../utils/monitoringText";

export default function TemplateDetailScreen({ navigation, route }) {
  const { templateId } = route.params;
  const { regionId } = useProfile();
  const query = useLiveQuery(getTemplateRow, { templateId, regionId }, TEMPLATE_TABLES);
  const template = query.data?.template;
  const title = template ? formatTemplateName(template) : t("monitoring.templates.title");

  const openEditor = () => navigation.navigate("TemplateForm", { templateId });
  const openCopy = () => navigation.navigate("TemplateForm", { templateId, isCopy: true });

  return (
    <PermissionGate action="manageTemplates" title={title}>
      <Screen title={title} subtitle={template && describeTemplate(template)}>
        <QueryResult query={query}>
          {({ canEdit }) => (
            <ScrollContent canPullToSync>
              {template.isRetired && <Notice tone="moderate" message={t("monitoring.templates.retiredNotice")} />}
              {!canEdit && <Notice message={t("monitoring.templates.readOnlyNotice")} />}
              <RowGroup>
                {canEdit && <Row icon="create-outline" title={t("monitoring.templates.edit")} onPress={openEditor} />}
                <Row icon="copy-outline" title={t("monitoring.templates.duplicate")} onPress={openCopy} />
                {canEdit && <TemplateRetirementRow template={template} />}
              </RowGroup>
              <Section title={t("monitoring.templates.items")}>
                <RowGroup>
                  {template.items.map((item) => (
                    <ItemLine key={item.key} item={item} caption={describeItem(item)} />
                  ))}
                </RowGroup>
              </Section>
            </ScrollContent>
          )}
        </QueryResult>
      </Screen>
    </PermissionGate>
  );
}
