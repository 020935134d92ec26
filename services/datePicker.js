import DateTimePicker from "@react-native-community/datetimepicker";
import moment from "moment";

// The picker works in the phone's time zone, so a date is converted to and from local time without an offset.
const toLocalTime = (date) => (date ? moment(date).toDate() : undefined);

/** A dialog on Android and an inline calendar on iOS. `onClose` receives the chosen date, or null. */
function Calendar({ date, minDate, maxDate, onClose }) {
  return (
    <DateTimePicker
      value={toLocalTime(date)}
      minimumDate={toLocalTime(minDate)}
      maximumDate={toLocalTime(maxDate)}
      display={process.env.EXPO_OS === "ios" ? "inline" : "default"}
      onValueChange={(event, time) => onClose(moment(time).format("YYYY-MM-DD"))}
      onDismiss={() => onClose(null)}
    />
  );
}

export const datePicker = { Calendar };
