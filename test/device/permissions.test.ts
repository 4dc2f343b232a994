import { PermissionStatus, type PermissionResponse } from "expo";
import { Camera } from "expo-camera";
import * as Contacts from "expo-contacts";
import * as ImagePicker from "expo-image-picker";
import { openSettings } from "expo-linking";
import * as MediaLibrary from "expo-media-library";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { permissionsAdapter } from "@/device/permissions";

function mockPermissionModule() {
  return { getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() };
}

jest.mock("expo-camera");
jest.mock("expo-image-picker");
jest.mock("expo-linking");
jest.mock("expo-contacts", () => mockPermissionModule());
jest.mock("expo-media-library", () => mockPermissionModule());
jest.mock("expo-notifications", () => mockPermissionModule());

function createResponse(status: PermissionStatus, canAskAgain = true): PermissionResponse {
  return { status, granted: status === PermissionStatus.GRANTED, canAskAgain, expires: "never" };
}

function mockResponse(
  nativeFunction: () => Promise<PermissionResponse>,
  response: PermissionResponse,
) {
  jest.mocked(nativeFunction).mockResolvedValue(response);
}

const GRANTED = createResponse(PermissionStatus.GRANTED);
const UNDETERMINED = createResponse(PermissionStatus.UNDETERMINED);
const BLOCKED = createResponse(PermissionStatus.DENIED, false);

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Platform, "Version", "get").mockReturnValue(29);
});

describe.each([
  ["camera", Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync],
  ["microphone", Camera.getMicrophonePermissionsAsync, Camera.requestMicrophonePermissionsAsync],
  [
    "photos",
    ImagePicker.getMediaLibraryPermissionsAsync,
    ImagePicker.requestMediaLibraryPermissionsAsync,
  ],
  ["photoSaving", MediaLibrary.getPermissionsAsync, MediaLibrary.requestPermissionsAsync],
  ["contacts", Contacts.getPermissionsAsync, Contacts.requestPermissionsAsync],
  ["notifications", Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync],
] as const)("%s", (kind, getPermission, requestPermission) => {
  it.each([
    ["granted", GRANTED],
    ["undetermined", UNDETERMINED],
    ["denied", BLOCKED],
  ])("reports the %s status", async (expected, response) => {
    mockResponse(getPermission, response);

    expect(await permissionsAdapter.getStatus(kind)).toBe(expected);
  });

  it("reports a granted request", async () => {
    mockResponse(getPermission, UNDETERMINED);
    mockResponse(requestPermission, GRANTED);

    expect(await permissionsAdapter.requestPermission(kind)).toBe("granted");
  });

  it("does not request a permission that is already granted", async () => {
    mockResponse(getPermission, GRANTED);

    await permissionsAdapter.requestPermission(kind);

    expect(requestPermission).not.toHaveBeenCalled();
  });
});

it("reports limited access", async () => {
  jest
    .mocked(Contacts.getPermissionsAsync)
    .mockResolvedValue({ ...GRANTED, accessPrivileges: "limited" });

  expect(await permissionsAdapter.getStatus("contacts")).toBe("limited");
});

it("reports undetermined for a denial that can still show the prompt", async () => {
  mockResponse(Notifications.getPermissionsAsync, createResponse(PermissionStatus.DENIED));

  expect(await permissionsAdapter.getStatus("notifications")).toBe("undetermined");
});

it("keeps reporting denied after the user declines the prompt", async () => {
  mockResponse(Camera.requestCameraPermissionsAsync, createResponse(PermissionStatus.DENIED));
  mockResponse(Camera.getCameraPermissionsAsync, createResponse(PermissionStatus.DENIED));

  expect(await permissionsAdapter.requestPermission("camera")).toBe("denied");
  expect(await permissionsAdapter.getStatus("camera")).toBe("denied");
});

it("requests write-only access for saving photos", async () => {
  mockResponse(MediaLibrary.getPermissionsAsync, UNDETERMINED);
  mockResponse(MediaLibrary.requestPermissionsAsync, GRANTED);

  await permissionsAdapter.requestPermission("photoSaving");

  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenLastCalledWith(true);
});

it("needs no permission for saving photos from Android 11", async () => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(30);
  mockResponse(MediaLibrary.getPermissionsAsync, BLOCKED);

  expect(await permissionsAdapter.getStatus("photoSaving")).toBe(
    Platform.OS === "android" ? "granted" : "denied",
  );
});

it("opens the system settings", async () => {
  await permissionsAdapter.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
