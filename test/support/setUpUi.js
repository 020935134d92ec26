import { configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";

jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), useFonts: () => [true], isLoaded: () => true }));
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
// FlashList draws only the rows that fit its measured size, and Jest has no layout.
jest.mock("@shopify/flash-list", () => {
  const { FlatList } = require("react-native");
  return {
    FlashList: (props) => <FlatList {...props} maintainVisibleContentPosition={null} initialNumToRender={100} />,
  };
});

configure({ asyncUtilTimeout: 15_000 });
