import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { FormTemplate } from "@/lib/incubation/formValues";
import type { Candling, NoteEntry, Weighing } from "@/lib/log/entries";

export type TabParamList = {
  Active: undefined;
  Catalog: undefined;
  Archive: undefined;
  Settings: undefined;
};

/** An action that the free limit blocked. Upgrade resumes it after a purchase. */
export type BlockedAction =
  { type: "create"; template?: FormTemplate } | { type: "save" } | { type: "unarchive"; incubationId: string };

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  IncubationDetail: { incubationId: string };
  IncubationForm: { incubationId?: string; template?: FormTemplate };
  VarietyPicker: undefined;
  ClonePicker: undefined;
  VarietyDetail: { varietyId: string };
  /** Without `varietyId`, lists the sources of the whole catalog. */
  Sources: { varietyId?: string };
  Calendar: undefined;
  Log: { incubationId: string };
  WeightLoss: { incubationId: string };
  CandlingForm: { incubationId: string; entry?: Candling };
  WeighingForm: { incubationId: string; entry?: Weighing };
  NoteForm: { incubationId: string; entry?: NoteEntry };
  FinishForm: { incubationId: string };
  Upgrade: { blockedAction?: BlockedAction };
  About: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;
