import Constants from "expo-constants";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { TileRow } from "@/components/settings/TileRow";
import { TitledGroup } from "@/components/settings/TitledGroup";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { Text } from "@/components/ui/Text";
import type { ScreenProps } from "@/navigation/routes";
import { useTheme } from "@/theme/ThemeProvider";

export function AboutScreen({ navigation }: ScreenProps<"About">): ReactNode {
  const { tw } = useTheme();

  return (
    <ScrollScreen>
      <View style={tw`items-center py-3`}>
        <Image source={require("@/assets/icons/icon.png")} alt="" style={tw`mb-3 h-22 w-22 rounded-card`} />
        <Text variant="heading" role="heading">
          Pipwell
        </Text>
        <Text color="textSecondary">Version {Constants.expoConfig?.version}</Text>
      </View>
      <TitledGroup title="Privacy">
        <Text style={tw`py-4`}>
          Your records stay on this phone and in its own system backups. Pipwell has no account, server, ads or
          tracking. It contacts only your app store, about the upgrade. A file leaves only when you share it.
        </Text>
      </TitledGroup>
      <TitledGroup title="The figures">
        <Text style={tw`py-4`}>
          Periods and settings come from published sources and are a starting point. Eggs, incubators and thermometers
          vary, so check against your incubator’s manual and your own results.
        </Text>
      </TitledGroup>
      <TitledGroup title="Credits">
        <TileRow
          icon="library"
          tileColor="green"
          title="Data sources"
          onPress={() => navigation.navigate("Sources", {})}
        />
        <TileRow
          icon="code-slash"
          tileColor="grey"
          title="Open-source licences"
          onPress={() => navigation.navigate("Licences")}
        />
      </TitledGroup>
    </ScrollScreen>
  );
}
