import { screen } from "@testing-library/react-native";
import * as bundled from "@/lib/device/bundled-licences";
import packageJson from "@/package.json";
import { press, renderApp } from "@/tests/support/render-app";

test("Settings opens the licences, which are not loaded before", async () => {
  const load = jest.spyOn(bundled, "loadLibraryLicences");
  await renderApp("/settings");
  expect(load).not.toHaveBeenCalled();
  await press("button", "Licences");
  expect(load).toHaveBeenCalled();

  expect(
    screen.getByText(/translations and lessons were written by a language model/),
  ).toBeTruthy();
  for (const name of ["Noto Sans Hebrew", "Material Design Icons", "eSpeak NG", "OpenCorpora"]) {
    expect(screen.getByText(name)).toBeOnTheScreen();
  }
  expect(screen.getByText(/Omer Goldman\sCC BY-SA 3\.0/)).toBeOnTheScreen();
});

test("a library's row shows the text of its licence", async () => {
  await renderApp("/licences");
  await press("button", /^@babel\/core/);
  expect(screen.getByText(/Permission is hereby granted, free of charge, to any/)).toBeTruthy();
  await press("button", "Close");
  expect(screen.queryByText(/Permission is hereby granted/)).toBeNull();
});

test("every dependency is listed with a licence, and the font with its own text", () => {
  const { libraries, texts } = bundled.loadLibraryLicences();
  const named = libraries.filter(({ licence }) => licence !== "UNKNOWN").map(({ name }) => name);
  expect(named).toEqual(expect.arrayContaining(Object.keys(packageJson.dependencies)));
  const font = libraries.find(({ name }) => name.endsWith("noto-sans-hebrew"));
  expect(font?.texts.map((index) => texts[index]).join()).toContain("SIL Open Font License");
});
