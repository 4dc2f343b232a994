/** Resolves once the service worker that serves stored files controls this page. */
export async function registerServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) {
    return;
  }
  await serviceWorker.register("/serviceWorker.js");
  const registration = await serviceWorker.ready;
  await new Promise((resolve) => {
    serviceWorker.addEventListener("controllerchange", resolve, { once: true });
    registration.active?.postMessage("claimClients");
  });
}
