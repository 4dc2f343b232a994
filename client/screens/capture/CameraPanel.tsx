import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { MessageView } from "@/components/MessageView";
import { PermissionNotice } from "@/components/PermissionNotice";
import { SegmentedPicker } from "@/components/SegmentedPicker";
import { RADII, SPACING } from "@/constants/theme";
import { useAdapters } from "@/contexts/ServicesContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useToastOffset } from "@/hooks/useToastOffset";
import type { CameraHandle } from "@/types/adapters/views";

import { RecordingTimer } from "./RecordingTimer";
import { ShutterButton } from "./ShutterButton";
import { useCameraSettings } from "./useCameraSettings";
import type { Shutter } from "./useShutter";

const MODES = ["photo", "video"] as const;
const CONTROLS_HEIGHT = 172;

interface CameraPanelProps {
  cameraRef: Ref<CameraHandle>;
  shutter: Shutter;
  hasVideoMode: boolean;
  isSaving: boolean;
}

/** The viewfinder and its controls. */
export function CameraPanel({
  cameraRef,
  shutter: { activeCapture, pressShutter },
  hasVideoMode,
  isSaving,
}: CameraPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Camera } = useAdapters().views;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const settings = useCameraSettings();
  const { mode, isMuted } = settings.cameraProps;
  const isIdle = activeCapture === null && !isSaving;
  useToastOffset(CONTROLS_HEIGHT);

  if (settings.status === "failed" && isIdle) {
    return (
      <MessageView
        icon="camera-off"
        title={t("media.capture.unavailableTitle")}
        message={t("media.capture.unavailableMessage")}
      >
        <Button icon="refresh-cw" label={t("common.retry")} onPress={settings.restartCamera} />
      </MessageView>
    );
  }
  return (
    <>
      <View style={[styles.viewfinder, { backgroundColor: colors.surface }]}>
        {(isFocused || !isIdle) && <Camera ref={cameraRef} {...settings.cameraProps} />}
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.overlay}>
          {mode === "video" && !isSaving && (
            <RecordingTimer startedAt={activeCapture?.startedAt ?? null} isMuted={isMuted} />
          )}
          {settings.isMicrophoneBlocking && (
            <PermissionNotice kind="microphone">
              <Button
                isCompact
                icon="mic-off"
                label={t("media.capture.recordMuted")}
                onPress={settings.acceptMutedRecording}
              />
            </PermissionNotice>
          )}
        </ScrollView>
      </View>
      <View style={[styles.controls, { marginBottom: insets.bottom }]}>
        {hasVideoMode && (
          <View style={styles.modePicker}>
            {isIdle && (
              <SegmentedPicker
                label={t("media.capture.mode")}
                segments={MODES.map((value) => ({ value, label: t(`media.types.${value}`) }))}
                value={mode}
                onSelect={settings.selectMode}
              />
            )}
          </View>
        )}
        <View style={styles.shutterRow}>
          <ShutterButton
            mode={mode}
            isRecording={activeCapture?.type === "video"}
            isBusy={isSaving || activeCapture?.type === "photo"}
            isDisabled={isIdle && (settings.status !== "ready" || settings.isMicrophoneBlocking)}
            onPress={() => pressShutter(mode)}
          />
          {isIdle && (
            <IconButton
              variant="tonal"
              icon="refresh-cw"
              label={t("media.capture.flip")}
              onPress={settings.flipCamera}
              style={styles.flipButton}
            />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, borderRadius: RADII.card, overflow: "hidden" },
  overlay: { flexGrow: 1, justifyContent: "space-between", gap: SPACING.md, padding: SPACING.md },
  controls: { height: CONTROLS_HEIGHT, justifyContent: "center", gap: SPACING.lg },
  modePicker: { alignSelf: "center", width: 200, minHeight: 46 },
  shutterRow: { alignItems: "center", justifyContent: "center" },
  flipButton: { position: "absolute", right: SPACING.xxxl },
});
