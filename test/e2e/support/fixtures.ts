import { test as baseTest, type BrowserContext, expect } from "@playwright/test";

import { type PreviewServer, startPreviewServer } from "../../../dev/tooling/previewServer";

interface TestFixtures {
  /** A page error or console error fails the test unless the test adds a pattern that matches it. */
  expectedErrors: RegExp[];
  /** Launches a browser profile with its own storage, which acts as another phone. */
  launchProfile: () => Promise<BrowserContext>;
}

function subscribeToErrors(context: BrowserContext, listener: (message: string) => void) {
  context.on("weberror", (webError) =>
    listener(webError.error().stack || String(webError.error())),
  );
  context.on("console", (message) => {
    if (message.type() === "error") {
      listener(message.text());
    }
  });
}

// Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
/* eslint-disable no-empty-pattern */
export const test = baseTest.extend<TestFixtures, { previewServer: PreviewServer }>({
  previewServer: [
    async ({}, provideFixture) => {
      const server = await startPreviewServer();
      await provideFixture(server);
      await server.stopServer();
    },
    { scope: "worker" },
  ],
  baseURL: ({ previewServer }, provideFixture) => provideFixture(previewServer.url),
  expectedErrors: ({}, provideFixture) => provideFixture([]),
  launchProfile: async ({ playwright, expectedErrors }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const messages: string[] = [];

    await provideFixture(async () => {
      // Playwright's default context is incognito, where SQLite's file access is many times slower.
      const context = await playwright.chromium.launchPersistentContext("");
      contexts.push(context);
      subscribeToErrors(context, (message) => messages.push(message));
      return context;
    });

    await Promise.all(contexts.map((context) => context.close()));
    const unexpectedMessages = messages.filter(
      (message) => !expectedErrors.some((pattern) => pattern.test(message)),
    );
    expect(unexpectedMessages, "page errors and console errors").toEqual([]);
  },
  context: async ({ launchProfile }, provideFixture) => provideFixture(await launchProfile()),
  // A persistent context starts with one blank page.
  page: ({ context }, provideFixture) => provideFixture(context.pages()[0]),
});
