import type { Page } from "@playwright/test";

const IDLE_DURATION_MS = 150;
const IDLE_TIMEOUT_MS = 2000;

/** Waits for the DOM to stop changing. A screen with a continuous animation reaches the timeout. */
function waitForIdleLayout(page: Page) {
  return page.evaluate(
    async ({ durationMs, timeoutMs }) => {
      await new Promise(requestAnimationFrame);
      const startedAt = performance.now();
      let changedAt = startedAt;
      const observer = new MutationObserver(() => (changedAt = performance.now()));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      while (performance.now() < Math.min(changedAt + durationMs, startedAt + timeoutMs)) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
      await document.fonts.ready;
    },
    { durationMs: IDLE_DURATION_MS, timeoutMs: IDLE_TIMEOUT_MS },
  );
}

export async function setTheme(page: Page, colorScheme: "light" | "dark") {
  await page.emulateMedia({ colorScheme });
  await waitForIdleLayout(page);
}

export async function setViewportWidth(page: Page, width: number) {
  await page.setViewportSize({ width, height: page.viewportSize().height });
  await waitForIdleLayout(page);
}
