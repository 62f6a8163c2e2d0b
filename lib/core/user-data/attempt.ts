import { z } from "zod";
import { timestampSchema } from "./timestamp";

export const EXERCISES = ["heRu", "ruHe", "write", "identify", "listen"] as const;
export type Exercise = (typeof EXERCISES)[number];

export const GRADES = ["again", "hard", "good", "easy"] as const;
export type Grade = (typeof GRADES)[number];

export const attemptSchema = z.object({
  id: z.string().min(1),
  verbId: z.string().min(1),
  formId: z.string().nullable(),
  exercise: z.enum(EXERCISES),
  correct: z.boolean(),
  grade: z.enum(GRADES).nullable(),
  at: timestampSchema,
  ms: z.int().min(0),
  sessionId: z.string().optional(),
});
export type Attempt = z.infer<typeof attemptSchema>;
