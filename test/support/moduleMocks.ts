jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// FlashList 2.0.2's own jestSetup replaces FlashList with an export that does not exist.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 130, height: 60 }),
}));

jest.mock("zustand", () => {
  const zustand = jest.requireActual("zustand");
  const { registerStore } = jest.requireActual("./storeRegistry");
  return { ...zustand, create: (initializer) => registerStore(zustand.create(initializer)) };
});

// React Native's Jest preset omits this global.
globalThis.requestIdleCallback = () => 0;
