import { act, render, screen, userEvent } from "@testing-library/react-native";
import axios from "axios";

import createApp from "../../App";
import { createSessionManager } from "../../auth/sessionManager";
import TabBar from "../../components/ui/TabBar";
import { createFakeAdapter } from "./fakeAdapter";
import { createFakeServices } from "./fakeServices";
import { buildPullReply, buildSessionReply, createAcceptingHandlers, PROFILE } from "./syncReplies";

jest.mock("../../auth/sessionManager", () => ({
  createSessionManager: jest.fn(jest.requireActual("../../auth/sessionManager").createSessionManager),
}));

afterEach(async () => {
  const sessionManagers = createSessionManager.mock.results.map(({ value }) => value);
  createSessionManager.mockClear();
  await act(() => Promise.all(sessionManagers.map((sessionManager) => sessionManager.close())));
});

/** Mounts the whole app on `services`, as when the phone starts it, and returns its session manager. */
export async function startApp(services) {
  const App = createApp(services);
  render(<App />);
  await act(async () => {});
  return createSessionManager.mock.results.at(-1).value;
}

/** Mounts the same root component anew, as when Android recreates the activity in a running process. */
export async function remountApp() {
  const App = screen.UNSAFE_root.type;
  screen.unmount();
  render(<App />);
  await act(async () => {});
}

export async function openRoute(name, params) {
  await screen.findByRole("tab", { selected: true });
  await act(async () => screen.UNSAFE_getByType(TabBar).props.navigation.navigate(name, params));
}

/**
 * Renders the app on real SQLite, signed in as `profile`, after a first sync that delivered `records`
 * (`{ <collection>: [record] }`). The phone then goes offline unless `isOnline`, so that saved records stay queued.
 * `route` is `[name, params]`; `handlers` add routes to the fake server (see createFakeAdapter).
 */
export async function renderApp({ profile, records = {}, route, handlers, isOnline = false, ...options } = {}) {
  const services = createFakeServices(options.services);
  const fullProfile = { ...PROFILE, ...profile };
  const pullReplies = [buildPullReply({ profile: fullProfile, changes: records })];
  const adapter = createFakeAdapter({
    ...createAcceptingHandlers(),
    "/auth/login": () => buildSessionReply({ profile: fullProfile }),
    "/sync/pull": () => pullReplies.pop() ?? buildPullReply({ profile: fullProfile }),
    ...handlers,
  });
  axios.defaults.adapter = adapter;

  const sessionManager = await startApp(services);
  await act(async () => {
    await sessionManager.signIn({ identifier: fullProfile.phone, password: "test-password" });
    await sessionManager.getWorkspace().syncEngine.waitUntilIdle();
    services.network.setOnline(isOnline);
  });
  if (route) {
    await openRoute(...route);
  }
  return { ...sessionManager.getWorkspace(), sessionManager, services, adapter, user: userEvent.setup() };
}
