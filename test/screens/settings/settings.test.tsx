import { screen } from "@testing-library/react-native";

import { DARK_THEME } from "@/constants/theme";
import { toDeviceDate } from "@/lib/dates/localDate";

import { insertIncident, insertMedia } from "../../fixtures";
import { launchApp, restartApp } from "../../support/app";
import {
  enterText,
  openIndividual,
  pressButton,
  pressByRole,
  pressElement,
} from "../../support/interactions";
import { createDeviceWithIndividual } from "../../support/records";

let device;
let individualId;

beforeEach(async () => {
  device = await createDeviceWithIndividual();
  individualId = device.individualId;
});

async function openSettings(settings?) {
  await launchApp(device, settings);
  await pressButton("Settings");
}

describe("settings", () => {
  it("keeps the chosen theme after a restart", async () => {
    await openSettings();
    await pressByRole("radio", "Dark");

    await restartApp(device);

    expect(screen.getByText("Maya")).toHaveStyle({ color: DARK_THEME.colors.onSurface });
  });

  it.each([
    [null, "Not yet"],
    ["2026-06-09", "Yesterday"],
    ["2026-06-07", "3 days ago"],
    ["2025-11-02", "2 Nov 2025"],
  ])("shows a last backup on %s as %p", async (date, expectedLabel) => {
    await openSettings({ lastBackupAt: date && toDeviceDate(date).getTime() });

    expect(screen.getByLabelText(`Back up, ${expectedLabel}`)).toBeOnTheScreen();
  });

  it("shows the space that media uses", async () => {
    await insertMedia(device.repositories, { individualId, sizeBytes: 12_000_000 });
    await insertMedia(device.repositories, { individualId, sizeBytes: 400_000 });

    await openSettings();

    expect(screen.getByText("2 photos and videos use 12.4 MB")).toBeOnTheScreen();
  });
});

describe("region", () => {
  it.each([
    ["United Kingdom", "10/06/2026 · 10 Jun · 15:20"],
    ["United States", "06/10/2026 · Jun 10 · 3:20 pm"],
  ])("shows the current date and time as %s writes them", async (name, expectedExample) => {
    await openSettings();

    await pressButton(/^Region/);

    expect(screen.getByLabelText(new RegExp(`^${name}, ${expectedExample}`))).toBeOnTheScreen();
  });

  describe("after a change to the United States, without a restart", () => {
    beforeEach(async () => {
      await insertIncident(device.repositories, { individualId, time: "14:05" });
      await openSettings();
      await pressButton(/^Region/);
      await pressByRole("radio", /^United States/);
      await pressButton("Back");
      await pressButton("Back");
    });

    it("reformats the date and time on a screen that was already open", () => {
      expect(screen.getByText("Wednesday, June 10")).toBeOnTheScreen();
      expect(screen.getByText("Last incident today, 2:05 pm")).toBeOnTheScreen();
    });

    it("starts the calendar's week on Sunday", async () => {
      await openIndividual("Maya");

      const weekdays = screen.getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true });
      expect(weekdays[0]).toHaveTextContent("Sun");
    });

    it("respells Help", async () => {
      await pressButton("Help");
      await pressButton(/^The six kinds of category/);

      expect(screen.getByText(/A behavior is what you saw/)).toBeOnTheScreen();
      expect(screen.queryByText(/behaviour/i)).toBeNull();
    });
  });
});

describe("Help", () => {
  beforeEach(async () => {
    await launchApp(device);
    await pressButton("Help");
  });

  it("says that the app gives no medical advice", () => {
    expect(screen.getByText(/gives no medical advice/)).toBeOnTheScreen();
  });

  it("opens the page of a search result", async () => {
    await enterText("Search help", "timer");

    await pressButton(/^Use the timer/);

    expect(screen.getByRole("heading", { name: "Logging an incident" })).toBeOnTheScreen();
  });

  it("returns to the index from a search without results", async () => {
    await enterText("Search help", "xylophone");

    await pressButton("Show all topics");

    expect(screen.getByRole("button", { name: /^The severity scale/ })).toBeOnTheScreen();
  });
});

describe("without a network", () => {
  const { fetch, XMLHttpRequest, WebSocket } = globalThis;
  const failRequest = jest.fn(() => {
    throw new TypeError("Network request failed");
  });

  beforeEach(() => {
    Object.assign(globalThis, {
      fetch: failRequest,
      XMLHttpRequest: failRequest,
      WebSocket: failRequest,
    });
  });
  afterEach(() => {
    Object.assign(globalThis, { fetch, XMLHttpRequest, WebSocket });
  });

  it("acceptance check 10: adds an incident, shows its charts and opens Help", async () => {
    await launchApp(device);

    await openIndividual("Maya");
    await pressButton("Add incident");
    await pressElement(screen.getByLabelText(/^Severity 3/));
    await pressElement(screen.getByLabelText("Save"));
    await pressByRole("tab", "Stats");
    expect(screen.getByLabelText(/^8 Jun – 10 Jun 2026.*1 incident/)).toBeOnTheScreen();

    await pressButton("Back");
    await pressButton("Help");
    await pressButton(/^The severity scale/);
    expect(screen.getByText("Rate the hardest moment")).toBeOnTheScreen();
    expect(failRequest).not.toHaveBeenCalled();
  });
});
