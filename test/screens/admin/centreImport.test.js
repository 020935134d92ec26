import { act, screen } from "@testing-library/react-native";

import { buildCentre } from "../../support/factories";
import { findButton, pressButton, pressRadio } from "../../support/screenActions";
import { renderAsAdmin, sector } from "./adminFixture";

const newCentre = buildCentre({ name: "Sonari", code: "03", regionId: sector.id });
const table = {
  rowCount: 2,
  columns: [
    { heading: "AWC Code", example: "03" },
    { heading: "Kendra", example: "Sonari" },
  ],
  suggestedIndexes: { code: 0, name: 1 },
};
const newWorker = {
  name: "Gita Devi",
  phone: "9876500009",
  regionId: sector.id,
  centreIds: [newCentre.id],
  centreNames: ["Sonari"],
  outcome: "new",
};
const preview = {
  regions: [],
  centres: [{ record: newCentre, outcome: "new" }],
  workers: [newWorker],
  problems: [{ rowNumber: 3, field: "toilet", code: "notYesOrNo", value: "partly" }],
};
const codesReply = { data: [{ phone: newWorker.phone, code: "01234567", expiresAt: "2999-01-01T00:00:00.000Z" }] };

async function chooseFile({ handlers, shareFile = jest.fn() } = {}) {
  const file = { name: "centres.csv", size: 100, formDataValue: "content", remove: jest.fn() };
  const app = await renderAsAdmin({
    route: ["CentreImport"],
    services: { filePicker: { pickFile: async () => file }, sharing: { shareFile, removeSharedFiles() {} } },
    handlers: {
      "/imports/columns": () => ({ data: table }),
      "/imports/preview": () => ({ data: preview }),
      "/imports/workers": () => codesReply,
      ...handlers,
    },
  });
  await pressButton(app.user, "Choose a file");
  return { ...app, file };
}

async function startImport(options) {
  const app = await chooseFile(options);
  await pressButton(app.user, "Preview");
  await pressButton(app.user, "Import");
  return app;
}

describe("the file", () => {
  test("is refused with the server's cause", async () => {
    await chooseFile({ handlers: { "/imports/columns": () => ({ status: 400, data: { code: "noRows" } }) } });

    expect(await screen.findByText("The file has no rows below its headings.")).toBeOnTheScreen();
  });

  test("is removed when the user goes back", async () => {
    const { user, file } = await chooseFile();
    await findButton("Preview");

    await pressButton(user, "Back");

    await findButton("Choose a file");
    expect(file.remove).toHaveBeenCalledTimes(1);
  });
});

describe("the preview", () => {
  const handlers = { "/imports/columns": () => ({ data: { ...table, suggestedIndexes: { code: 0 } } }) };

  test("is disabled while a required field has no column", async () => {
    await chooseFile({ handlers });

    expect(await findButton("Preview")).toBeDisabled();
  });

  test("is enabled once the user has chosen the missing column", async () => {
    const { user } = await chooseFile({ handlers });

    await pressButton(user, /Centre name/);
    await pressRadio(user, /Kendra/);

    expect(await findButton("Preview")).toBeEnabled();
  });

  test("names the row, field and cause of a problem", async () => {
    const { user } = await chooseFile();

    await pressButton(user, "Preview");

    expect(await screen.findByText("Row 3 · Toilet")).toBeOnTheScreen();
    expect(screen.getByText("“partly” – Write yes or no.")).toBeOnTheScreen();
  });

  test("is ignored when it arrives after the user has gone back", async () => {
    let resolveReply;
    const reply = new Promise((resolve) => (resolveReply = resolve));
    const { user } = await chooseFile({ handlers: { "/imports/preview": () => reply } });
    await pressButton(user, "Preview");
    await pressButton(user, "Back");

    await act(async () => resolveReply({ data: preview }));

    expect(screen.getByText("Step 1 of 3")).toBeOnTheScreen();
  });
});

describe("the import", () => {
  test("reports the saved centres and invited workers", async () => {
    await startImport();

    expect(await screen.findByText("Centres saved: 1 Workers invited: 1")).toBeOnTheScreen();
  });

  test("continues after a lost connection without sending the centres again", async () => {
    const { user, adapter } = await startImport({ handlers: { "/imports/workers": () => null } });
    await findButton("Continue importing");
    adapter.handlers["/imports/workers"] = () => codesReply;

    await pressButton(user, "Continue importing");

    await screen.findByText("Import finished");
    expect(adapter.listRequests("/sync/push")).toHaveLength(1);
  });

  test("cannot be left while it runs", async () => {
    const { user } = await startImport({ handlers: { "/imports/workers": () => new Promise(() => {}) } });

    await pressButton(user, "Back");

    expect(await screen.findByText(/The import is still running/)).toBeOnTheScreen();
    expect(screen.getByText("Saved 1 of 2")).toBeOnTheScreen();
  });
});

describe("the invitation codes", () => {
  test("need a confirmation to be left unshared", async () => {
    const { user } = await startImport();

    await pressButton(user, "Done");

    expect(await screen.findByText("Leave without the codes?")).toBeOnTheScreen();
  });

  test("count as unshared when sharing failed", async () => {
    const { user } = await startImport({ shareFile: () => Promise.reject(new Error("Sharing failed")) });
    await pressButton(user, "Share the codes");
    await screen.findByText(/That did not work/);

    await pressButton(user, "Done");

    expect(await screen.findByText("Leave without the codes?")).toBeOnTheScreen();
  });

  test("need no confirmation once they are shared", async () => {
    const { user } = await startImport();
    await pressButton(user, "Share the codes");

    await pressButton(user, "Done");

    expect(screen.queryByText("Import finished")).toBeNull();
  });
});
