import difference from "lodash/difference";
import union from "lodash/union";
import { useState } from "react";
import { View } from "react-native";

import { markConflictReviewed } from "../../database/conflictRepository";
import { useProfile } from "../../hooks/useSession";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useSnackbarAction } from "../../hooks/useSnackbarAction";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { listDifferingFields, listLinkedFields, listRestorableFields, restoreLosingFields } from "../../sync/conflicts";
import { spacing } from "../../theme";
import { formatRecordKind, formatRecordTitle } from "../../utils/recordText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Columns from "../ui/Columns";
import Text from "../ui/Text";
import ConflictField from "./ConflictField";
import ConflictHeadings from "./ConflictHeadings";

/** A conflict of getConflictOverview: the differing fields side by side, to restore some, all or none of them. */
export default function ConflictCard({ conflict, names }) {
  const { database } = useWorkspace();
  const profile = useProfile();
  const { showSnackbar } = useSnackbar();
  const [chosenFields, setChosenFields] = useState([]);
  const { collection, currentRecord } = conflict;
  const fields = listDifferingFields(conflict).map(({ field }) => field);
  const restorableFields = listRestorableFields(conflict, currentRecord, profile);
  const canChoose = fields.length > 1 && restorableFields.length > 0;
  const isOwnVersionLost = conflict.losingUserId === profile.id && conflict.winningUserId !== profile.id;

  const resolution = useSnackbarAction(async (fieldsToRestore) => {
    const hasRestored = fieldsToRestore.length > 0;
    if (hasRestored) await restoreLosingFields(database, conflict, fieldsToRestore);
    else await markConflictReviewed(database, conflict.id);
    showSnackbar(t(hasRestored ? "sync.conflicts.restored" : "sync.conflicts.reviewed"));
  });

  function chooseField(field, isRestored) {
    const linkedFields = listLinkedFields(conflict, field).filter((linkedField) =>
      restorableFields.includes(linkedField),
    );
    setChosenFields((isRestored ? union : difference)(chosenFields, linkedFields));
  }

  function renderButton(labelKey, variant, fieldsToRestore) {
    const label = t(`sync.conflicts.${labelKey}`);
    return (
      <Button
        key={labelKey}
        isCompact
        label={label}
        variant={variant}
        onPress={() => resolution.run(fieldsToRestore)}
      />
    );
  }

  return (
    <Card>
      <View>
        <Text role="heading" variant="label" weight="bold">
          {formatRecordTitle(collection, currentRecord, names)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatRecordKind(collection, currentRecord)}
        </Text>
      </View>
      <ConflictHeadings conflict={conflict} names={names} />
      {fields.map((field) => (
        <ConflictField
          key={field}
          conflict={conflict}
          field={field}
          names={names}
          isRestorable={restorableFields.includes(field)}
          isRestored={chosenFields.includes(field)}
          onChoose={canChoose ? (isRestored) => chooseField(field, isRestored) : null}
        />
      ))}
      <Text variant="caption" color="secondaryText">
        {t("sync.conflicts.explanation")} {canChoose && t("sync.conflicts.chooseHint")}
      </Text>
      {chosenFields.length > 0 ? (
        renderButton("saveChoice", "secondary", chosenFields)
      ) : (
        <Columns gap={spacing.sm}>
          {renderButton("keep", "secondary", [])}
          {restorableFields.length > 0 &&
            renderButton(isOwnVersionLost ? "useMine" : "useReplaced", "neutral", restorableFields)}
        </Columns>
      )}
    </Card>
  );
}
