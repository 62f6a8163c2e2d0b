import { z } from "zod";
import { timestampSchema } from "./timestamp";

export const EXERCISES = ["heRu", "ruHe", "write", "identify", "listen"] as const;
export type Exercise = (typeof EXERCISES)[number];

export const GRADES = ["again", "hard", "good", "easy"] as const;
export type Grade = (typeof GRADES)[number];

/** Bounded, so that a page of attempts from any backup stays small enough to read back. */
const nameSchema = z.string().max(200);

export const attemptSchema = z.object({
  id: nameSchema.min(1),
  verbId: nameSchema.min(1),
  formId: nameSchema.nullable(),
  exercise: z.enum(EXERCISES),
  correct: z.boolean(),
  grade: z.enum(GRADES).nullable(),
  at: timestampSchema,
  ms: z.int().min(0),
  sessionId: nameSchema.optional(),
});
export type Attempt = z.infer<typeof attemptSchema>;
