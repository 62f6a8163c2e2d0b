/** Checks the files of data/lessons and turns them into lessons. The app never imports it. */
import { parse } from "yaml";
import { z } from "zod";

import { parsePattern } from "../conjugation/pattern";
import type { Slot } from "../conjugation/pattern";
import { buildSteps } from "../conjugation/steps";
import type { Verb } from "../dictionary/types";
import { LexiconError } from "../lexicon/lexicon";
import type { LexiconFile } from "../lexicon/lexicon";
import { letterName } from "./explain/letters";
import { isRootLesson, LESSON_IDS } from "./lesson-id";
import type { LessonId } from "./lesson-id";
import { acceptsVerb, SLOTS, slotsOf } from "./lesson-verbs";
import type { Lesson, LessonStep } from "./types";

const text = z.string().trim().min(1).normalize("NFC");
const form = z.enum(SLOTS, "expected infinitive or a cell such as past.3ms");
const stepSchema = z.strictObject({ heading: text, pattern: text, form, text });
const fileSchema = z.strictObject({
  title: text,
  summary: text,
  introduction: text,
  steps: z.array(stepSchema).min(1),
  example: z.strictObject({ verb: text, form }),
});

function requireForm(owner: Pick<Verb, "pattern">, slot: Slot): void {
  if (!slotsOf(owner).includes(slot)) throw new Error(`"${owner.pattern}" has no ${slot}`);
}

function buildStep(source: z.infer<typeof stepSchema>): LessonStep {
  requireForm(source, source.form);
  const pattern = parsePattern(source.pattern);
  const built = buildSteps(pattern, source.form).at(-1);
  if (!built) throw new Error(`"${source.pattern}" gives no word`);
  return {
    heading: source.heading,
    template: built.word.text,
    letters: built.letters,
    transcription: built.word.transcription,
    root: pattern.root.map(({ char }) => letterName(char)),
    explanationRu: source.text,
  };
}

function buildLesson(id: LessonId, source: string, verbs: readonly Verb[]): Lesson {
  const { steps, example, ...texts } = fileSchema.parse(parse(source));
  const verb = verbs.find((candidate) => candidate.id === example.verb);
  if (!verb) throw new Error(`the example ${example.verb} is not in the lexicon`);
  if (!acceptsVerb(id, verb)) throw new Error(`the example ${verb.id} is not a ${id} verb`);
  requireForm(verb, example.form);
  return {
    id,
    binyan: isRootLesson(id) ? null : id,
    ...texts,
    steps: steps.map(buildStep),
    example: { verbId: verb.id, slot: example.form },
  };
}

function causesOf(error: unknown): string[] {
  if (error instanceof z.ZodError) {
    return error.issues.map(({ path, message }) => `${path.join(".") || "file"}: ${message}`);
  }
  return [error instanceof Error ? error.message : String(error)];
}

export const LESSONS_FOLDER = "data/lessons";

/** Every lesson, in the order of `LESSON_IDS`. Throws a `LexiconError` that lists `file: cause`. */
export function buildLessons(files: readonly LexiconFile[], verbs: readonly Verb[]): Lesson[] {
  const unread = new Map(files.map((file) => [file.name, file.text]));
  const lessons: Lesson[] = [];
  const problems: string[] = [];
  for (const id of LESSON_IDS) {
    const name = `${LESSONS_FOLDER}/${id}.yaml`;
    try {
      const source = unread.get(name);
      if (source === undefined) throw new Error("the file is missing");
      lessons.push(buildLesson(id, source, verbs));
    } catch (error) {
      problems.push(...causesOf(error).map((cause) => `${name}: ${cause}`));
    }
    unread.delete(name);
  }
  for (const name of unread.keys()) problems.push(`${name}: no lesson has this name`);
  if (problems.length > 0) throw new LexiconError(problems.join("\n"));
  return lessons;
}
