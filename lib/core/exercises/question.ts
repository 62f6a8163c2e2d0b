import type { Exercise } from "../user-data/attempt";
import { readingsOf, standsIn } from "./likeness";
import { optionsFor } from "./options";
import { inRandomOrder } from "./random";
import { targetsOf } from "./targets";
import type { Material, Question, Target } from "./types";

/** The headword is one word of about 28, but the one that a learner needs most. */
const HEADWORD_SHARE = 0.25;

/** Its pointed form belongs to one cell and one binyan in the whole dictionary. */
function isIdentifiable({ dictionary }: Material, { verb, cell, word }: Target): boolean {
  if (cell === null) return false;
  return readingsOf(dictionary, word)
    .filter((reading) => reading.word.text === word.text && reading.place.kind !== "derived")
    .every((reading) => standsIn(reading, cell) && reading.verb.binyan === verb.binyan);
}

function canAsk(material: Material, exercise: Exercise, target: Target): boolean {
  if (exercise === "identify") return isIdentifiable(material, target);
  return exercise !== "listen" || material.hasClip(target.word.audioKey);
}

function pickTarget(
  material: Material,
  exercise: Exercise,
  verbId: string,
  asked: readonly Target[],
): Target | undefined {
  const { dictionary, items, random } = material;
  const verb = dictionary.getVerb(verbId);
  if (!verb) return undefined;
  const targets = targetsOf(dictionary, verb);
  const earlier = asked.filter((target) => target.verb.id === verbId);
  const headwordFirst =
    earlier.length === 0 &&
    (items.get(verbId)?.state === "new" || exercise === "ruHe" || random() < HEADWORD_SHARE);
  const timesAsked = ({ cell }: Target): number => earlier.filter((it) => it.cell === cell).length;
  return [...targets.slice(0, headwordFirst ? 1 : 0), ...inRandomOrder(targets, random)]
    .sort((a, b) => timesAsked(a) - timesAsked(b))
    .find((target) => canAsk(material, exercise, target));
}

/**
 * A question on the verb, about a word that is not among those `asked` while there is one.
 * Undefined if the exercise can ask about none of its words.
 */
export function makeQuestion(
  material: Material,
  exercise: Exercise,
  verbId: string,
  asked: readonly Target[] = [],
): Question | undefined {
  const target = pickTarget(material, exercise, verbId, asked);
  if (!target) return undefined;
  if (exercise === "write" || exercise === "identify") return { exercise, target };
  return { exercise, target, options: optionsFor(material, exercise, target) };
}

/** Whether Listening has anything to ask. */
export function canListen({ dictionary, items, hasClip }: Material): boolean {
  return [...items.keys()].some((id) => {
    const verb = dictionary.getVerb(id);
    return verb && targetsOf(dictionary, verb).some(({ word }) => hasClip(word.audioKey));
  });
}
