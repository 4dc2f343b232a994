import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { fireEvent, screen } from "@testing-library/react-native";
import { configureReanimatedLogger, ReanimatedLogLevel } from "react-native-reanimated";

import { SUGGESTED_ICONS } from "@/constants/suggestedIcons";

import { findCategory, insertIncident } from "../../fixtures";
import { flushUpdates, launchApp, restartApp } from "../../support/app";
import { enterText, openIndividual, pressButton, pressByRole } from "../../support/interactions";
import { createDeviceWithIndividual } from "../../support/records";

// Reanimated warns that the scroll view has no native tag, which the test renderer never assigns.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

let device;

beforeEach(async () => {
  device = await createDeviceWithIndividual();
});

async function openLocations() {
  await launchApp(device);
  await pressButton("Settings");
  await pressButton("Categories");
  await pressButton(/^Locations/);
}

async function insertIncidentAt(label: string) {
  const { id: locationId } = await findCategory(device.repositories, label);
  await insertIncident(device.repositories, { individualId: device.individualId, locationId });
}

async function addLocation(label: string) {
  await pressButton("Add a location");
  await enterText("Name", label);
  await pressButton("Add");
}

it("acceptance check 5: a removed location leaves the picker and stays on its incident", async () => {
  await insertIncidentAt("Supermarket");
  await openLocations();

  await pressButton("Supermarket");
  await pressButton("Remove");
  expect(screen.getByText(/^1 incident uses it, so it will be hidden/)).toBeOnTheScreen();
  await pressButton("Remove");

  await restartApp(device);
  await openIndividual("Maya");
  await pressButton("Add incident");
  expect(screen.getByRole("radio", { name: "Home" })).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: "Supermarket" })).toBeNull();

  await pressButton("Close");
  await pressButton(/^Severity 3.*Supermarket/);
  expect(screen.getByRole("radio", { name: "Supermarket" })).toBeChecked();
});

it("deletes a category that no incident uses", async () => {
  const { id } = await findCategory(device.repositories, "Supermarket");
  await openLocations();

  await pressButton("Supermarket");
  await pressButton("Remove");
  await pressButton("Remove");

  expect(screen.queryByText("Supermarket")).toBeNull();
  expect(await device.repositories.categories.getCategory(id)).toBeNull();
});

it("hides a category and restores it", async () => {
  await openLocations();

  await pressButton("Home");
  await pressButton(/^Hide/);
  expect(screen.queryByRole("button", { name: "Home" })).toBeNull();

  await pressButton("Restore Home");
  expect(screen.getByRole("button", { name: "Home" })).toBeOnTheScreen();
});

it("renames a category after saying how many incidents use it", async () => {
  await insertIncidentAt("Classroom");
  await insertIncidentAt("Classroom");
  await openLocations();

  await pressButton("Classroom");
  await pressButton("Rename or change icon");
  expect(screen.getByText(/the 2 incidents that use it/)).toBeOnTheScreen();
  await enterText("Name", "Nursery");
  await pressButton("Save");

  expect(screen.getByRole("button", { name: "Nursery" })).toBeOnTheScreen();
});

it("reorders through accessibility actions", async () => {
  await openLocations();

  fireEvent(screen.getByRole("button", { name: "Home" }), "accessibilityAction", {
    nativeEvent: { actionName: "moveDown" },
  });
  await flushUpdates();

  expect(await findCategory(device.repositories, "Home")).toMatchObject({ order: 1 });
  expect(screen.getByRole("button", { name: "Classroom" })).toHaveProp("accessibilityActions", [
    { name: "moveDown", label: "Move down" },
  ]);
});

describe("adding", () => {
  it("saves the label and an icon found by search", async () => {
    await openLocations();

    await pressButton("Add a location");
    await enterText("Name", " Pool ");
    await enterText("Search icons", "swimming");
    await pressByRole("radio", "swim");
    await pressButton("Add");

    expect(await findCategory(device.repositories, "Pool")).toMatchObject({
      kind: "location",
      icon: "swim",
    });
  });

  it.each([
    [" home ", /already in this list/],
    ["Pool; gym", /include a semicolon/],
  ])("refuses the label %j beside its field", async (label, expectedMessage) => {
    await openLocations();

    await addLocation(label);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("restores a hidden category that has the same label", async () => {
    const { id } = await findCategory(device.repositories, "Home");
    await device.repositories.categories.setArchived(id, true);
    await openLocations();

    await addLocation("home");

    expect(screen.getByRole("button", { name: "Home" })).toBeOnTheScreen();
  });

  it("asks before discarding a typed label", async () => {
    await openLocations();
    await pressButton("Add a location");
    await enterText("Name", "Pool");

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Pool");
  });

  it("suggests only icons that the font contains", () => {
    expect(SUGGESTED_ICONS.filter((name) => !(name in MaterialCommunityIcons.glyphMap))).toEqual(
      [],
    );
  });
});
