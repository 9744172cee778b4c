import { fireEvent, screen } from "@testing-library/react-native";
import { ActionSheetIOS, Platform } from "react-native";
import { runAndSettle, settleApp } from "./renderApp";

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(`${name} tab`));
  await settleApp();
}

/** Replaces the text of a field without leaving it. */
export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

export async function fillField(label, text) {
  await typeText(label, text);
  fireEvent(screen.getByLabelText(label), "blur");
  await settleApp();
}

/** Picks a date (YYYY-MM-DD) or a time (HH:mm) in the field `label`. */
export async function pickValue(label, value) {
  await pressButton(new RegExp(`^${label}: `));
  await typeText(`${label} picker`, value);
}

/** Selects an option of the open action sheet: native on iOS, and drawn by the library on Android. */
export async function chooseMenuOption(label) {
  if (Platform.OS !== "ios")
    return runAndSettle(() => fireEvent.press(screen.getAllByRole("button", { name: label }).at(-1)));
  const [{ options }, onSelect] = ActionSheetIOS.showActionSheetWithOptions.mock.lastCall;
  expect(options).toContain(label);
  await runAndSettle(() => onSelect(options.indexOf(label)));
}

/** Returns the open action sheet's message, which on Android is found by `pattern`. */
export function getMenuMessage(pattern) {
  return Platform.OS === "ios"
    ? ActionSheetIOS.showActionSheetWithOptions.mock.lastCall[0].message
    : screen.getByText(pattern).props.children;
}

/** Pops the top screen, as the native back button or swipe does. */
export async function goBack() {
  const topScreen = screen.UNSAFE_root.findAll((node) => typeof node.type === "string" && node.props.onDismissed).at(
    -1,
  );
  await runAndSettle(() => topScreen.props.onDismissed({ nativeEvent: { dismissCount: 1 } }));
}

export function openRun(runNumber = 1) {
  return pressButton(new RegExp(`· Run ${runNumber}(?!\\d)`));
}

export async function chooseRunAction(label) {
  await pressButton("More actions");
  await chooseMenuOption(label);
}

/** In the catalog or its picker, searches for a variety and presses it. */
export async function selectVariety(name) {
  await typeText("Search breeds and species", name);
  await pressButton(new RegExp(`^${name}, `));
}

/** From home, opens New Incubation and chooses a bird. */
export async function openFormWithBird(name = "Chicken") {
  await pressButton("New incubation");
  await pressButton("Choose a bird");
  await selectVariety(name);
}

export function getListItem(text) {
  return screen.getByRole("listitem", { name: text });
}
