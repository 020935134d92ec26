import { act, screen, waitFor } from "@testing-library/react-native";

import { getRecord, saveRecord, updateRecord } from "../../database/recordRepository";
import { buildCentre, buildChild, buildGrowthEntry, CENTRE_ID } from "../support/factories";
import { openRoute, renderApp } from "../support/renderApp";
import { findButton } from "../support/screenActions";
import { acceptChanges, buildPullReply, refuseChanges } from "../support/syncReplies";

const centre = buildCentre({ id: CENTRE_ID });
const child = buildChild({ name: "Asha Kumari", phone: "9876500001" });

const renderSyncTab = (options) =>
  renderApp({ records: { centres: [centre], beneficiaries: [child] }, route: ["Sync"], ...options });

async function renderRefusedEdit(error) {
  const refuse = (request) => {
    const reply = refuseChanges(request, error);
    reply.data.errors[0].fieldErrors = error.fieldErrors ?? {};
    return reply;
  };
  const app = await renderSyncTab({ isOnline: true, handlers: { "/sync/push": refuse } });
  await act(async () => {
    await updateRecord(app.database, "beneficiaries", child.id, { phone: "9876500002" });
    await app.syncEngine.syncNow();
  });
  await app.user.press(await findButton(/Asha Kumari/));
  return app;
}

test("lists a pending entry under its beneficiary's name", async () => {
  const { database, user } = await renderSyncTab();
  await act(() => saveRecord(database, "entries", buildGrowthEntry({ beneficiaryId: child.id })));

  await user.press(await findButton(/1 record waiting/));

  expect(await screen.findByText("Asha Kumari")).toBeOnTheScreen();
  expect(screen.getByText("Growth · 15 June 2026")).toBeOnTheScreen();
});

test("lists a photo that waits for upload", async () => {
  const { database } = await renderSyncTab();
  const sql = "INSERT INTO media (key, local_uri, owner_type, owner_id) VALUES ('key', 'a.jpg', 'centres', ?)";
  await act(() => database.run(sql, [CENTRE_ID]));

  await openRoute("SyncQueue");

  expect(await screen.findByText("Photo · Centre")).toBeOnTheScreen();
});

test("sends the queue on Sync now", async () => {
  const { database, adapter, user } = await renderSyncTab({ isOnline: true });
  await act(() => updateRecord(database, "beneficiaries", child.id, { phone: "9876500002" }));

  await user.press(await findButton("Sync now"));

  expect(await screen.findByText("Sync finished")).toBeOnTheScreen();
  expect(adapter.listRequests("/sync/push")).toHaveLength(1);
});

test("names the refused field in plain words", async () => {
  await renderRefusedEdit({ status: 400, code: "invalid", fieldErrors: { guardianName: ["tooLong"] } });

  expect(await screen.findByText("Guardian's name: Too long")).toBeOnTheScreen();
});

test("opens the form to correct an invalid record", async () => {
  const { user } = await renderRefusedEdit({ status: 400, code: "invalid" });

  await user.press(await findButton("Correct it"));

  expect(await screen.findByDisplayValue("Asha Kumari")).toBeOnTheScreen();
});

test("sends a refused record again", async () => {
  const { user, adapter, syncEngine } = await renderRefusedEdit({ code: "forbidden" });
  adapter.handlers["/sync/push"] = acceptChanges;

  await user.press(await findButton("Send again"));

  await waitFor(() => expect(syncEngine.getState()).toMatchObject({ pendingCount: 0, refusedCount: 0 }));
});

test("restores the server's version after a confirmed discard", async () => {
  const { user, database } = await renderRefusedEdit({ code: "forbidden" });
  await user.press(await findButton("Discard"));
  await screen.findByText("Discard this?");

  await user.press(await findButton("Discard"));

  await screen.findByText("Discarded");
  expect(await getRecord(database, "beneficiaries", child.id)).toMatchObject({ phone: "9876500001" });
});

test("warns on Home when the phone's clock is years behind the server's", async () => {
  await renderApp({ handlers: { "/sync/pull": () => buildPullReply({ serverTime: "2099-01-01T00:00:00.000Z" }) } });

  expect(await screen.findByText("This phone's date or time is wrong")).toBeOnTheScreen();
});
