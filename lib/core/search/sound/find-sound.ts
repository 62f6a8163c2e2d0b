/** Finds forms by how they sound. */
import type { Bundle } from "../../dictionary/bundle";
import { formCost } from "../form-cost";
import { completionsOf, postingsOf } from "../keys/key-index";
import type { Posting } from "../keys/key-index";
import { isOneLetterRepeated, keysOneTypoAway, rewrittenKeys } from "../keys/near-keys";
import type { NearKey } from "../keys/near-keys";
import type { Hit, Ranking, Reason } from "../ranking";
import { MIN_UNFINISHED_LENGTH, SOUND_REWRITES, spokenPlainly, typedSounds } from "./sound-keys";

const MAX_WORDS = 4;
const MAX_LENGTH = 30;
/** Shorter words get one uncertain letter and no typo, or any short word would match. */
const LONG_WORD = 6;
/** Reading a letter as another sound, or adding an h, is allowed but less likely. */
const REREADING_COST = 1;
const UNCERTAIN_LETTER_COST = 3;

export interface SoundMatches {
  exact: () => Hit[];
  unfinished: () => Hit[];
  approximate: () => Hit[];
}

function soundHit(posting: Posting, reason: Reason, key: string, extraCost: number): Hit {
  return { ...posting, cost: formCost(posting) + extraCost, reason, key };
}

export function matchSounds(bundle: Bundle, text: string): SoundMatches {
  const { sounds } = bundle;
  const typed = (isOneLetterRepeated(text) ? [] : typedSounds(text)).slice(0, MAX_WORDS);
  const words = (typed.length > 1 ? [typed.join(""), ...typed] : typed).filter(
    (word) => word.length <= MAX_LENGTH && /[aeiouI]/.test(word),
  );
  const readingsOf = (word: string, budget: number): NearKey[] =>
    rewrittenKeys(sounds.whole.keys, word, SOUND_REWRITES, budget).map((near) => ({
      ...near,
      cost:
        near.cost * UNCERTAIN_LETTER_COST + (near.key === spokenPlainly(word) ? 0 : REREADING_COST),
    }));
  const hitsOf = (keys: NearKey[], reason: Reason): Hit[] =>
    keys
      .filter(({ whole }) => whole)
      .flatMap(({ key, cost }) =>
        postingsOf(sounds, key).map((posting) => soundHit(posting, reason, key, cost)),
      );

  function complete({ key, cost }: NearKey): Hit[] {
    const completions = completionsOf(sounds, key, formCost);
    const reason = { kind: "sound", unfinished: true } as const;
    if (!completions) return [];
    return Array.from({ length: completions.count }, (_, at) =>
      soundHit(completions.at(at), reason, `${key}…`, cost),
    );
  }

  function guess(word: string): NearKey[] {
    if (spokenPlainly(word).length < LONG_WORD) return readingsOf(word, 1);
    const near = readingsOf(word, 2).filter(({ whole }) => whole);
    if (near.length > 0) return near;
    return keysOneTypoAway(sounds.whole.keys, spokenPlainly(word));
  }

  const readings = words.map((word) => readingsOf(word, 0));
  const last = spokenPlainly(words[words.length - 1] ?? "");
  return {
    exact: () => hitsOf(readings.flat(), { kind: "sound" }),
    unfinished: () =>
      last.length < MIN_UNFINISHED_LENGTH
        ? []
        : (readings[words.length - 1] ?? []).flatMap(complete),
    approximate: () => hitsOf(words.flatMap(guess), { kind: "sound", approximate: true }),
  };
}

/** The order of results for Latin text. */
export function findSound(bundle: Bundle, text: string, ranking: Ranking): void {
  const sounds = matchSounds(bundle, text);
  ranking.add(sounds.exact());
  const matched = ranking.count > 0;
  ranking.add(sounds.unfinished());
  if (!matched) ranking.add(sounds.approximate());
}
