import { z } from "zod";

export const LANGUAGE_SETTINGS = ["system", "ru", "en"] as const;
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

export const DIRECTIONS = ["heRu", "ruHe", "both"] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const SESSION_SIZE = { min: 5, max: 50 } as const;

/** A field with a default may be missing from stored data and from backups. */
export const settingsSchema = z.object({
  theme: z.int().min(0).max(4),
  remindersOn: z.boolean(),
  reminderTime: z.iso.time({ precision: -1 }),
  showVowels: z.boolean(),
  sessionSize: z.int().min(SESSION_SIZE.min).max(SESSION_SIZE.max),
  audioPackVersion: z.string().nullable(),
  language: z.enum(LANGUAGE_SETTINGS).default("system"),
  direction: z.enum(DIRECTIONS).default("both"),
  showTranscription: z.boolean().default(true),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({
  theme: 0,
  remindersOn: false,
  reminderTime: "19:00",
  showVowels: true,
  sessionSize: 20,
  audioPackVersion: null,
});
