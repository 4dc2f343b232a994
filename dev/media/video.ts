import { renderJpeg } from "./renderJpeg";

function waitForEvent(video: HTMLVideoElement, eventName: "loadeddata" | "seeked"): Promise<Event> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, { once: true });
    video.onerror = () => reject(new Error(`Cannot decode ${video.src}: ${video.error?.message}`));
  });
}

async function loadVideoAt(uri: string, positionSec: number): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement("video"), { preload: "auto", src: uri });
  await waitForEvent(video, "loadeddata");
  video.currentTime = positionSec;
  await waitForEvent(video, "seeked");
  return video;
}

export async function readVideoDurationMs(uri: string): Promise<number> {
  // A streamed recording has no duration in its header; seeking to the end determines it.
  const video = await loadVideoAt(uri, Number.MAX_SAFE_INTEGER);
  return Math.round(video.duration * 1000);
}

export async function captureFirstFrame(uri: string): Promise<Blob> {
  const video = await loadVideoAt(uri, 0);
  return renderJpeg(video.videoWidth, video.videoHeight, (context) =>
    context.drawImage(video, 0, 0),
  );
}
