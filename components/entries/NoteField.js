import { useState } from "react";

import { t } from "../../i18n";
import TextField from "../ui/TextField";
import TextLink from "../ui/TextLink";

/** An entry's optional note, collapsed to a link until it is needed. */
export default function NoteField({ isAlwaysOpen, ...fieldProps }) {
  const [hasInitialText] = useState(Boolean(fieldProps.value));
  const [isOpened, setIsOpened] = useState(false);

  if (!isAlwaysOpen && !hasInitialText && !isOpened && !fieldProps.value) {
    return <TextLink label={t("entries.addNote")} onPress={() => setIsOpened(true)} />;
  }
  return <TextField label={t("entries.note")} multiline autoFocus={isOpened} {...fieldProps} />;
}
