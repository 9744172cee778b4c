import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import {
  applyCounts,
  removeSavedDrafts,
  resolveCountDrafts,
  type CountDrafts,
  type CountErrors,
  type CountField,
} from "@/lib/incubation/counts";
import type { Incubation } from "@/lib/incubation/schema";
import { useAppStateChange } from "./useAppStateChange";
import { useEditRecords } from "./useIncubationMutations";

type CountFieldProps = {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  onStep: (text: string) => void;
  onBlur: () => void;
};

/**
 * Returns a function that gives the stepper props of a count. A stepped count is saved at once, and a typed one on
 * blur or on leaving the screen or the app. An invalid count stays on screen, unsaved, with its error.
 */
export function useEggCounts(incubation: Incubation): (field: CountField) => CountFieldProps {
  const [drafts, setDrafts] = useState<CountDrafts>({});
  const [errors, setErrors] = useState<CountErrors>({});
  const { mutate: editRecords } = useEditRecords(incubation.id);
  const isFocused = useIsFocused();

  function saveDrafts(currentDrafts: CountDrafts): void {
    const { counts, errors: countErrors } = resolveCountDrafts(incubation, currentDrafts);
    setDrafts(currentDrafts);
    setErrors(countErrors);
    if (Object.keys(counts).length === 0) return;
    editRecords((stored) => applyCounts(stored, counts), {
      onSuccess: () => setDrafts((latestDrafts) => removeSavedDrafts(latestDrafts, counts)),
    });
  }

  useAppStateChange("background", () => saveDrafts(drafts));
  const handleLeave = useEffectEvent(() => {
    saveDrafts(drafts);
    // The next screen may change the run, which would make a rejected count's error stale.
    setDrafts({});
    setErrors({});
  });
  useEffect(() => (isFocused ? () => handleLeave() : undefined), [isFocused]);

  return (field) => ({
    value: drafts[field] ?? String(incubation[field] ?? ""),
    error: errors[field],
    onChangeText: (text) => setDrafts({ ...drafts, [field]: text }),
    onStep: (text) => saveDrafts({ ...drafts, [field]: text }),
    onBlur: () => saveDrafts(drafts),
  });
}
