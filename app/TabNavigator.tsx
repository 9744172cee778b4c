import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui/Icon";
import type { TabParamList } from "@/navigation/routes";
import { useTheme } from "@/theme/ThemeProvider";
import { ActiveScreen } from "./ActiveScreen";
import { ArchiveScreen } from "./ArchiveScreen";
import { CatalogScreen } from "./CatalogScreen";
import { SettingsScreen } from "./SettingsScreen";

const TAB_BAR_HEIGHT = 56;
const TAB_ICONS = { Active: "egg", Catalog: "book", Archive: "archive", Settings: "settings" } as const;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: `${route.name} tab`,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: { fontSize: 11, lineHeight: 15 },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ focused }) => {
          const icon = TAB_ICONS[route.name];
          return (
            <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? "primary" : "textSecondary"} />
          );
        },
      })}
    >
      <Tab.Screen name="Active" component={ActiveScreen} />
      <Tab.Screen name="Catalog" component={CatalogScreen} />
      <Tab.Screen name="Archive" component={ArchiveScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
