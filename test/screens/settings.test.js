import { screen, waitFor } from "@testing-library/react-native";

import { setLanguage } from "../../i18n";
import { buildCentre, buildRegion, CENTRE_ID, REGION_ID, USER_ID } from "../support/factories";
import { renderApp } from "../support/renderApp";
import { findButton } from "../support/screenActions";

const PHOTO_PATH = `photos/${USER_ID}/photo.jpg`;
const records = { regions: [buildRegion({ id: REGION_ID })], centres: [buildCentre({ id: CENTRE_ID })] };

const renderSettings = (options) => renderApp({ records, route: ["Sync"], ...options });

afterEach(() => setLanguage("en"));

async function signOutWithPhoto({ removeData }) {
  const { user, services } = await renderSettings();
  await services.files.writeBytes(PHOTO_PATH, new Uint8Array(10));
  await user.press(await findButton("Sign out"));
  const removeSwitch = await screen.findByRole("switch", { name: /Remove my data/ });
  if (removeData) await user.press(removeSwitch);
  await user.press(await findButton("Sign out"));
  await findButton("Sign in");
  return services;
}

test("keeps the user's photos at an ordinary sign-out", async () => {
  const { files } = await signOutWithPhoto({ removeData: false });

  expect([...files.bytesByPath.keys()]).toEqual([PHOTO_PATH]);
});

test("removes the user's photos and keys at sign-out when asked to", async () => {
  const { files, secureStorage } = await signOutWithPhoto({ removeData: true });

  await waitFor(() => expect([...secureStorage.items.keys()]).toEqual([]));
  expect([...files.bytesByPath.keys()]).toEqual([]);
});

test("switches the language at once", async () => {
  const { user } = await renderSettings();
  await user.press(await findButton(/Language/));

  await user.press(await screen.findByRole("radio", { name: "हिन्दी" }));

  expect(await screen.findByText("सिंक और सेटिंग")).toBeOnTheScreen();
});

test("shows the user's region and centres", async () => {
  const { user } = await renderSettings();

  await user.press(await findButton(/Meena Kumari/));

  expect(await screen.findByText("Rampur Sector")).toBeOnTheScreen();
  expect(screen.getByText("Rampur 1")).toBeOnTheScreen();
});

test("shows the storage that photos use", async () => {
  const { user, services } = await renderSettings();
  await services.files.writeBytes(PHOTO_PATH, new Uint8Array(2_500_000));

  await user.press(await findButton("Storage used"));

  expect(await screen.findByText("2.5 MB")).toBeOnTheScreen();
});

test.each([
  ["admin", 1],
  ["supervisor", 0],
])("gives the role %s %i administration groups", async (role, expectedCount) => {
  await renderSettings({ profile: { role } });

  await screen.findByText("Settings");
  expect(screen.queryAllByText("Administration")).toHaveLength(expectedCount);
});
