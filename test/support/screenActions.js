import { screen } from "@testing-library/react-native";

export function findButton(name) {
  return screen.findByRole("button", { name });
}

export async function pressButton(user, name) {
  await user.press(await findButton(name));
}

export async function pressRadio(user, name) {
  await user.press(await screen.findByRole("radio", { name }));
}

export async function fillField(user, label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function fillDate(user, label, date) {
  const [year, month, day] = date ? date.split("-") : ["", "", ""];
  await fillField(user, `${label}: Day`, day);
  await fillField(user, `${label}: Month`, month);
  await fillField(user, `${label}: Year`, year);
}
