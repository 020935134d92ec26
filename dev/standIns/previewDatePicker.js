function Calendar({ date, minDate, maxDate, onClose }) {
  return (
    <input type="date" value={date} min={minDate} max={maxDate} onChange={(event) => onClose(event.target.value)} />
  );
}

export const previewDatePicker = { Calendar };
