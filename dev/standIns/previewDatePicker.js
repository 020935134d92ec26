function Calendar({ date, minDate, maxDate, onChange, onClose }) {
  function selectDate({ target }) {
    onClose();
    onChange(target.value || null);
  }

  return <input type="date" value={date} min={minDate} max={maxDate} onChange={selectDate} />;
}

export const previewDatePicker = { Calendar };
