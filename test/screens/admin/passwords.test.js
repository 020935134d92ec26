import { act, screen, userEvent } from "@testing-library/react-native";
import axios from "axios";

import { createFakeAdapter } from "../../support/fakeAdapter";
import { createFakeServices } from "../../support/fakeServices";
import { renderApp, startApp } from "../../support/renderApp";
import { findButton } from "../../support/screenActions";
import { buildSessionReply, createAcceptingHandlers, PROFILE } from "../../support/syncReplies";

const NEW_PASSWORD = "neem-leaf-77";

const buildRefusal = (fieldErrors) => ({ status: 400, data: { code: "invalid", fieldErrors } });

async function openFromSignIn(linkName, handlers) {
  const adapter = createFakeAdapter({ ...createAcceptingHandlers(), ...handlers });
  axios.defaults.adapter = adapter;
  await startApp(createFakeServices());
  const user = userEvent.setup();
  await user.paste(await screen.findByLabelText("Phone number or e-mail"), "+91 90000 00001");
  await user.press(await findButton(linkName));
  return { user, adapter };
}

async function fillNewPassword(user) {
  await user.paste(await screen.findByLabelText("New password"), NEW_PASSWORD);
  await user.paste(screen.getByLabelText("New password again"), NEW_PASSWORD);
}

async function submitInvitation(reply) {
  const { user, adapter } = await openFromSignIn("I have an invitation code", { "/auth/redeem-code": () => reply });
  await user.paste(await screen.findByLabelText("8-digit code"), "०१२३ 4567");
  await fillNewPassword(user);
  await user.press(await findButton("Save and sign in"));
  return adapter;
}

async function submitPasswordChange(reply) {
  const app = await renderApp({
    route: ["ChangePassword"],
    isOnline: true,
    handlers: { "/auth/change-password": () => reply },
  });
  await app.user.paste(await screen.findByLabelText("Current password"), "test-password");
  await fillNewPassword(app.user);
  await app.user.press(await findButton("Save"));
  return app;
}

test("accepts a code pasted with a space and Devanagari digits", async () => {
  const adapter = await submitInvitation(buildSessionReply());

  await screen.findByRole("tab", { selected: true });
  expect(adapter.listRequests("/auth/redeem-code")[0].body).toEqual({
    identifier: "9000000001",
    code: "01234567",
    password: NEW_PASSWORD,
  });
});

test.each([
  [{ code: ["invalid"] }, /This code is wrong, used or expired/],
  [{ password: ["tooCommon"] }, /too easy to guess/],
])("explains the refusal %j", async (fieldErrors, expectedMessage) => {
  await submitInvitation(buildRefusal(fieldErrors));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("does not say whether a reset mail has a recipient", async () => {
  const handlers = { "/auth/forgot-password": () => ({ status: 204, data: "" }) };
  const { user } = await openFromSignIn("Forgot password?", handlers);

  await user.press(await findButton("E-mail me a code"));

  expect(await screen.findByText(/If this account has an e-mail address/)).toBeOnTheScreen();
});

test("shows a wrong current password beside its field", async () => {
  await submitPasswordChange(buildRefusal({ currentPassword: ["invalid"] }));

  expect(await screen.findByText("This is not your current password")).toBeOnTheScreen();
});

test("accepts the changed password for an offline sign-in", async () => {
  const { sessionManager, adapter } = await submitPasswordChange(buildSessionReply());
  await screen.findByText("Password changed");
  adapter.handlers["/auth/login"] = () => null;

  await act(async () => {
    await sessionManager.signOut();
    await sessionManager.signIn({ identifier: PROFILE.phone, password: NEW_PASSWORD });
  });

  expect(sessionManager.getState().status).toBe("signedIn");
});
