import { useRef } from "react";

import { useSheets } from "../../hooks/useSheets";
import DiscardSheet from "./DiscardSheet";
import FormFields from "./FormFields";
import Sheet from "./Sheet";
import SubmitButton from "./SubmitButton";

/** A sheet around `form` from useValidatedForm. Dismissing it with changes asks first. */
export default function FormSheet({ form, submitLabel, onClose, children, ...sheetProps }) {
  const { openSheet } = useSheets();
  const scrollRef = useRef(null);

  return (
    <Sheet
      scrollRef={scrollRef}
      onDismissRequest={form.isDirty ? () => openSheet(DiscardSheet, { onDiscard: onClose }) : undefined}
      footer={<SubmitButton form={form} label={submitLabel} />}
      {...sheetProps}
    >
      <FormFields form={form} scrollRef={scrollRef}>
        {children}
      </FormFields>
    </Sheet>
  );
}
