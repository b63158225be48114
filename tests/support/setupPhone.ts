import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";

Object.assign(globalThis, globalThis.nodeGlobals);

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
// FlashList renders no row until it has measured a native layout.
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));

configure({ asyncUtilTimeout: 20_000 });

// Replies from the real server arrive between a test's steps, where no act() scope can cover them.
const logError = console.error;
console.error = (...args) => String(args[0]).includes("act(") || logError(...args);
