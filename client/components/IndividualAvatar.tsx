import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AVATAR_COLORS, RADII } from "@/constants/theme";
import { useAdapters } from "@/contexts/ServicesContext";
import type { Individual } from "@/types/entities";

import { CharacterBadge } from "./CharacterBadge";

interface IndividualAvatarProps {
  individual: Pick<Individual, "id" | "name" | "photoUri">;
  size: number;
}

/** The photo, over an initial that remains visible when there is no photo or its file is missing. */
export function IndividualAvatar({ individual, size }: IndividualAvatarProps): ReactElement {
  const { fileSystem } = useAdapters();
  const [initial = ""] = individual.name.toUpperCase();
  const colorIndex = parseInt(individual.id.slice(-2), 16) % AVATAR_COLORS.length;
  return (
    <View aria-hidden>
      <CharacterBadge
        character={initial}
        size={size}
        colors={AVATAR_COLORS[colorIndex] ?? AVATAR_COLORS[0]}
      />
      {individual.photoUri !== null && (
        <Image
          source={fileSystem.resolveDocumentUri(individual.photoUri)}
          accessibilityLabel=""
          // A disk cache would keep a copy of the photo after the individual is deleted.
          cachePolicy="memory"
          style={[StyleSheet.absoluteFill, styles.photo]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: RADII.pill },
});
