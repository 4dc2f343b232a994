import { App } from "@/App";
import { registerRootComponent } from "expo";
import type { ComponentType, ReactElement } from "react";

import { previewServices } from "./previewServices";
import { applyFontScale } from "./simulator/applyFontScale";
import { getDeviceState } from "./simulator/deviceState";
import { previewControls } from "./simulator/previewControls";
import { acquireTabLock } from "./startup/acquireTabLock";
import { registerServiceWorker } from "./startup/registerServiceWorker";
import { removeStartupStatus, showStartupStatus } from "./startup/startupStatus";

// Equal to the breakpoint in frame/frame.css.
const MIN_FRAMED_WIDTH_PX = 800;

function PreviewApp(): ReactElement {
  return <App services={previewServices} />;
}

async function loadRootComponent(): Promise<ComponentType> {
  if (window === window.top && window.innerWidth >= MIN_FRAMED_WIDTH_PX) {
    const { PhoneFrame } = await import("./frame/PhoneFrame");
    return PhoneFrame;
  }
  window.previewControls = previewControls;
  await Promise.all([acquireTabLock(), registerServiceWorker()]);
  if (location.search) {
    const { applyUrlParameters } = await import("./scenarios/applyUrlParameters");
    await applyUrlParameters();
  }
  const { fontScale } = getDeviceState();
  if (fontScale !== 1) {
    applyFontScale(fontScale);
  }
  return PreviewApp;
}

loadRootComponent().then(
  (rootComponent) => {
    removeStartupStatus();
    registerRootComponent(rootComponent);
  },
  (error: Error) => {
    showStartupStatus(`The preview could not start. ${error.message}`);
    document.body.dataset.startup = "failed";
    console.error(error);
  },
);
