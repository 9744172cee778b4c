import notifee, { AlarmType, AuthorizationStatus, EventType } from "@notifee/react-native";
import { Platform } from "react-native";
import { createNotifeeReminders } from "@/services/reminders";

jest.mock("@notifee/react-native", () => jest.requireActual("./notifeeDouble").createNotifeeDouble());

const REMINDER = {
  id: "run-1:hatch",
  runId: "run-1",
  fireAt: new Date("2099-03-22T08:00"),
  title: "Chicken",
  text: "Hatch",
};

beforeEach(() => notifee.cancelTriggerNotifications());

async function createTrigger(overrides) {
  await createNotifeeReminders().scheduleReminder({ ...REMINDER, ...overrides });
  return (await notifee.getTriggerNotifications())[0];
}

function emitEvent(registration, notification, type = EventType.PRESS) {
  return registration.mock.lastCall[0]({ type, detail: { notification } });
}

describe("scheduling", () => {
  test("uses a one-shot alarm that needs no exact-alarm permission", async () => {
    const { trigger } = await createTrigger();

    expect(trigger).toMatchObject({
      timestamp: REMINDER.fireAt.getTime(),
      repeatFrequency: -1,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test("plays a sound", async () => {
    const { notification } = await createTrigger();

    const { sound } =
      Platform.OS === "ios" ? notification.ios : await notifee.getChannel(notification.android.channelId);
    expect(sound).toBe("default");
  });

  test("escapes markup only where it would be parsed", async () => {
    const { notification } = await createTrigger({ text: '<b>A&B, "big" =1+1' });

    expect(notification.body).toBe(
      Platform.select({ ios: '<b>A&B, "big" =1+1', android: '&lt;b&gt;A&amp;B, "big" =1+1' }),
    );
  });

  test("rejects a past timestamp", async () => {
    await expect(createTrigger({ fireAt: new Date("2020-01-01") })).rejects.toThrow("must be in the future");
  });

  test("lists a reminder until it is cancelled", async () => {
    const reminders = createNotifeeReminders();
    const id = await reminders.scheduleReminder(REMINDER);
    expect(await reminders.getScheduledReminders()).toEqual([{ id: REMINDER.id, fireAt: REMINDER.fireAt }]);

    await reminders.cancelReminder(id);

    expect(await reminders.getScheduledReminders()).toEqual([]);
  });
});

describe("permission", () => {
  test.each([
    ["NOT_DETERMINED", false, "undetermined"],
    ["DENIED", false, "denied"],
    ["AUTHORIZED", false, "granted"],
    ["AUTHORIZED", true, "denied"],
  ])("%s with isChannelBlocked %j is %s", async (statusName, isChannelBlocked, expectedStatus) => {
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus[statusName] });
    notifee.isChannelBlocked.mockResolvedValue(isChannelBlocked);

    expect(await createNotifeeReminders().getPermissionStatus()).toBe(expectedStatus);
  });

  test("a rejected request does not propagate", async () => {
    notifee.requestPermission.mockRejectedValue(new Error("NullPointerException"));

    await expect(createNotifeeReminders().requestPermission()).resolves.toBeUndefined();
  });
});

describe("presses", () => {
  test("one press reported by every source is delivered once", async () => {
    const { notification } = await createTrigger();
    notifee.getInitialNotification.mockResolvedValueOnce({ notification });
    const listener = jest.fn();
    createNotifeeReminders().subscribeToPresses(listener);

    await emitEvent(notifee.onBackgroundEvent, notification);
    await emitEvent(notifee.onForegroundEvent, notification);

    expect(listener.mock.calls).toEqual([["run-1"]]);
  });

  test("a press before the app mounts is queued", async () => {
    const { notification } = await createTrigger({ runId: null });
    const reminders = createNotifeeReminders();
    const listener = jest.fn();

    await emitEvent(notifee.onBackgroundEvent, notification);
    reminders.subscribeToPresses(listener);

    expect(listener.mock.calls).toEqual([[null]]);
  });

  test("a delivery is not a press", async () => {
    const { notification } = await createTrigger();
    const listener = jest.fn();
    createNotifeeReminders().subscribeToPresses(listener);

    await emitEvent(notifee.onForegroundEvent, notification, EventType.DELIVERED);

    expect(listener).not.toHaveBeenCalled();
  });
});
