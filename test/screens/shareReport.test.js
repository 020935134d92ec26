import { screen, waitFor } from "@testing-library/react-native";

import { setClockToToday } from "../support/clock";
import { buildCentre, buildChild, buildRegion, CENTRE_ID, REGION_ID } from "../support/factories";
import { renderCentre } from "../support/renderCentre";
import { findButton, pressButton } from "../support/screenActions";

setClockToToday();

async function openShareSheet({ printToFile = async () => "file:///cache/print.pdf", ...options } = {}) {
  const shareFile = jest.fn();
  const { user } = await renderCentre({
    route: ["Reports"],
    regions: [buildRegion({ id: REGION_ID })],
    beneficiaries: [buildChild({ dob: "2022-01-10" })],
    services: { printing: { printToFile }, sharing: { shareFile, removeSharedFiles() {} } },
    ...options,
  });
  await pressButton(user, "Share report");
  return { user, shareFile };
}

test.each([
  [/Monthly progress report/, "Monthly-progress-report-2026-06-Rampur-1.pdf"],
  [/Attendance register/, "Attendance-register-2026-06-Rampur-1.pdf"],
  [/Spreadsheet/, "Monthly-progress-report-2026-06-Rampur-1.xlsx"],
])("the row %s shares %s offline", async (rowName, fileName) => {
  const { user, shareFile } = await openShareSheet();

  await pressButton(user, rowName);

  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ fileName })));
});

test("offers no attendance register for several centres", async () => {
  await openShareSheet({ centres: [buildCentre({ id: CENTRE_ID }), buildCentre({ name: "Devipur", code: "02" })] });
  await findButton(/Spreadsheet/);

  expect(screen.queryByText("Attendance register")).toBeNull();
});

test("shows progress while the PDF is being printed", async () => {
  const { user } = await openShareSheet({ printToFile: () => new Promise(() => {}) });

  await pressButton(user, /Monthly progress report/);

  expect(await screen.findByText("Preparing the file…")).toBeOnTheScreen();
});

test("shows an error when printing fails", async () => {
  const { user } = await openShareSheet({ printToFile: () => Promise.reject(new Error("Printing failed")) });

  await pressButton(user, /Monthly progress report/);

  expect(await screen.findByText(/That did not work/)).toBeOnTheScreen();
});
