import "react-native-gesture-handler/jestSetup";

// Native modules that the UI uses directly. Everything with behaviour worth faking comes in through `services`.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-glass-effect", () => ({
  GlassView: "GlassView",
  isLiquidGlassAvailable: () => jest.requireActual("react-native").Platform.OS === "ios",
}));
jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{}]), useCalendars: jest.fn() }));

// FlashList's own Jest setup replaces the component with undefined in 2.0.2, so only its measurements are mocked.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: jest.fn(() => ({ x: 0, y: 0, width: 390, height: 80 })),
}));
