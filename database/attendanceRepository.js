import { buildAttendance, listAttendanceMonths } from "../domain/attendance";
import { listRecords } from "./recordRepository";
import { queryRecordSets } from "./recordSelections";

// A register is reduced to the one child, so that years of attendance lists do not cross to JavaScript.
function selectRegistersOfChild({ id, centreId, dob }) {
  return {
    sql: `
      SELECT json_object(
        'date', date,
        'isOpen', is_open,
        'hasSnack', has_snack,
        'hasHotMeal', has_hot_meal,
        'presentChildIds', json(iif(instr(body, json_quote(?)), json_array(?), '[]'))
      ) AS body
      FROM daily_registers WHERE centre_id = ? AND date >= ? AND deleted = 0`,
    params: [id, id, centreId, dob],
  };
}

// Other people's entries matter too: they show that the centre was open on a day without a register.
// The last condition is that of the partial index attendance_entries_by_centre.
function selectAttendanceEntries({ centreId, dob }) {
  return {
    sql: `
      SELECT body FROM entries
      WHERE centre_id = ? AND date >= ? AND deleted = 0 AND body ->> '$.data.type' IN ('attendance', 'meal')`,
    params: [centreId, dob],
  };
}

/** Returns the result of listAttendanceMonths. */
export async function listChildAttendance(database, child) {
  const { entries, dailyRegisters } = await queryRecordSets(database, {
    entries: selectAttendanceEntries(child),
    dailyRegisters: selectRegistersOfChild(child),
  });
  const otherPeople = await listRecords(database, "beneficiaries", {
    id: entries.map(({ beneficiaryId }) => beneficiaryId),
  });
  const attendance = buildAttendance({ beneficiaries: [child, ...otherPeople], entries, dailyRegisters });
  return listAttendanceMonths(child, attendance);
}
