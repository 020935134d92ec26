import { moveItem } from "../../domain/checklistTemplates";
import { LIMITS } from "../../domain/limits";
import { useSheets } from "../../hooks/useSheets";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { formatItemLabel } from "../../utils/monitoringText";
import Button from "../ui/Button";
import ConfirmationSheet from "../ui/ConfirmationSheet";
import Field from "../ui/Field";
import Section from "../ui/Section";
import ItemEditorCard from "./ItemEditorCard";
import ItemSheet from "./ItemSheet";

/** Adds, edits, reorders and removes the items of a template. An edited item keeps its key, and so its earlier answers. */
export default function ItemListField({ value: items, onChange, error }) {
  const { database } = useWorkspace();
  const { openSheet } = useSheets();
  const isFull = items.length >= LIMITS.checklistItems.max;

  function addItem() {
    openSheet(ItemSheet, {
      title: t("monitoring.templates.newItem"),
      item: { key: database.createUuid(), label: "", labelHindi: "", answerType: "yesNo", weight: 1 },
      onSave: (newItem) => onChange([...items, newItem]),
    });
  }

  function editItem(item) {
    openSheet(ItemSheet, {
      title: t("monitoring.templates.editItem"),
      item,
      onSave: (editedItem) => onChange(items.map((other) => (other === item ? editedItem : other))),
    });
  }

  function confirmRemoval(item) {
    openSheet(ConfirmationSheet, {
      title: t("monitoring.templates.removal.title"),
      message: formatItemLabel(item),
      confirmLabel: t("monitoring.templates.removal.action"),
      onConfirm: () => onChange(items.filter((other) => other !== item)),
    });
  }

  return (
    <Section title={t("monitoring.templates.items")} note={items.length > 0 && String(items.length)}>
      {items.map((item, index) => (
        <ItemEditorCard
          key={item.key}
          item={item}
          index={index}
          isLast={index === items.length - 1}
          onEdit={() => editItem(item)}
          onMove={(offset) => onChange(moveItem(items, index, offset))}
          onRemove={() => confirmRemoval(item)}
        />
      ))}
      <Field error={error} hint={isFull && t("monitoring.templates.itemLimit", LIMITS.checklistItems)}>
        <Button
          variant="secondary"
          icon="add"
          label={t("monitoring.templates.addItem")}
          disabled={isFull}
          onPress={addItem}
        />
      </Field>
    </Section>
  );
}
