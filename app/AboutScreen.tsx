import Constants from "expo-constants";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SettingsGroup } from "@/components/settings/SettingsGroup";
import { SettingsRow } from "@/components/settings/SettingsRow";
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
      <SettingsGroup title="Privacy">
        <Text style={tw`py-4`}>
          Your records stay on this phone and in its own system backups. Pipwell has no account, server, ads or
          tracking. It contacts only your app store, about the upgrade. A file leaves only when you share it.
        </Text>
      </SettingsGroup>
      <SettingsGroup title="The figures">
        <Text style={tw`py-4`}>
          Periods and settings come from published sources and are a starting point. Eggs, incubators and thermometers
          vary, so check against your incubator’s manual and your own results.
        </Text>
      </SettingsGroup>
      <SettingsGroup title="Credits">
        <SettingsRow
          icon="library"
          tileColor="green"
          title="Data sources"
          onPress={() => navigation.navigate("Sources", {})}
        />
        <SettingsRow
          icon="code-slash"
          tileColor="grey"
          title="Open-source licences"
          onPress={() => navigation.navigate("Licences")}
        />
      </SettingsGroup>
    </ScrollScreen>
  );
}
