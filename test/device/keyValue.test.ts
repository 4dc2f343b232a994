import { keyValueAdapter } from "@/device/keyValue";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

it("returns a stored value", async () => {
  await keyValueAdapter.setItem("theme", "dark");

  expect(await keyValueAdapter.getItem("theme")).toBe("dark");
});

it("returns null for an unknown key", async () => {
  expect(await keyValueAdapter.getItem("unknown")).toBeNull();
});
