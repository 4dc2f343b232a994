import type { LaunchOptions } from "@playwright/test";
import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

/** Returns `CHROMIUM_PATH`, or else the first Chromium executable on `PATH`. */
function findChromiumPath(): string {
  const directories: string[] = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.flatMap((name) =>
      directories.map((directory) => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(`CHROMIUM_PATH is unset and PATH has none of: ${EXECUTABLE_NAMES.join(", ")}`);
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  // The app uses no WebGL, and compositing without an emulated GPU takes less CPU time.
  return {
    executablePath: findChromiumPath(),
    args: ["--disable-gpu", "--disable-software-rasterizer"],
  };
}
