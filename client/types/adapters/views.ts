import type { ComponentType, Ref } from "react";

import type { MediaType } from "../entities";

export interface CameraHandle {
  /** Returns a cache URI. */
  takePhoto(): Promise<string>;
  /** Resolves with a cache URI after `stopRecording`, `maxDurationSec` or an interruption. */
  recordVideo(maxDurationSec: number): Promise<string>;
  stopRecording(): void;
}

/** Fills its parent. Props must not change during a recording. */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  mode: MediaType;
  facing: "back" | "front";
  isMuted: boolean;
  /** Called after mounting and after each change of `mode` or `facing`. */
  onReady: () => void;
  onError: (error: Error) => void;
}

/** Fills its parent, starts playing when mounted and shows playback controls. */
export interface VideoPlayerProps {
  uri: string;
  /** Playback pauses when false. */
  isActive: boolean;
  accessibilityLabel: string;
}

/** A dialog that is visible while mounted. Dates carry wall-clock fields in the device zone. */
export interface DateTimePickerProps {
  mode: "date" | "time";
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  is24Hour: boolean;
  /** 0 is Sunday. */
  firstWeekday: 0 | 1;
  isDark: boolean;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface NativeViews {
  Camera: ComponentType<CameraProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
