import { test as baseTest, expect } from "@playwright/test";

import { type PreviewServer, startPreviewServer } from "../../../dev/tooling/previewServer";

interface TestFixtures {
  /** A page error or console error fails the test unless the test adds a pattern that matches it. */
  expectedErrors: RegExp[];
}

export const test = baseTest.extend<TestFixtures, { previewServer: PreviewServer }>({
  previewServer: [
    // Playwright reads a fixture's dependencies from this destructuring pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provideFixture) => {
      const server = await startPreviewServer();
      await provideFixture(server);
      await server.stopServer();
    },
    { scope: "worker" },
  ],
  baseURL: ({ previewServer }, provideFixture) => provideFixture(previewServer.url),
  expectedErrors: [
    async ({ context }, provideFixture) => {
      const patterns: RegExp[] = [];
      const messages: string[] = [];
      context.on("weberror", (webError) =>
        messages.push(webError.error().stack || String(webError.error())),
      );
      context.on("console", (message) => {
        if (message.type() === "error") {
          messages.push(message.text());
        }
      });

      await provideFixture(patterns);

      const unexpectedMessages = messages.filter(
        (message) => !patterns.some((pattern) => pattern.test(message)),
      );
      expect(unexpectedMessages, "page errors and console errors").toEqual([]);
    },
    { auto: true },
  ],
});
