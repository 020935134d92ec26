import { buildAttendance, listAttendanceMonths } from "../domain/attendance";
import { getMonth, getMonthEnd, getMonthStart } from "../domain/calendar";
import { listRegisterChildren } from "../domain/dailyRegister";
import { getDailyRegisterId } from "../domain/dailyRegisterId";
import { countDaysWithStatus, listCalendarDays } from "../domain/registerCalendar";
import { getRecord, listRecords, queryRecords, saveRecord } from "./recordRepository";

/** @typedef {import("../api/schema").components["schemas"]["DailyRegister"]} DailyRegister */

// The base of an edit that began before the day had a register. It matches no stored version.
const NO_VERSION_TIMESTAMP = new Date(0).toISOString();

async function getFirstRegisterDate(database, centreId) {
  const sql = "SELECT min(date) AS date FROM daily_registers WHERE centre_id = ? AND deleted = 0";
  const [{ date }] = await database.query(sql, [centreId]);
  return date;
}

async function getPreviousOpenRegister(database, { centreId, date }) {
  const [register] = await queryRecords(
    database,
    `SELECT body FROM daily_registers
     WHERE centre_id = ? AND date < ? AND deleted = 0 AND body ->> 'isOpen' ORDER BY date DESC LIMIT 1`,
    [centreId, date],
  );
  return register ?? null;
}

/** Returns `{ month, days }`, with the days of listCalendarDays. */
export async function getRegisterCalendar(database, { centreId, month, today }) {
  const date = { from: getMonthStart(month), to: getMonthEnd(month) };
  const registers = await listRecords(database, "dailyRegisters", { centreId, date });
  const firstRegisterDate = await getFirstRegisterDate(database, centreId);
  return { month, days: listCalendarDays({ month, registers, firstRegisterDate, today }) };
}

/**
 * Returns what the register of one day shows. `register` is null until the day is saved. `presentByEntryIds` are the
 * children whom an individual entry marks as present. `missingDayCount` covers the month of `date`.
 */
export async function getRegisterDay(database, { centreId, date, today }) {
  const [register = null] = await listRecords(database, "dailyRegisters", { centreId, date });
  const beneficiaries = await listRecords(database, "beneficiaries", { centreId, type: "child" });
  const entries = await listRecords(database, "entries", { centreId, kind: "education", date });
  const { presentDatesById } = buildAttendance({ beneficiaries, entries, dailyRegisters: [] });
  const presentByEntryIds = [...presentDatesById.keys()];
  const { days } = await getRegisterCalendar(database, { centreId, month: getMonth(date), today });
  return {
    date,
    register,
    previousOpenRegister: await getPreviousOpenRegister(database, { centreId, date }),
    children: listRegisterChildren(beneficiaries, date, [...(register?.presentChildIds ?? []), ...presentByEntryIds]),
    presentByEntryIds,
    status: days.find((day) => day.date === date).status,
    missingDayCount: countDaysWithStatus(days, "missing"),
  };
}

/**
 * Writes the whole register of one day. `originalRegister` is the version that the form opened with, or null. If a
 * pull has brought another version since, the server keeps that one as a conflict.
 *
 * @returns {Promise<DailyRegister>}
 */
export function saveRegister(database, { centreId, date, fields, originalRegister }) {
  const id = getDailyRegisterId(centreId, date);
  return database.transaction(async (tx) => {
    const isStored = (await getRecord(tx, "dailyRegisters", id)) !== null;
    const updatedAt = originalRegister?.updatedAt ?? (isStored ? NO_VERSION_TIMESTAMP : null);
    return saveRecord(tx, "dailyRegisters", { ...fields, id, centreId, date, deleted: false, updatedAt });
  });
}

// SQLite reduces each roster to the one child, so that years of attendance lists do not cross to JavaScript.
function listRegistersOfChild(database, { id, centreId, dob }) {
  return queryRecords(
    database,
    `SELECT json_set(body, '$.presentChildIds',
       json(iif(instr(body ->> 'presentChildIds', ?), json_array(?), '[]'))) AS body
     FROM daily_registers WHERE centre_id = ? AND date >= ? AND deleted = 0`,
    [id, id, centreId, dob],
  );
}

/** Returns the result of listAttendanceMonths, which is empty for anyone but a child. */
export async function listChildAttendance(database, { beneficiaryId }) {
  const child = await getRecord(database, "beneficiaries", beneficiaryId);
  if (child?.type !== "child") return [];

  // Other people's entries matter too: they show that the centre was open on a day without a register.
  const entries = await queryRecords(
    database,
    `SELECT body FROM entries
     WHERE centre_id = ? AND kind IN ('education', 'nutrition') AND date >= ? AND deleted = 0
       AND body ->> '$.data.type' IN ('attendance', 'meal')`,
    [child.centreId, child.dob],
  );
  const beneficiaryIds = [child.id, ...entries.map((entry) => entry.beneficiaryId)];
  const beneficiaries = await listRecords(database, "beneficiaries", { id: beneficiaryIds });
  const dailyRegisters = await listRegistersOfChild(database, child);
  return listAttendanceMonths(child, buildAttendance({ beneficiaries, entries, dailyRegisters }));
}
