import { screen, userEvent } from "@testing-library/react-native";
import axios from "axios";

import { createFakeAdapter } from "../support/fakeAdapter";
import { createFakeServices } from "../support/fakeServices";
import { renderApp, startApp } from "../support/renderApp";
import { createAcceptingHandlers } from "../support/syncReplies";

async function openSignIn(handlers) {
  axios.defaults.adapter = createFakeAdapter({ ...createAcceptingHandlers(), ...handlers });
  await startApp(createFakeServices());
  const user = userEvent.setup();
  await user.paste(await screen.findByLabelText("Phone number or e-mail"), "90000 00001");
  await user.paste(screen.getByLabelText("Password"), "test-password");
  return user;
}

test("opens Home after a sign-in", async () => {
  const user = await openSignIn();

  await user.press(screen.getByRole("button", { name: "Sign in" }));

  expect(await screen.findByRole("heading", { name: "Meena" })).toBeOnTheScreen();
});

test("names a wrong password", async () => {
  const user = await openSignIn({ "/auth/login": () => ({ status: 401, data: { code: "wrongCredentials" } }) });

  await user.press(screen.getByRole("button", { name: "Sign in" }));

  expect(await screen.findByText("The phone number, e-mail or password is not right.")).toBeOnTheScreen();
});

test("asks for a connection at a first sign-in without network", async () => {
  const user = await openSignIn({ "/auth/login": () => null });

  await user.press(screen.getByRole("button", { name: "Sign in" }));

  expect(await screen.findByText("Connect to the internet for first sign-in")).toBeOnTheScreen();
});

test("keeps the typed phone number when the language changes", async () => {
  const user = await openSignIn();

  await user.press(screen.getByRole("radio", { name: "हिन्दी" }));

  expect(screen.getByLabelText("फोन नंबर या ई-मेल")).toHaveDisplayValue("90000 00001");
});

test("pauses the first download when the connection is lost", async () => {
  const user = await openSignIn({ "/sync/pull": () => null });

  await user.press(screen.getByRole("button", { name: "Sign in" }));

  expect(await screen.findByText("Download paused")).toBeOnTheScreen();
});

test("opens Home from the cached session without network", async () => {
  const { services, sessionManager } = await renderApp({ route: ["Sync"] });
  screen.unmount();
  await sessionManager.close();

  await startApp(services);

  expect(await screen.findByRole("heading", { name: "Meena" })).toBeOnTheScreen();
});
