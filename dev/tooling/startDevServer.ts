import { fork } from "node:child_process";
import path from "node:path";

const port = process.env.PORT || "8081";

// The --offline flag would bind the server to the LAN; EXPO_OFFLINE keeps --localhost in effect.
const server = fork(
  require.resolve("expo/bin/cli"),
  ["start", "--web", "--localhost", "--port", port],
  {
    cwd: path.resolve(__dirname, ".."),
    execArgv: [],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  },
);
process.on("SIGTERM", () => server.kill());
server.on("exit", (exitCode) => process.exit(exitCode ?? 1));
