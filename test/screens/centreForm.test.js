import { act, screen, waitFor } from "@testing-library/react-native";

import { saveOpenCapture } from "../../database/captureRepository";
import { listDownloadedCentreIds } from "../../database/centreDownloadRepository";
import { getDraft } from "../../database/draftRepository";
import { countUnsynced } from "../../database/queueRepository";
import { getRecord, listRecords } from "../../database/recordRepository";
import { buildCentre, buildRegion, CENTRE_ID, REGION_ID } from "../support/factories";
import { createFakeLocation, createFakePhotos } from "../support/fakeMediaServices";
import { openRoute, renderApp } from "../support/renderApp";
import { pressButton } from "../support/screenActions";

const records = { regions: [buildRegion({ id: REGION_ID })], centres: [buildCentre({ id: CENTRE_ID, code: "0AB" })] };
const EDIT_ROUTE = ["CentreForm", { centreId: CENTRE_ID }];
const DRAFT_KEY = `centre:${CENTRE_ID}`;

const openEditForm = (services) => renderApp({ records, route: EDIT_ROUTE, services });

async function saveCentre({ user, database }) {
  await pressButton(user, "Save");
  await screen.findByRole("button", { name: "Edit centre" });
  return getRecord(database, "centres", CENTRE_ID);
}

async function addPhoto(user, source) {
  await pressButton(user, "Add photo");
  await pressButton(user, source);
}

describe("editing", () => {
  test("saves the facilities, rooms and building condition", async () => {
    const app = await openEditForm();
    await app.user.press(await screen.findByRole("checkbox", { name: "Toilet" }));
    await pressButton(app.user, "Increase: Rooms");
    await app.user.press(screen.getByRole("radio", { name: "Fair" }));

    expect(await saveCentre(app)).toMatchObject({
      facilities: { toilet: true, water: false },
      rooms: 1,
      buildingCondition: "fair",
    });
  });

  test("a worker cannot change the code or region", async () => {
    await openEditForm();

    expect(await screen.findByRole("button", { name: "Centre code: 0AB" })).toBeDisabled();
    expect(await screen.findByRole("button", { name: "Region: Rampur Sector" })).toBeDisabled();
  });
});

describe("creating", () => {
  async function submitNewCentre(code) {
    const app = await renderApp({ records, profile: { role: "admin", centreIds: [] }, route: ["CentreForm"] });
    await app.user.paste(await screen.findByLabelText("Name"), " Naya  Gaon ");
    await app.user.paste(screen.getByLabelText("Centre code"), code);
    await pressButton(app.user, "Region: Choose");
    await app.user.press(await screen.findByRole("radio", { name: "Rampur Sector" }));
    await pressButton(app.user, "Save");
    return app;
  }

  test("is not permitted for a supervisor", async () => {
    await renderApp({ records, profile: { role: "supervisor" }, route: ["CentreForm"] });

    expect(await screen.findByText("You cannot open this")).toBeOnTheScreen();
  });

  test("stores normalized text, and the centre is usable offline", async () => {
    const { database } = await submitNewCentre("००४२");
    await screen.findByRole("button", { name: "Edit centre" });

    const [centre] = await listRecords(database, "centres", { code: "0042" });
    expect(centre.name).toBe("Naya Gaon");
    expect(await listDownloadedCentreIds(database)).toEqual([centre.id]);
  });

  test("rejects a code that the region already has", async () => {
    const { database } = await submitNewCentre("0ab");

    expect(await screen.findByText("Rampur 1 in this region already has this code")).toBeOnTheScreen();
    expect((await countUnsynced(database)).pendingCount).toBe(0);
  });
});

