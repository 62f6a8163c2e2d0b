import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Share } from "react-native";
import { Screen } from "@/lib/components/screen";
import { showToast } from "@/lib/stores/toast";
import { press, renderApp, settle } from "@/tests/support/render-app";

afterEach(() => jest.restoreAllMocks());

test("an unknown address leads to the dictionary", async () => {
  const app = await renderApp("/no/such/page");
  await press("button", "Open the dictionary");
  expect(app.getPathname()).toBe("/");
});

test("Back works on a screen that a link opened", async () => {
  const app = await renderApp("/linked", { linked: () => <Screen back /> });
  await press("button", "Back");
  expect(app.getPathname()).toBe("/");
});

test("the tab bar hides while the system keyboard is open", async () => {
  await renderApp("/settings");
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  act(() => DeviceEventEmitter.emit("keyboardWillShow", { endCoordinates }));
  await settle();
  expect(screen.queryByRole("tab", { name: "Study" })).toBeNull();
  act(() => DeviceEventEmitter.emit("keyboardWillHide", { endCoordinates }));
  await settle();
  expect(screen.getByRole("tab", { name: "Study" })).toBeOnTheScreen();
});

test("a screen that throws offers its log and a second try", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  let broken = true;
  function Fragile() {
    if (broken) throw new Error("No such binyan");
    return <Screen title="Mended" />;
  }
  await renderApp("/fragile", { fragile: Fragile });
  await press("button", "Share the log");
  expect(share.mock.calls[0]?.[0].message).toContain("No such binyan");

  broken = false;
  await press("button", "Try again");
  expect(screen.getByText("Mended")).toBeOnTheScreen();
});

test("a toast goes away by itself, or when its action is taken", async () => {
  await renderApp("/settings");
  act(() => showToast("Saved"));
  expect(screen.getByText("Saved")).toBeOnTheScreen();
  await settle(4000);
  expect(screen.queryByText("Saved")).toBeNull();

  const onPress = jest.fn();
  act(() => showToast("Removed", { label: "Undo", onPress }));
  await press("button", "Undo");
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Removed")).toBeNull();
});
