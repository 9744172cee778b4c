import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { LoadingState } from "@/components/ui/LoadingState";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useSpeciesExtra } from "@/hooks/useSpeciesExtra";
import { useTheme } from "@/theme/ThemeProvider";

type SpeciesExtraPanelProps = { externalTaxonId: number | null };

export function SpeciesExtraPanel({ externalTaxonId }: SpeciesExtraPanelProps): ReactNode {
  const { tw } = useTheme();
  const { data: extra, isPending } = useSpeciesExtra(externalTaxonId);

  if (isPending) return <LoadingState />;
  if (!extra) {
    return (
      <Row
        title="Extra info unavailable offline"
        emphasis="muted"
        leading={<Icon name="cloud-offline-outline" color="textSecondary" />}
      />
    );
  }
  return (
    <View style={tw`gap-2 py-4`}>
      <Image
        source={extra.photoUrl}
        alt={`Photo of ${extra.commonName}`}
        style={tw`aspect-video w-full rounded-input bg-input`}
      />
      <Text font="semibold">{extra.commonName}</Text>
    </View>
  );
}
