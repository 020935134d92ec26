import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import moment from "moment";
import { useEffect, useEffectEvent } from "react";

// The picker works in the phone's time zone, so a date is converted to and from local time without an offset.
const toLocalTime = (date) => (date ? moment(date).toDate() : undefined);
const toDate = (localTime) => moment(localTime).format("YYYY-MM-DD");

function getRangeProps({ date, minDate, maxDate }) {
  return { value: toLocalTime(date), minimumDate: toLocalTime(minDate), maximumDate: toLocalTime(maxDate) };
}

// The library's component would reopen the dialog at every render of the form, which resets the user's selection.
function CalendarDialog({ onChange, onClose, ...range }) {
  const closeDialog = useEffectEvent((localTime) => {
    onClose();
    if (localTime) onChange(toDate(localTime));
  });
  const getInitialProps = useEffectEvent(() => getRangeProps(range));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialProps(),
      onValueChange: (event, localTime) => closeDialog(localTime),
      onDismiss: () => closeDialog(null),
    });
    return () => {
      DateTimePickerAndroid.dismiss("date");
    };
  }, []);

  return null;
}

// It stays open after a change, because turning the month or year wheel is reported as one too.
function InlineCalendar({ onChange, ...range }) {
  return (
    <DateTimePicker
      {...getRangeProps(range)}
      display="inline"
      onValueChange={(event, localTime) => onChange(toDate(localTime))}
    />
  );
}

/** `Calendar` takes `date`, `minDate`, `maxDate`, `onChange(date)` and `onClose()`. */
export const datePicker = { Calendar: process.env.EXPO_OS === "ios" ? InlineCalendar : CalendarDialog };
