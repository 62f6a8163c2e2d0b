import { screen } from "@testing-library/react-native";
import { useState } from "react";
import { press, renderApp } from "@/tests/support/render-app";
import { HebrewKeyboard } from "./hebrew-keyboard";
import { Text } from "./text";

function renderKeyboard(initial = "") {
  function Typing() {
    const [value, setValue] = useState(initial);
    const [open, setOpen] = useState(true);
    return (
      <>
        <Text testID="typed">{value}</Text>
        {open && <HebrewKeyboard value={value} onChange={setValue} onHide={() => setOpen(false)} />}
      </>
    );
  }
  return renderApp("/", { "(tabs)/index": Typing });
}

test("has all 27 letters, and types finals, a geresh and a space", async () => {
  await renderKeyboard();
  expect(screen.getAllByRole("button", { name: /^[א-ת]/ })).toHaveLength(27);
  for (const key of ["צ", "Geresh", "Space", "ם, final"]) await press("button", key);
  expect(screen.getByTestId("typed")).toHaveTextContent("צ\u05F3 ם");
});

test("backspace takes a letter together with its marks", async () => {
  await renderKeyboard("את\u05B0\u05BC");
  await press("button", "Backspace");
  expect(screen.getByTestId("typed")).toHaveTextContent("א");
});

test("hides the tab bar while it is open", async () => {
  await renderKeyboard();
  expect(screen.queryByRole("tab", { name: "Study" })).toBeNull();
  await press("button", "Hide keyboard");
  expect(screen.getByRole("tab", { name: "Study" })).toBeOnTheScreen();
});
