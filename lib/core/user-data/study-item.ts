import { z } from "zod";
import { timestampSchema } from "./timestamp";

export const STUDY_STATES = ["new", "learning", "review", "relearning"] as const;
export type StudyState = (typeof STUDY_STATES)[number];

export const EASE = { min: 1.3, initial: 2.5, max: 3 } as const;
export const MAX_INTERVAL_DAYS = 365;

export const studyItemSchema = z.object({
  verbId: z.string().min(1),
  addedAt: timestampSchema,
  state: z.enum(STUDY_STATES),
  ease: z.number().min(EASE.min).max(EASE.max),
  intervalDays: z.number().min(0).max(MAX_INTERVAL_DAYS),
  dueAt: timestampSchema,
  lapses: z.int().min(0),
  reps: z.int().min(0),
  /** When it stopped being new. The daily limit of new verbs counts these. */
  introducedAt: timestampSchema.optional(),
});
export type StudyItem = z.infer<typeof studyItemSchema>;

export function newStudyItem(verbId: string, now: Date): StudyItem {
  const addedAt = now.toISOString();
  return {
    verbId,
    addedAt,
    state: "new",
    ease: EASE.initial,
    intervalDays: 0,
    dueAt: addedAt,
    lapses: 0,
    reps: 0,
  };
}
