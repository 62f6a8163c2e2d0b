/** Draws the committed icons from assets/images/mark.svg. */
import { Resvg } from "@resvg/resvg-js";
import { readFileSync, writeFileSync } from "node:fs";
import app from "../app.json";

const FOLDER = "assets/images";
const ACCENT = app.expo.android.adaptiveIcon.backgroundColor;

const ICONS = [
  { name: "icon", pixels: 1024, scale: 1, ground: ACCENT, radius: 0 },
  { name: "favicon", pixels: 96, scale: 1.2, ground: ACCENT, radius: 200 },
  // Android may mask all but the middle 61% of an adaptive icon.
  { name: "adaptive-icon", pixels: 1024, scale: 0.7, ground: "none", radius: 0 },
  { name: "notification-icon", pixels: 96, scale: 1.4, ground: "none", radius: 0 },
];

const mark = readFileSync(`${FOLDER}/mark.svg`, "utf8");

for (const { name, pixels, scale, ground, radius } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
    <rect width="1024" height="1024" rx="${radius}" fill="${ground}"/>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${mark}</g>
  </svg>`;
  const image = new Resvg(svg, { fitTo: { mode: "width", value: pixels } }).render();
  writeFileSync(`${FOLDER}/${name}.png`, image.asPng());
}
