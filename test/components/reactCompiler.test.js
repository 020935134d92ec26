import { render, screen } from "@testing-library/react-native";
import { Button, Text } from "react-native";

// Guards the option in babel.config.js, which an upgrade of React Compiler could drop.
function CallButton({ person, onCall }) {
  const callPerson = () => onCall(person.phone);
  if (!person) {
    return <Text>Nobody to call</Text>;
  }
  return <Button title="Call" onPress={callPerson} />;
}

test("compiles components", () => {
  expect(String(CallButton)).toMatch(/\$\[0\]/);
});

test("does not read a callback's values during rendering", () => {
  render(<CallButton person={null} onCall={jest.fn()} />);

  expect(screen.getByText("Nobody to call")).toBeOnTheScreen();
});
