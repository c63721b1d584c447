import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import * as pushGateway from "../../src/device/pushGateway.js";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: "high", MAX: "max" },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TAP = { type: "sos", memberId: "sam" };
const RESPONSE = {
  notification: { request: { identifier: "1", content: { data: { ...TAP, lat: 40, lng: -75 } } } },
};

function emitResponse(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

beforeEach(() => jest.resetAllMocks());

test("the token is prefixed with its platform", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: "abc" });

  expect(await pushGateway.register()).toBe(`${Platform.OS}:abc`);
});

test("a refreshed token is prefixed with its platform", () => {
  const onToken = jest.fn();
  pushGateway.subscribeToTokenChanges(onToken);

  Notifications.addPushTokenListener.mock.lastCall[0]({ type: Platform.OS, data: "def" });

  expect(onToken).toHaveBeenCalledWith(`${Platform.OS}:def`);
});

test("only Android gets channels, and SOS has its own", async () => {
  await pushGateway.configureNotifications({ alerts: "Hinweise", sos: "SOS" });

  const androidCalls = [
    ["alerts", { name: "Hinweise", importance: "high" }],
    ["sos", { name: "SOS", importance: "max" }],
  ];
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ ios: [], android: androidCalls }),
  );
});

test("a notification is shown in the foreground", async () => {
  await pushGateway.configureNotifications({ alerts: "Alerts", sos: "SOS" });

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

describe("taps", () => {
  const onTap = jest.fn();

  test("a tap is delivered as its type and memberId", () => {
    pushGateway.subscribeToTaps(onTap);

    emitResponse(RESPONSE);

    expect(onTap.mock.calls).toEqual([[TAP]]);
  });

  test("the tap that launched the app is delivered and cleared", () => {
    Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);

    pushGateway.subscribeToTaps(onTap);

    expect(onTap.mock.calls).toEqual([[TAP]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test("the launch tap is not repeated when it also arrives as an event", () => {
    Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
    pushGateway.subscribeToTaps(onTap);

    emitResponse(RESPONSE);

    expect(onTap).toHaveBeenCalledTimes(1);
  });
});
