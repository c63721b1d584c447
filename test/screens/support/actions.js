import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

/** Advances the fake clock, and renders the result of every promise and timer that was due. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, such as an event from the OS or the server, and renders its result. */
export async function runAction(action) {
  await act(async () => void action());
  await advanceTime();
}

export async function emitEvent(element, eventName, ...args) {
  fireEvent(element, eventName, ...args);
  await advanceTime();
}

export const getButton = (name) => screen.getByRole("button", { name });
export const queryButton = (name) => screen.queryByRole("button", { name });
export const getHeading = (name) => screen.getByRole("heading", { name });
export const getMemberDetail = () => screen.getByTestId("member-detail");
export const getSwitch = (name) => screen.getByRole("switch", { name });

export const pressButton = (name) => emitEvent(getButton(name), "press");
export const selectRadio = (name) => emitEvent(screen.getByRole("radio", { name }), "press");
export const selectSegment = (name) => emitEvent(screen.getByRole("tab", { name }), "press");
export const enterText = (label, text) =>
  emitEvent(screen.getByLabelText(label), "changeText", text);

export function setSwitch(name, isOn) {
  const element = getSwitch(name);
  expect(element).not.toHaveProp("disabled", true);
  return emitEvent(element, "valueChange", isOn);
}

/** React Navigation gives a bottom tab the role "button" on iOS, and "tab" on Android. */
export function pressControl(name) {
  return emitEvent(screen.getByRole(/^(button|tab)$/, { name }), "press");
}

export const openTab = pressControl;
export const openVisibility = () => emitEvent(screen.getByTestId("sharing-status"), "press");

export function pressAndroidBackButton() {
  return runAction(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

/** Leaves the app, runs `action` as if in the system settings, and returns to the app. */
export async function resumeAppAfter(app, action) {
  await runAction(() => app.setForeground(false));
  action();
  await runAction(() => app.setForeground(true));
}