describe("location", () => {
  async function requestLocation(options) {
    const app = await openEditForm({ location: createFakeLocation(options) });
    await app.user.press(await screen.findByRole("checkbox", { name: "Water" }));
    await pressButton(app.user, "Use my location");
    return app;
  }

  test("saves the position and shows its accuracy", async () => {
    const app = await requestLocation({});

    expect(await screen.findByText("Accurate to 12 m")).toBeOnTheScreen();
    expect(await saveCentre(app)).toMatchObject({ lat: 27.0361, lng: 81.1669 });
  });

  test.each([
    ["denied", { permission: "denied" }, "Location was not allowed"],
    ["permanently denied", { permission: "blocked" }, "Location is turned off for Bagiya in the phone's settings"],
    ["switched off", { isEnabled: false }, "The phone's location is switched off"],
    ["not found in time", { positions: [] }, "No GPS signal was found in time"],
  ])("saves without GPS and says why when it is %s", async (description, options, reason) => {
    const app = await requestLocation(options);

    expect(await saveCentre(app)).toMatchObject({ lat: null, lng: null, facilities: { water: true } });
    expect(screen.getByText(`Saved without GPS. ${reason}`)).toBeOnTheScreen();
  });

  test.each([
    ["permanently denied", { permission: "blocked" }, "appSettings"],
    ["switched off", { isEnabled: false }, "locationSettings"],
  ])("leads to the phone's settings when it is %s", async (description, options, expectedApp) => {
    const { user, services } = await requestLocation(options);

    await pressButton(user, "Open settings");

    expect(services.systemApps.openedApps).toEqual([expectedApp]);
  });
});

describe("photo", () => {
  test("shows as waiting to upload after the save", async () => {
    const app = await openEditForm();
    await addPhoto(app.user, "Take a photo");
    await screen.findByRole("button", { name: "Remove photo" });

    await saveCentre(app);

    expect(await screen.findByText("Waiting to upload")).toBeOnTheScreen();
  });

  test.each(["denied", "blocked"])("comes from the gallery when the camera is %s", async (cameraPermission) => {
    const app = await openEditForm({ photos: createFakePhotos({ cameraPermission }) });
    await addPhoto(app.user, "Take a photo");

    await pressButton(app.user, "Choose from gallery");
    await screen.findByRole("button", { name: "Remove photo" });

    expect((await saveCentre(app)).photoKey).not.toBeNull();
  });

  test("leads to the phone's settings when the camera is blocked", async () => {
    const { user, services } = await openEditForm({ photos: createFakePhotos({ cameraPermission: "blocked" }) });
    await addPhoto(user, "Take a photo");

    await pressButton(user, "Open settings");

    expect(services.systemApps.openedApps).toEqual(["appSettings"]);
  });

  test("saves the draft before the camera opens", async () => {
    const { user, services, database } = await openEditForm();
    let draftAtOpening;
    services.photos.takePhoto = async () => void (draftAtOpening = await getDraft(database, DRAFT_KEY));
    await user.paste(await screen.findByLabelText("Village"), "Dewa");

    await addPhoto(user, "Take a photo");

    await waitFor(() => expect(draftAtOpening).toEqual({ village: "Dewa" }));
  });

  test.each([
    ["is recovered", "file:///cache/pending.jpg", "Remove photo"],
    ["is asked for again if it is lost", null, "Take it again"],
  ])("%s after the app was killed in the camera", async (description, pendingUri, expectedButton) => {
    const { database } = await renderApp({ records, services: { photos: createFakePhotos({ pendingUri }) } });
    await act(() => saveOpenCapture(database, { formKey: DRAFT_KEY }));

    await openRoute(...EDIT_ROUTE);

    expect(await screen.findByRole("button", { name: expectedButton })).toBeOnTheScreen();
  });

  test("of a discarded form leaves nothing unsynced", async () => {
    const { user, database } = await openEditForm();
    await addPhoto(user, "Take a photo");
    await screen.findByRole("button", { name: "Remove photo" });

    await pressButton(user, "Back");
    await pressButton(user, "Discard changes");

    expect(await countUnsynced(database)).toEqual({ pendingCount: 0, refusedCount: 0, pendingPhotoCount: 0 });
  });
});
