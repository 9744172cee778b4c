import { useRef } from "react";
import { useFormContext } from "react-hook-form";
import type { IncubationFormValues } from "@/lib/incubation/formValues";
import type { IncubationMethod } from "@/lib/incubation/schema";
import { suggestIncubatorNames, suggestRunNumber, type UsageHistory } from "@/lib/incubation/suggestions";

type IncubatorFields = { changeMethod: (method: IncubationMethod) => void; changeName: (name: string) => void };

/** Changes the form's method and incubator name. The run number follows them unless the keeper entered another. */
export function useIncubatorFields(history: UsageHistory): IncubatorFields {
  const { getValues, setValue } = useFormContext<IncubationFormValues>();
  const namesByMethodRef = useRef<Partial<Record<IncubationMethod, string>>>({});

  function changeIncubator(method: IncubationMethod, incubatorName: string): void {
    const values = getValues();
    if (values.runNumber === String(suggestRunNumber(history, values.method, values.incubatorName))) {
      setValue("runNumber", String(suggestRunNumber(history, method, incubatorName)));
    }
    setValue("method", method);
    setValue("incubatorName", incubatorName, { shouldDirty: true });
  }

  function changeMethod(method: IncubationMethod): void {
    namesByMethodRef.current[getValues("method")] = getValues("incubatorName");
    changeIncubator(method, namesByMethodRef.current[method] ?? suggestIncubatorNames(history, method)[0] ?? "");
  }

  return { changeMethod, changeName: (name) => changeIncubator(getValues("method"), name) };
}
