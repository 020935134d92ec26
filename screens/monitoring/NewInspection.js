import { useState } from "react";

import Badge from "../../components/ui/Badge";
import CardList from "../../components/ui/CardList";
import EmptyState from "../../components/ui/EmptyState";
import PictureTile from "../../components/ui/PictureTile";
import Row from "../../components/ui/Row";
import Screen from "../../components/ui/Screen";
import { t } from "../../i18n";
import { describeTemplate, formatTemplateName } from "../../utils/monitoringText";
import InspectionForm from "./InspectionForm";

function findDefaultTemplate(templates) {
  return templates.length === 1 ? templates[0] : templates.find(({ hasDraft }) => hasDraft);
}

/** Asks for the template, unless there is only one or one has a draft, and then shows its form. */
export default function NewInspection({ centre, templates, inspections }) {
  const usableTemplates = templates.filter(({ isRetired, hasDraft }) => !isRetired || hasDraft);
  const [templateId, setTemplateId] = useState(findDefaultTemplate(usableTemplates)?.id);
  const chosenTemplate = templates.find(({ id }) => id === templateId);

  if (chosenTemplate) {
    return <InspectionForm centre={centre} template={chosenTemplate} storedRecord={null} inspections={inspections} />;
  }

  const renderRow = (template) => (
    <Row
      title={formatTemplateName(template)}
      subtitle={describeTemplate(template)}
      leading={<PictureTile picture="clipboard" tint="blue" />}
      trailing={template.hasDraft && <Badge tone="information" label={t("monitoring.draft")} />}
      onPress={() => setTemplateId(template.id)}
    />
  );

  return (
    <Screen title={t("monitoring.form.chooseTemplate")} subtitle={centre.name}>
      <CardList
        items={usableTemplates}
        renderRow={renderRow}
        empty={
          <EmptyState
            picture="clipboard"
            title={t("monitoring.form.noTemplates.title")}
            message={t("monitoring.form.noTemplates.message")}
          />
        }
      />
    </Screen>
  );
}
