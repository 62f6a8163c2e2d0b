/** Picks the wrong options of a choice question, so that exactly one option is right. */
import type { Verb } from "../dictionary/types";
import { lookAlike, readingsOf, shareMeaning, soundAlike } from "./likeness";
import { nearnessTest } from "./near-meaning";
import { inRandomOrder } from "./random";
import { headwordOf, targetsOf } from "./targets";
import type { ChoiceExercise, Material, Target } from "./types";

const OPTION_COUNT = 4;

/** How many verbs of a binyan, on each side of the target by frequency, count as like it. */
const NEIGHBOURS = { commoner: 30, rarer: 10 } as const;

/** Mostly commoner verbs, which a learner is likelier to have met. */
function ofLikeFrequency(commonestFirst: readonly string[], id: string): string[] {
  const start = Math.max(commonestFirst.indexOf(id) - NEIGHBOURS.commoner, 0);
  return commonestFirst.slice(start, start + NEIGHBOURS.commoner + NEIGHBOURS.rarer + 1);
}

/** The same binyan before any other, and the list before the dictionary once it is long enough. */
function* verbIdGroups({ dictionary, items }: Material, { verb }: Target): Generator<string[]> {
  const sameBinyan = dictionary.listVerbIds({ binyan: verb.binyan });
  if (items.size >= OPTION_COUNT) {
    yield sameBinyan.filter((id) => items.has(id));
    yield [...items.keys()];
  }
  yield ofLikeFrequency(sameBinyan, verb.id);
  yield sameBinyan;
  yield dictionary.listVerbIds();
}

/** As a whole, or in a sense marked «груб.». */
function isVulgar({ style, senses }: Verb): boolean {
  return style === "vulgar" || senses.some(({ hint }) => hint?.includes("груб"));
}

/** Other verbs come in the target's own cell, so that the kind of form gives nothing away. */
function* candidates(
  material: Material,
  exercise: ChoiceExercise,
  target: Target,
): Generator<Target> {
  const { dictionary, random } = material;
  if (exercise === "listen") yield* inRandomOrder(targetsOf(dictionary, target.verb), random);
  const isNear = nearnessTest(dictionary, target.verb);
  for (const ids of verbIdGroups(material, target)) {
    for (const id of inRandomOrder(ids, random)) {
      const verb = dictionary.getVerb(id);
      if (!verb || isVulgar(verb) || isNear(verb)) continue;
      const word =
        exercise === "heRu"
          ? headwordOf(dictionary, verb)
          : targetsOf(dictionary, verb).find(({ cell }) => cell === target.cell);
      if (word) yield word;
    }
  }
}

/** Tells whether an option would answer the question too, under any reading of its Hebrew. */
function rightnessTest(
  { dictionary }: Material,
  exercise: ChoiceExercise,
  target: Target,
): (option: Target) => boolean {
  if (exercise === "heRu") {
    const readings = readingsOf(dictionary, target.word);
    return (option) => readings.some(({ verb }) => shareMeaning(verb, option.verb));
  }
  return (option) =>
    readingsOf(dictionary, option.word).some(({ verb, word }) =>
      exercise === "listen" ? soundAlike(word, target.word) : shareMeaning(verb, target.verb),
    );
}

function duplicates(exercise: ChoiceExercise, a: Target, b: Target): boolean {
  if (lookAlike(a.word, b.word)) return true;
  if (exercise !== "listen") return shareMeaning(a.verb, b.verb);
  return soundAlike(a.word, b.word) || (a.verb.id !== b.verb.id && shareMeaning(a.verb, b.verb));
}

/** The target and three wrong options, shuffled. */
export function optionsFor(material: Material, exercise: ChoiceExercise, target: Target): Target[] {
  const options = [target];
  const isRightToo = rightnessTest(material, exercise, target);
  for (const candidate of candidates(material, exercise, target)) {
    if (options.some((option) => duplicates(exercise, option, candidate))) continue;
    if (isRightToo(candidate)) continue;
    if (options.push(candidate) === OPTION_COUNT) break;
  }
  return [...inRandomOrder(options, material.random)];
}
