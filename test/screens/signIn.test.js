import { screen, userEvent } from "@testing-library/react-native";
import axios from "axios";

import { createFakeAdapter } from "../support/fakeAdapter";
import { createFakeServices } from "../support/fakeServices";
import { renderApp, startApp } from "../support/renderApp";
import { fillField, findButton, pressButton } from "../support/screenActions";
import { buildPullReply, buildSessionReply, createAcceptingHandlers } from "../support/syncReplies";

async function fillCredentials(user) {
  await fillField(user, "Phone number or e-mail", "90000 00001");
  await fillField(user, "Password", "test-password");
}

async function openSignIn(handlers) {
  axios.defaults.adapter = createFakeAdapter({ ...createAcceptingHandlers(), ...handlers });
  await startApp(createFakeServices());
  const user = userEvent.setup();
  await fillCredentials(user);
  return user;
}

test("opens Home after a sign-in", async () => {
  const user = await openSignIn();

  await pressButton(user, "Sign in");

  expect(await screen.findByRole("heading", { name: "Meena" })).toBeOnTheScreen();
});

test("names a wrong password", async () => {
  const user = await openSignIn({ "/auth/login": () => ({ status: 401, data: { code: "wrongCredentials" } }) });

  await pressButton(user, "Sign in");

  expect(await screen.findByText("The phone number, e-mail or password is not right.")).toBeOnTheScreen();
});

test("asks for a connection at a first sign-in without network", async () => {
  const user = await openSignIn({ "/auth/login": () => null });

  await pressButton(user, "Sign in");

  expect(await screen.findByText("Connect to the internet for first sign-in")).toBeOnTheScreen();
});

test("keeps the typed phone number when the language changes", async () => {
  const user = await openSignIn();

  await user.press(screen.getByRole("radio", { name: "हिन्दी" }));

  expect(screen.getByLabelText("फोन नंबर या ई-मेल")).toHaveDisplayValue("90000 00001");
});

test("pauses the first download when the connection is lost", async () => {
  const user = await openSignIn({ "/sync/pull": () => null });

  await pressButton(user, "Sign in");

  expect(await screen.findByText("Download paused")).toBeOnTheScreen();
});

test("does not blame the network when the first download cannot be stored", async () => {
  const user = await openSignIn({ "/sync/pull": () => buildPullReply({ changes: { centres: [{ id: null }] } }) });

  await pressButton(user, "Sign in");

  expect(await screen.findByText(/^The records could not be saved/)).toBeOnTheScreen();
});

test("asks for the password to resume the first download after an offline sign-in", async () => {
  const loginReplies = [buildSessionReply()];
  const user = await openSignIn({ "/auth/login": () => loginReplies.pop() ?? null, "/sync/pull": () => null });
  await pressButton(user, "Sign in");
  await pressButton(user, "Sign out");
  await fillCredentials(user);

  await pressButton(user, "Sign in");

  expect(await findButton("Enter password")).toBeOnTheScreen();
});

test("opens Home from the cached session without network", async () => {
  const { services, sessionManager } = await renderApp({ route: ["Sync"] });
  screen.unmount();
  await sessionManager.close();

  await startApp(services);

  expect(await screen.findByRole("heading", { name: "Meena" })).toBeOnTheScreen();
});
