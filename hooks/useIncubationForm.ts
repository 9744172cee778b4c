import { useEffect, useEffectEvent, useState } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useReminderState } from "@/contexts/ReminderContext";
import { useServices } from "@/contexts/ServicesContext";
import { FreeLimitError } from "@/lib/billing/freeLimit";
import { applyFormValues, findFormErrors } from "@/lib/incubation/formResult";
import {
  applyTemplate,
  getEditFormValues,
  getNewFormValues,
  type FormTemplate,
  type IncubationFormValues,
} from "@/lib/incubation/formValues";
import { getInitialFields, type RunFields } from "@/lib/incubation/newIncubation";
import type { Incubation } from "@/lib/incubation/schema";
import type { UsageHistory } from "@/lib/incubation/suggestions";
import { createShowIncubationAction } from "@/navigation/actions";
import { useRootNavigation } from "@/navigation/useRootNavigation";
import { usePreferences } from "@/stores/preferencesStore";
import { showToast } from "./toasts";
import { useCreateIncubation, useEditSettings } from "./useIncubationMutations";
import { useValidatedForm } from "./useValidatedForm";

export type IncubationFormOptions = {
  /** The run to edit; undefined for a new one. */
  incubation?: Incubation;
  /** Fills the form when it opens, and again whenever a picker returns a new template. */
  template?: FormTemplate;
  history: UsageHistory;
};

type IncubationFormState = {
  form: UseFormReturn<IncubationFormValues>;
  /** The stored or initial fields to which the form's values apply. */
  run: RunFields;
  loadTemplate: (template: FormTemplate) => void;
  saveIncubation: (values: IncubationFormValues) => Promise<void>;
};

export function useIncubationForm({ incubation, template, history }: IncubationFormOptions): IncubationFormState {
  const navigation = useRootNavigation();
  const { createId } = useServices();
  const { requestPermission } = useReminderState();
  const unit = usePreferences((preferences) => preferences.primaryUnit);
  const [run] = useState(() => incubation ?? getInitialFields(createId(), new Date()));
  const [initialTemplate] = useState(template);
  const { mutateAsync: createIncubation } = useCreateIncubation();
  const { mutateAsync: editSettings } = useEditSettings(run.id);

  const baseValues = incubation ? getEditFormValues(incubation, unit) : getNewFormValues(run, history, unit);
  const initialValues = initialTemplate ? applyTemplate(baseValues, initialTemplate) : baseValues;
  const form = useValidatedForm(initialValues, (values) => findFormErrors(run, values));

  function loadTemplate(nextTemplate: FormTemplate): void {
    form.reset(applyTemplate(form.getValues(), nextTemplate), { keepDefaultValues: true });
  }

  const handleTemplateChange = useEffectEvent(loadTemplate);
  useEffect(() => {
    if (template && template !== initialTemplate) handleTemplateChange(template);
  }, [template, initialTemplate]);

  function handleCreateError(error: Error): void {
    if (error instanceof FreeLimitError) navigation.navigate("Upgrade", { blockedAction: { type: "save" } });
  }

  async function saveIncubation(values: IncubationFormValues): Promise<void> {
    if (incubation) {
      await editSettings((stored) => applyFormValues(stored, values));
      navigation.goBack();
    } else {
      await createIncubation(applyFormValues(run, values), { onError: handleCreateError });
      navigation.dispatch((state) => createShowIncubationAction(state, run.id));
    }
    showToast("success", "Incubation saved");
    requestPermission();
  }

  return { form, run, loadTemplate, saveIncubation };
}
