import { buildAttendanceRegister } from "../../exports/attendanceRegister";
import { buildFileName } from "../../exports/fileName";
import { buildGrowthCard } from "../../exports/growthCard";
import { buildInspectionReport } from "../../exports/inspectionReport";
import {
  BENEFICIARY_ID,
  buildCentre,
  buildChild,
  buildDailyRegister,
  buildEducationEntry,
  buildMonitoringRecord,
  TODAY,
} from "../support/factories";

const centre = buildCentre();

function getRowCells(html, firstCell) {
  const row = html.split("<tr>").find((candidate) => candidate.startsWith(`<td>${firstCell}</td>`));
  return [...row.matchAll(/<td>(.*?)<\/td>/g)].map(([, cell]) => cell.replace(/<.*?>/g, ""));
}

test("escapes markup in a child's name", () => {
  const { html } = buildGrowthCard({ child: buildChild({ name: "<b>Asha" }), centre, entries: [], today: TODAY });

  expect(html).toContain("<dd>&lt;b&gt;Asha</dd>");
});

test("escapes markup in observations", () => {
  const inspection = buildMonitoringRecord({ observations: "<script>alert(1)</script>" });

  const { html } = buildInspectionReport({ inspection, previousInspection: null, centre, template: null }, TODAY);

  expect(html).toContain("&lt;script&gt;alert(1)&lt;/script&gt;");
});

test("marks each day of the attendance grid and counts a day with a register and an entry once", () => {
  const records = {
    beneficiaries: [buildChild({ id: BENEFICIARY_ID, dob: "2022-06-15" })],
    entries: [buildEducationEntry({ date: "2026-06-01" })],
    dailyRegisters: [
      buildDailyRegister({ date: "2026-06-01", presentChildIds: [BENEFICIARY_ID] }),
      buildDailyRegister({ date: "2026-06-02" }),
      buildDailyRegister({ date: "2026-06-03", isOpen: false, closureReason: "holiday" }),
    ],
  };

  const { html } = buildAttendanceRegister({ centre, records, month: "2026-06", today: TODAY });

  expect(getRowCells(html, "Asha Kumari")).toEqual(["Asha Kumari", "✓", "×", "–", ...Array(27).fill(""), "1"]);
});

test("keeps path separators out of a file name", () => {
  expect(buildFileName(["Growth card", "../आशा / Kumari?"], "pdf")).toBe("Growth-card-आशा-Kumari.pdf");
});
