import { dictionary } from "@/lib/device/bundled-dictionary";
import { ensureAudio } from "./audio/ensure-audio";
import { ensureData } from "./data/ensure-data";

void ensureData().then(() => ensureAudio(dictionary));
