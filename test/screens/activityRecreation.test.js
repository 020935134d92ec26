import { screen } from "@testing-library/react-native";

import { renderApp, remountApp } from "../support/renderApp";

test("opens no second database connection when Android mounts the root component again", async () => {
  const { services } = await renderApp();
  const openDatabase = jest.spyOn(services.sqlite, "openDatabase");

  await remountApp();

  expect(await screen.findByRole("heading", { name: "Meena" })).toBeOnTheScreen();
  expect(openDatabase).not.toHaveBeenCalled();
});
