import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Touchable } from "@/components/Touchable";
import { RADII } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { MediaType } from "@/types/entities";

interface ShutterButtonProps {
  mode: MediaType;
  isRecording: boolean;
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({
  mode,
  isRecording,
  isBusy,
  isDisabled,
  onPress,
}: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const videoAction = isRecording ? "stopRecording" : "startRecording";
  const action = mode === "photo" ? "takePhoto" : videoAction;
  const backgroundColor = mode === "photo" ? colors.onSurface : colors.recording;
  return (
    <Touchable
      aria-label={t(`media.capture.${isBusy ? "saving" : action}`)}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.ring, { borderColor: colors.onSurface }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.onSurface} />
      ) : (
        <View style={[isRecording ? styles.square : styles.circle, { backgroundColor }]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 78,
    height: 78,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 4,
  },
  circle: { width: 62, height: 62, borderRadius: 31 },
  square: { width: 30, height: 30, borderRadius: 8 },
});
