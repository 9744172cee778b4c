import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type TimestampTrigger,
} from "@notifee/react-native";
import { Platform } from "react-native";
import type { PermissionStatus, Reminder, Reminders, ScheduledReminder } from "@/lib/reminders/reminders";

/** A channel's sound cannot be changed once the channel exists; a new sound needs a new id. */
const CHANNEL = { id: "reminders", name: "Incubation reminders", importance: AndroidImportance.HIGH, sound: "default" };
/** The drawable that plugins/withNotificationIcon.js adds. */
const SMALL_ICON = "notification_icon";

/** Call this from the entry file: Notifee requires its background handler to be registered before the app mounts. */
export function createNotifeeReminders(): Reminders {
  return {
    scheduleReminder,
    cancelReminder: (id) => notifee.cancelTriggerNotification(id),
    getScheduledReminders,
    getPermissionStatus,
    requestPermission,
    subscribeToPresses: createPressSubscriber(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
}

async function scheduleReminder({ id, runId, fireAt, title, text }: Reminder): Promise<string> {
  await notifee.createChannel(CHANNEL);
  const notification: Notification = {
    id,
    title: escapeText(title),
    body: escapeText(text),
    data: { runId: runId ?? "", fireAt: fireAt.toISOString() },
    android: {
      channelId: CHANNEL.id,
      smallIcon: SMALL_ICON,
      // Android 7 has no channels and takes the sound from the notification.
      sound: "default",
      pressAction: { id: "default" },
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(text) },
    },
    ios: { sound: "default" },
  };
  const trigger: TimestampTrigger = {
    type: TriggerType.TIMESTAMP,
    timestamp: fireAt.getTime(),
    // The only alarm type that fires in Doze mode without the exact-alarm permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  };
  return notifee.createTriggerNotification(notification, trigger);
}

/** Android parses a notification's text as HTML; iOS shows it as it is. */
function escapeText(text: string): string {
  if (Platform.OS !== "android") return text;
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");
}

async function getScheduledReminders(): Promise<ScheduledReminder[]> {
  const triggers = await notifee.getTriggerNotifications();
  return triggers.map(({ notification }) => ({
    id: String(notification.id),
    fireAt: new Date(String(notification.data?.fireAt)),
  }));
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return "undetermined";
  if (authorizationStatus === AuthorizationStatus.DENIED) return "denied";
  return (await notifee.isChannelBlocked(CHANNEL.id)) ? "denied" : "granted";
}

async function requestPermission(): Promise<void> {
  // On Android this can reject with a NullPointerException. The caller reads the status afterwards in any case.
  await notifee.requestPermission().catch(() => undefined);
}

/** Merges Notifee's three sources of presses, any number of which can report the same press. */
function createPressSubscriber(): Reminders["subscribeToPresses"] {
  const handledKeys = new Set<string>();
  const queuedRunIds: (string | null)[] = [];
  let currentListener: ((runId: string | null) => void) | null = null;

  function handlePress({ id, data }: Notification): void {
    // An id is reused when a run is rescheduled, so the key includes the time.
    const key = `${id} ${data?.fireAt}`;
    if (handledKeys.has(key)) return;
    handledKeys.add(key);

    const runId = data?.runId ? String(data.runId) : null;
    if (currentListener) currentListener(runId);
    else queuedRunIds.push(runId);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) handlePress(detail.notification);
  }

  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return (listener) => {
    currentListener = listener;
    for (const runId of queuedRunIds.splice(0)) listener(runId);
    const unsubscribe = notifee.onForegroundEvent(handleEvent);
    notifee.getInitialNotification().then((initial) => initial && handlePress(initial.notification));

    return () => {
      currentListener = null;
      unsubscribe();
    };
  };
}
