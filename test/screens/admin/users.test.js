import { screen } from "@testing-library/react-native";
import { Share } from "react-native";

import { buildRegion, buildUser } from "../../support/factories";
import { findButton } from "../../support/screenActions";
import { admin, centres, district, invitedSupervisor, renderAsAdmin, sector, worker } from "./adminFixture";

const buildCodeReply = (user) => ({
  status: 201,
  data: { user, code: "01234567", expiresAt: "2999-01-01T00:00:00.000Z" },
});

async function fillContact(user, { name = "Meena Devi", phone = "+91 98765 00003" } = {}) {
  await user.paste(await screen.findByLabelText("Name"), name);
  await user.paste(screen.getByLabelText("Phone number"), phone);
}

describe("user list", () => {
  test("is readable offline and says that changes need network", async () => {
    await renderAsAdmin({ route: ["UserList"], isOnline: false });

    expect(await screen.findByText("Sunita Devi")).toBeOnTheScreen();
    expect(screen.getByText(/inviting and changing them needs network/)).toBeOnTheScreen();
  });

  test("omits the administrator of the region above", async () => {
    const state = buildRegion({ name: "Uttar Pradesh" });
    const stateAdmin = buildUser({ name: "Nisha Jain", role: "admin", regionId: state.id, phone: null });
    const records = { regions: [state, { ...district, parentId: state.id }], users: [admin, stateAdmin] };

    await renderAsAdmin({ route: ["UserList"], records });

    expect(await screen.findByText("1 user")).toBeOnTheScreen();
  });

  test("finds users by the name of their centre", async () => {
    const { user } = await renderAsAdmin({ route: ["UserList"] });

    await user.paste(await screen.findByLabelText("Name, phone or centre"), "devipur");

    expect(screen.getByText("Rekha Singh")).toBeOnTheScreen();
    expect(screen.queryByText("Sunita Devi")).toBeNull();
  });

  test("filters by status", async () => {
    const { user } = await renderAsAdmin({ route: ["UserList"] });

    await user.press(await findButton(/Any status/));
    await user.press(await screen.findByRole("radio", { name: /Invited/ }));

    expect(await screen.findByText("1 user")).toBeOnTheScreen();
  });

  test("is not shown to a supervisor", async () => {
    await renderAsAdmin({ route: ["UserList"], profile: { role: "supervisor" } });

    expect(await screen.findByText("You cannot open this")).toBeOnTheScreen();
  });
});

describe("invitation", () => {
  test("assigns a whole sector with one tap", async () => {
    const handlers = { "/users": () => buildCodeReply(invitedSupervisor) };
    const { user, adapter } = await renderAsAdmin({ route: ["UserForm"], handlers });

    await fillContact(user);
    await user.press(await findButton(/^Centres:/));
    await user.press(await screen.findByRole("checkbox", { name: /All of Dewa/ }));
    await user.press(await findButton("Done"));
    await user.press(await findButton("Create invitation"));

    await screen.findByText("0123 4567");
    expect(adapter.listRequests("/users")[0].body).toEqual({
      name: "Meena Devi",
      phone: "9876500003",
      email: null,
      role: "worker",
      regionId: district.id,
      centreIds: [centres[1].id, centres[0].id],
    });
  });

  test("shows the server's refusal of a phone number beside its field", async () => {
    const refusal = { status: 400, data: { code: "invalid", fieldErrors: { phone: ["duplicate"] } } };
    const { user } = await renderAsAdmin({ route: ["UserForm"], handlers: { "/users": () => refusal } });

    await fillContact(user);
    await user.press(await findButton("Create invitation"));

    expect(await screen.findByText("Another user already has this number")).toBeOnTheScreen();
  });

  test("keeps the typed values when the connection fails", async () => {
    const { user } = await renderAsAdmin({ route: ["UserForm"], handlers: { "/users": () => null } });

    await fillContact(user);
    await user.press(await findButton("Create invitation"));

    expect(await screen.findByText("This needs network. Connect and try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Meena Devi");
  });

  test("shares a resent code", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({});
    const { user } = await renderAsAdmin({
      route: ["UserDetail", { userId: invitedSupervisor.id }],
      handlers: { [`/users/${invitedSupervisor.id}/invitation`]: () => buildCodeReply(invitedSupervisor) },
    });

    await user.press(await findButton(/Resend invitation/));
    await user.press(await findButton("Create new code"));
    await user.press(await findButton("Share code"));

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining("0123 4567") });
  });
});

describe("user details", () => {
  test("shows a deactivation before the next pull", async () => {
    const { user } = await renderAsAdmin({
      route: ["UserDetail", { userId: worker.id }],
      handlers: { [`/users/${worker.id}/deactivation`]: () => ({ data: { ...worker, active: false } }) },
    });

    await user.press(await findButton(/Deactivate/));
    await user.press(await findButton("Deactivate"));

    expect(await findButton(/Reactivate/)).toBeOnTheScreen();
  });

  test("explains why the last administrator cannot be deactivated", async () => {
    const { user } = await renderAsAdmin({
      route: ["UserDetail", { userId: admin.id }],
      handlers: { [`/users/${admin.id}/deactivation`]: () => ({ status: 409, data: { code: "lastAdministrator" } }) },
    });

    await user.press(await findButton(/Deactivate/));
    await user.press(await findButton("Deactivate"));

    expect(await screen.findByText(/You are the only administrator/)).toBeOnTheScreen();
  });

  test("disables the actions offline", async () => {
    await renderAsAdmin({ route: ["UserDetail", { userId: worker.id }], isOnline: false });

    expect(await findButton(/Sign out a lost phone/)).toBeDisabled();
  });

  test("drops the centres of a worker who becomes an administrator", async () => {
    const path = `/users/${worker.id}`;
    const { user, adapter } = await renderAsAdmin({
      route: ["UserForm", { userId: worker.id }],
      handlers: { [path]: ({ body }) => ({ data: { ...worker, ...body } }) },
    });

    await user.press(await screen.findByRole("radio", { name: /Administrator/ }));
    await user.press(await findButton("Save"));

    await screen.findByText("Saved");
    expect(adapter.listRequests(path)[0].body).toMatchObject({ role: "admin", regionId: sector.id, centreIds: [] });
  });
});
