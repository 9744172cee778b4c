import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { RootStackParamList } from "./routes";

/** Inside a tab only the common actions exist, such as `navigate`, `goBack` and `dispatch`. */
type RootNavigation = Pick<
  NativeStackNavigationProp<RootStackParamList>,
  "navigate" | "goBack" | "dispatch" | "setOptions"
>;

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
