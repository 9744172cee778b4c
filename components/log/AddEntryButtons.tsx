import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import type { Incubation } from "@/lib/incubation/schema";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { useTheme } from "@/theme/ThemeProvider";
import { ENTRY_STYLES } from "./entryStyles";

const BUTTONS = [
  { kind: "candling", label: "Candling", screen: "CandlingForm" },
  { kind: "weighing", label: "Weight", screen: "WeighingForm" },
  { kind: "note", label: "Note", screen: "NoteForm" },
] as const;

type AddEntryButtonsProps = { incubation: Incubation };

/** Renders nothing for an archived run. */
export function AddEntryButtons({ incubation }: AddEntryButtonsProps): ReactNode {
  const { tw } = useTheme();
  const navigation = useRootNavigation();
  if (incubation.status === "archived") return null;

  return (
    <View style={tw`flex-row flex-wrap gap-1.5`}>
      {BUTTONS.map(({ kind, label, screen }) => (
        <Button
          key={kind}
          variant="subtle"
          icon={ENTRY_STYLES[kind].icon}
          label={label}
          accessibilityLabel={`Add ${label.toLowerCase()}`}
          onPress={() => navigation.navigate(screen, { incubationId: incubation.id })}
          style={tw`grow px-2`}
        />
      ))}
    </View>
  );
}
