import partition from "lodash/partition";

import PermissionGate from "../../components/admin/PermissionGate";
import Button from "../../components/ui/Button";
import CardList from "../../components/ui/CardList";
import EmptyState from "../../components/ui/EmptyState";
import Footer from "../../components/ui/Footer";
import PictureTile from "../../components/ui/PictureTile";
import QueryResult from "../../components/ui/QueryResult";
import Row from "../../components/ui/Row";
import Screen from "../../components/ui/Screen";
import { listTemplateRows, TEMPLATE_TABLES } from "../../database/templateRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useProfile } from "../../hooks/useSession";
import { t } from "../../i18n";
import { describeTemplate, formatTemplateName } from "../../utils/monitoringText";
import { joinParts } from "../../utils/text";

function buildSections(rows) {
  const [retiredRows, activeRows] = partition(rows, "template.isRetired");
  return [
    { title: t("monitoring.templates.inUse"), items: activeRows },
    { title: t("monitoring.templates.retired"), items: retiredRows },
  ];
}

export default function TemplateListScreen({ navigation }) {
  const { regionId } = useProfile();
  const query = useLiveQuery(listTemplateRows, { regionId }, TEMPLATE_TABLES);
  const title = t("monitoring.templates.title");

  const renderRow = ({ template, regionName }) => (
    <Row
      title={formatTemplateName(template)}
      subtitle={joinParts(
        template.regionId ? regionName : t("monitoring.templates.builtIn"),
        describeTemplate(template),
      )}
      leading={<PictureTile picture="clipboard" tint={template.isRetired ? "grey" : "blue"} />}
      onPress={() => navigation.navigate("TemplateDetail", { templateId: template.id })}
    />
  );

  return (
    <PermissionGate action="manageTemplates" title={title}>
      <Screen title={title}>
        <QueryResult query={query}>
          {(rows) => (
            <>
              <CardList
                sections={buildSections(rows)}
                getKey={({ template }) => template.id}
                renderRow={renderRow}
                empty={<EmptyState picture="clipboard" title={t("monitoring.form.noTemplates.title")} />}
              />
              <Footer>
                <Button
                  icon="add"
                  label={t("monitoring.templates.new")}
                  onPress={() => navigation.navigate("TemplateForm")}
                />
              </Footer>
            </>
          )}
        </QueryResult>
      </Screen>
    </PermissionGate>
  );
}
