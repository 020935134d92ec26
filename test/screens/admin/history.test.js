import { act, screen } from "@testing-library/react-native";

import { centres, renderAsAdmin } from "./adminFixture";

const [centre] = centres;

function buildEntry({ changes = { rooms: 3 }, ...overrides } = {}) {
  return {
    id: 2,
    userName: "Sunita Devi",
    userRole: "worker",
    updatedAt: "2020-03-04T04:10:00.000Z",
    outcome: "updated",
    changedFields: Object.keys(changes),
    version: { ...centre, ...changes },
    previousVersion: { ...centre, rooms: 2 },
    ...overrides,
  };
}

const buildPage = (entries, nextCursor = null) => ({ data: { entries, nextCursor } });

function renderHistory(handler, options) {
  const route = ["RecordHistory", { collection: "centres", recordId: centre.id }];
  return renderAsAdmin({ route, handlers: { "/history": handler }, ...options });
}

test("shows who changed which field, when, and its previous value", async () => {
  await renderHistory(() => buildPage([buildEntry()]));

  expect(await screen.findByText("Sunita Devi")).toBeOnTheScreen();
  expect(screen.getByText("Worker · 4 March 2020, 9:40 am")).toBeOnTheScreen();
  expect(screen.getByText("Rooms")).toBeOnTheScreen();
  expect(screen.getByText("Before: 2")).toBeOnTheScreen();
});

test("names only the facility that changed", async () => {
  const changes = { facilities: { ...centre.facilities, toilet: true } };
  await renderHistory(() => buildPage([buildEntry({ changes })]));

  expect(await screen.findByText("Toilet")).toBeOnTheScreen();
  expect(screen.queryByText("Kitchen")).toBeNull();
});

test("marks an edit that lost a conflict", async () => {
  await renderHistory(() => buildPage([buildEntry({ outcome: "lostConflict" })]));

  expect(await screen.findByText("Not applied")).toBeOnTheScreen();
});

test("appends the next page", async () => {
  const lastPage = buildPage([buildEntry({ id: 1, outcome: "created", changes: {} })]);
  const { user } = await renderHistory(({ params }) => (params.cursor === 1 ? lastPage : buildPage([buildEntry()], 1)));

  await user.press(await screen.findByRole("button", { name: "Show earlier changes" }));

  expect(await screen.findByText("Added this record")).toBeOnTheScreen();
  expect(screen.getByText("Before: 2")).toBeOnTheScreen();
});

test("loads by itself when the connection returns", async () => {
  const { adapter, services } = await renderHistory(() => null, { isOnline: false });
  await screen.findByText("This needs network");

  adapter.handlers["/history"] = () => buildPage([]);
  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText("No changes yet")).toBeOnTheScreen();
});

test("is not shown to a worker", async () => {
  await renderHistory(() => buildPage([buildEntry()]), { profile: { role: "worker" } });

  expect(await screen.findByText("You cannot open this")).toBeOnTheScreen();
});
