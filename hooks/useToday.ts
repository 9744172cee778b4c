import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { addDays, getLocalDate, getLocalInstant, type IsoDate } from "@/lib/dates/calendarDate";

/** Returns the device's calendar date. It updates at midnight and when the app returns to the foreground. */
export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToDateChanges, getToday);
}

function getToday(): IsoDate {
  return getLocalDate(new Date());
}

function subscribeToDateChanges(onChange: () => void): () => void {
  let timeoutId = scheduleMidnightTimeout();
  const subscription = AppState.addEventListener("change", handleChange);

  function scheduleMidnightTimeout(): ReturnType<typeof setTimeout> {
    const midnight = getLocalInstant(addDays(getToday(), 1), "00:00");
    return setTimeout(handleChange, midnight.getTime() - Date.now());
  }

  function handleChange(): void {
    clearTimeout(timeoutId);
    timeoutId = scheduleMidnightTimeout();
    onChange();
  }

  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}
