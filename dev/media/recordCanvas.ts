export interface CanvasRecording {
  /** Resolves after `stopRecording` or the maximum duration. */
  video: Promise<Blob>;
  stopRecording(): void;
}

export function recordCanvas(canvas: HTMLCanvasElement, maxDurationSec: number): CanvasRecording {
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: "video/mp4" });
  const timeoutId = setTimeout(stopRecording, maxDurationSec * 1000);

  function stopRecording(): void {
    clearTimeout(timeoutId);
    recorder.stop();
    recorder.stream.getTracks().forEach((track) => track.stop());
  }

  // Without a time slice, the recorder emits the whole file in one event.
  const video = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = (event) => resolve(event.data);
  });
  recorder.start();
  return { video, stopRecording };
}
