import { Platform } from "react-native";

const { default: validateNotification } = jest.requireActual(
  "@notifee/react-native/dist/validators/validateNotification",
);
const { default: validateTrigger } = jest.requireActual("@notifee/react-native/dist/validators/validateTrigger");
const { default: validateChannel } = jest.requireActual("@notifee/react-native/dist/validators/validateAndroidChannel");

/** Returns Notifee's module with its own enums and validators, which throw synchronously, over in-memory storage. */
export function createNotifeeDouble() {
  const triggers = new Map();
  const channels = new Map();

  const notifee = {
    createChannel: async (channel) => channels.set(channel.id, validateChannel(channel)),
    getChannel: async (id) => channels.get(id),
    createTriggerNotification(notification, trigger) {
      if (Platform.OS === "android" && !channels.has(notification.android.channelId))
        throw new Error("Unknown channelId");
      triggers.set(notification.id, {
        notification: validateNotification(notification),
        trigger: validateTrigger(trigger),
      });
      return Promise.resolve(notification.id);
    },
    cancelTriggerNotification: async (id) => void triggers.delete(id),
    cancelTriggerNotifications: async () => triggers.clear(),
    getTriggerNotifications: async () => [...triggers.values()],
    getNotificationSettings: jest.fn(),
    isChannelBlocked: jest.fn(),
    requestPermission: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  };

  return {
    __esModule: true,
    default: notifee,
    ...jest.requireActual("@notifee/react-native/dist/types/Notification"),
    ...jest.requireActual("@notifee/react-native/dist/types/NotificationAndroid"),
    ...jest.requireActual("@notifee/react-native/dist/types/Trigger"),
  };
}
