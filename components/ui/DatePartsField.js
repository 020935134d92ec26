import { Fragment, useRef, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { isValidDate } from "../../domain/calendar";
import { useServices } from "../../hooks/useServices";
import { useToday } from "../../hooks/useToday";
import { t } from "../../i18n";
import { sizes, spacing } from "../../theme";
import { joinDateParts, splitDate } from "../../utils/dateParts";
import { formatDateWithYear } from "../../utils/dateText";
import Field from "./Field";
import IconButton from "./IconButton";
import InputFrame from "./InputFrame";
import Text from "./Text";
import TextInput from "./TextInput";

const PARTS = [
  { name: "day", digitCount: 2, nextPart: "month" },
  { name: "month", digitCount: 2, nextPart: "year" },
  { name: "year", digitCount: 4 },
];

/**
 * A date typed as day, month and year, or chosen in the phone's calendar between `minDate` and `maxDate`.
 * `onChange` receives "YYYY-MM-DD", null when empty, or an incomplete string that fails validation.
 */
export default function DatePartsField({ value = null, onChange, minDate, maxDate, hint, ...fieldProps }) {
  const { datePicker } = useServices();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const inputsByPart = useRef({});
  const [typedParts, setTypedParts] = useState(() => splitDate(value));
  const [isFocused, setIsFocused] = useState(false);
  const parts = joinDateParts(typedParts) === value ? typedParts : splitDate(value);

  function changePart({ name, digitCount, nextPart }, text) {
    const changedParts = { ...parts, [name]: text };
    setTypedParts(changedParts);
    onChange(joinDateParts(changedParts));
    if (text.length === digitCount) {
      inputsByPart.current[nextPart]?.focus();
    }
  }

  function toggleCalendar() {
    Keyboard.dismiss();
    setIsCalendarOpen(!isCalendarOpen);
  }

  return (
    <Field hint={hint ?? (isValidDate(value) && formatDateWithYear(value))} {...fieldProps}>
      <InputFrame isFocused={isFocused} isInvalid={Boolean(fieldProps.error)} style={styles.frame}>
        {PARTS.map((part, index) => (
          <Fragment key={part.name}>
            {index > 0 && <Text color="secondaryText">/</Text>}
            <TextInput
              ref={(input) => {
                inputsByPart.current[part.name] = input;
              }}
              aria-label={`${fieldProps.label}: ${t(`common.dateParts.${part.name}`)}`}
              placeholder={t(`common.dateParts.${part.name}`)}
              value={parts[part.name]}
              onChangeText={(text) => changePart(part, text)}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              inputMode="numeric"
              maxLength={part.digitCount}
              variant={parts[part.name] ? "subheading" : "body"}
              maxFontSizeMultiplier={1.15}
              selectTextOnFocus
              style={styles.input}
            />
          </Fragment>
        ))}
        <IconButton variant="plain" icon="calendar-outline" label={t("common.openCalendar")} onPress={toggleCalendar} />
      </InputFrame>
      {isCalendarOpen && (
        <datePicker.Calendar
          date={isValidDate(value) ? value : today}
          // The native picker throws for a minDate after maxDate, which a wrong phone clock can cause.
          minDate={minDate > maxDate ? undefined : minDate}
          maxDate={maxDate}
          onChange={onChange}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0, paddingHorizontal: spacing.xs },
  input: { flex: 1, minHeight: sizes.touchTarget, textAlign: "center" },
});
