import { buildAttendance } from "../domain/attendance";
import { getMonth, getMonthEnd, getMonthStart } from "../domain/calendar";
import { listRegisterChildren } from "../domain/dailyRegister";
import { getDailyRegisterId } from "../domain/dailyRegisterId";
import { countDaysWithStatus, listCalendarDays } from "../domain/registerCalendar";
import { getRecord, saveRecord } from "./recordRepository";
import { queryRecordSets, selectRecords } from "./recordSelections";

/** @typedef {import("../api/schema").components["schemas"]["DailyRegister"]} DailyRegister */

// The base of an edit that began before the day had a register. It matches no stored version.
const NO_VERSION_TIMESTAMP = new Date(0).toISOString();

function selectMonthRegisters(centreId, month) {
  return {
    registers: selectRecords("dailyRegisters", {
      centreId,
      date: { from: getMonthStart(month), to: getMonthEnd(month) },
    }),
    firstRegisters: {
      sql: "SELECT body FROM daily_registers WHERE centre_id = ? AND deleted = 0 ORDER BY date LIMIT 1",
      params: [centreId],
    },
  };
}

function selectPreviousOpenRegister(centreId, date) {
  return {
    sql: `
      SELECT body FROM daily_registers
      WHERE centre_id = ? AND date < ? AND deleted = 0 AND is_open ORDER BY date DESC LIMIT 1`,
    params: [centreId, date],
  };
}

function listMonthDays({ registers, firstRegisters }, month, today) {
  return listCalendarDays({ month, registers, firstRegisterDate: firstRegisters[0]?.date ?? null, today });
}

/** Returns `{ month, days }`, with the days of listCalendarDays. */
export async function getRegisterCalendar(database, { centreId, month, today }) {
  const monthRegisters = await queryRecordSets(database, selectMonthRegisters(centreId, month));
  return { month, days: listMonthDays(monthRegisters, month, today) };
}

/** Returns the selections of the records that buildRegisterDay takes. */
export function selectRegisterDay({ centreId, date }) {
  return {
    beneficiaries: selectRecords("beneficiaries", { centreId }),
    educationEntries: selectRecords("entries", { centreId, kind: "education", date }),
    previousOpenRegisters: selectPreviousOpenRegister(centreId, date),
    ...selectMonthRegisters(centreId, getMonth(date)),
  };
}

/**
 * Returns what the register of one day shows. `register` is null until the day is saved. `presentByEntryIds` are the
 * children whom an individual entry marks as present. `missingDayCount` covers the month of `date`.
 */
export function buildRegisterDay(records, { date, today }) {
  const { beneficiaries, educationEntries, previousOpenRegisters, registers } = records;
  const register = registers.find((candidate) => candidate.date === date) ?? null;
  const { presentDatesById } = buildAttendance({ beneficiaries, entries: educationEntries, dailyRegisters: [] });
  const presentByEntryIds = [...presentDatesById.keys()];
  const days = listMonthDays(records, getMonth(date), today);
  return {
    date,
    register,
    previousOpenRegister: previousOpenRegisters[0] ?? null,
    children: listRegisterChildren(beneficiaries, date, [...(register?.presentChildIds ?? []), ...presentByEntryIds]),
    presentByEntryIds,
    status: days.find((day) => day.date === date).status,
    missingDayCount: countDaysWithStatus(days, "missing"),
  };
}

export async function getRegisterDay(database, params) {
  return buildRegisterDay(await queryRecordSets(database, selectRegisterDay(params)), params);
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
