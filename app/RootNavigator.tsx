import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator, type NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { useState, type ReactNode } from "react";
import { Platform } from "react-native";
import { HeaderButton } from "@/components/ui/HeaderButton";
import { HeaderTitle } from "@/components/ui/HeaderTitle";
import { ReminderContext } from "@/contexts/ReminderContext";
import { useEntitlementSync } from "@/hooks/useEntitlement";
import { useReminderPresses } from "@/hooks/useReminderPresses";
import { useReminderSync } from "@/hooks/useReminderSync";
import type { RootStackParamList } from "@/navigation/routes";
import { createNavigationTheme, createStackOptions } from "@/theme/navigationTheme";
import { THEMES, useTheme } from "@/theme/ThemeProvider";
import { AboutScreen } from "./AboutScreen";
import { CalendarScreen } from "./CalendarScreen";
import { CandlingFormScreen } from "./CandlingFormScreen";
import { ClonePickerScreen } from "./ClonePickerScreen";
import { FinishFormScreen } from "./FinishFormScreen";
import { IncubationDetailScreen } from "./IncubationDetailScreen";
import { IncubationFormScreen } from "./IncubationFormScreen";
import { LicencesScreen } from "./LicencesScreen";
import { LogScreen } from "./LogScreen";
import { NoteFormScreen } from "./NoteFormScreen";
import { SourcesScreen } from "./SourcesScreen";
import { TabNavigator } from "./TabNavigator";
import { UpgradeScreen } from "./UpgradeScreen";
import { VarietyDetailScreen } from "./VarietyDetailScreen";
import { VarietyPickerScreen } from "./VarietyPickerScreen";
import { WeighingFormScreen } from "./WeighingFormScreen";
import { WeightLossScreen } from "./WeightLossScreen";

const Stack = createNativeStackNavigator<RootStackParamList>();

// iOS fits its native title between the header's buttons. Android's centred title is an unconstrained text.
const headerTitle: NativeStackNavigationOptions["headerTitle"] =
  Platform.OS === "android" ? (props) => <HeaderTitle {...props} /> : undefined;

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const reminderState = useReminderSync();
  useReminderPresses(isReady ? navigationRef : null);
  useEntitlementSync();

  return (
    <ReminderContext value={reminderState}>
      <NavigationContainer ref={navigationRef} theme={createNavigationTheme(theme)} onReady={() => setIsReady(true)}>
        <Stack.Navigator screenOptions={{ ...createStackOptions(theme), title: "", headerTitle }}>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false, title: "Pipwell" }} />
          <Stack.Screen name="IncubationDetail" component={IncubationDetailScreen} />
          <Stack.Screen name="VarietyDetail" component={VarietyDetailScreen} />
          <Stack.Screen name="Calendar" component={CalendarScreen} />
          <Stack.Screen name="WeightLoss" component={WeightLossScreen} />
          <Stack.Screen name="Log" component={LogScreen} options={{ title: "Log" }} />
          <Stack.Screen name="Sources" component={SourcesScreen} options={{ title: "Sources" }} />
          <Stack.Screen name="About" component={AboutScreen} options={{ title: "About" }} />
          <Stack.Screen name="Licences" component={LicencesScreen} options={{ title: "Licences" }} />
          <Stack.Group
            screenOptions={({ navigation }) => ({
              presentation: "modal",
              headerBackVisible: false,
              headerLeftBackgroundVisible: false,
              headerRightBackgroundVisible: false,
              headerLeft: () => <HeaderButton label="Cancel" variant="cancel" onPress={navigation.goBack} />,
            })}
          >
            <Stack.Screen name="IncubationForm" component={IncubationFormScreen} />
            <Stack.Screen name="VarietyPicker" component={VarietyPickerScreen} options={{ title: "Choose a bird" }} />
            <Stack.Screen name="ClonePicker" component={ClonePickerScreen} options={{ title: "Clone from" }} />
            <Stack.Screen
              name="CandlingForm"
              component={CandlingFormScreen}
              options={{ ...createStackOptions(THEMES.dark), presentation: "fullScreenModal" }}
            />
            <Stack.Screen name="WeighingForm" component={WeighingFormScreen} />
            <Stack.Screen name="NoteForm" component={NoteFormScreen} />
            <Stack.Screen name="FinishForm" component={FinishFormScreen} />
            <Stack.Screen name="Upgrade" component={UpgradeScreen} options={{ headerLeft: () => null }} />
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </ReminderContext>
  );
}
