import { usePreventRemove } from "@react-navigation/native";
import omitBy from "lodash/omitBy";
import partition from "lodash/partition";

import { requestImportPreview } from "../../api/importApi";
import { IMPORT_FIELDS, REQUIRED_IMPORT_FIELDS } from "../../domain/centreImport";
import { useAction } from "../../hooks/useAction";
import { useSheets } from "../../hooks/useSheets";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { formatColumnExample, formatColumnName, formatImportError } from "../../utils/importText";
import { formatCount, joinParts } from "../../utils/text";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import CardList from "../ui/CardList";
import Footer from "../ui/Footer";
import Notice from "../ui/Notice";
import OptionSheet from "../ui/OptionSheet";
import Row from "../ui/Row";

/** `indexes` maps each imported field to the index of its column in `table`. */
export default function ColumnStep({ file, table, indexes, onChangeIndexes, onPreview, onBack }) {
  const { apiClient } = useWorkspace();
  const { openSheet } = useSheets();
  const previewing = useAction(async () => onPreview(await requestImportPreview(apiClient, file, indexes)), {
    formatError: formatImportError,
  });
  const isRequired = (field) => REQUIRED_IMPORT_FIELDS.includes(field);
  const [importedFields, otherFields] = partition(IMPORT_FIELDS, (field) => field in indexes || isRequired(field));
  const isComplete = REQUIRED_IMPORT_FIELDS.every((field) => field in indexes);

  usePreventRemove(true, onBack);

  function chooseColumn(field) {
    const columnOptions = table.columns.map((column, index) => ({
      value: index,
      label: formatColumnName(column, index),
      subtitle: formatColumnExample(column),
    }));
    openSheet(OptionSheet, {
      title: t(`imports.fields.${field}`),
      options: [{ value: null, label: t("imports.columns.none") }, ...columnOptions],
      value: indexes[field] ?? null,
      onSelect: (index) => onChangeIndexes(omitBy({ ...indexes, [field]: index }, (value) => value === null)),
    });
  }

  function renderField(field) {
    const column = table.columns[indexes[field]];
    return (
      <Row
        title={t(`imports.fields.${field}`)}
        subtitle={column && joinParts(formatColumnName(column, indexes[field]), formatColumnExample(column))}
        trailing={!column && isRequired(field) && <Badge tone="severe" label={t("imports.columns.needed")} />}
        onPress={() => chooseColumn(field)}
      />
    );
  }

  return (
    <>
      <CardList
        header={<Notice message={t("imports.columns.message", { number: formatCount(table.rowCount) })} />}
        sections={[
          { title: t("imports.columns.matched"), items: importedFields },
          { title: t("imports.columns.unmatched"), items: otherFields },
        ]}
        getKey={(field) => field}
        renderRow={renderField}
      />
      <Footer>
        {!isComplete && <Notice tone="moderate" message={t("imports.columns.missing")} />}
        {previewing.errorMessage && <Notice tone="severe" message={previewing.errorMessage} />}
        <Button
          label={t("imports.columns.action")}
          disabled={!isComplete}
          isLoading={previewing.isRunning}
          onPress={() => previewing.run()}
        />
      </Footer>
    </>
  );
}
