/** The order of results for Cyrillic text. docs/search.md states it. */
import type { Bundle } from "../../dictionary/bundle";
import { completionsOf } from "../keys/key-index";
import type { Ranking } from "../ranking";
import { matchSounds } from "../sound/find-sound";
import { isEverydaySense, lengthOf, senseCost } from "./sense-cost";
import {
  continuedBy,
  guessedPostings,
  inOneGloss,
  senseHits,
  wholeSenses,
  wordPostings,
} from "./senses";
import { significantWords } from "./words";

const MAX_WORDS = 8;
const NEGATION = "не";
const FOR_A_WHILE = "по";
/** No transcription is spelt like this. */
const RUSSIAN_SPELLING = /[ыщ]|[тчаеияуо]ь$|ть?ся$/;
const EXACT = { kind: "sense" } as const;
const UNFINISHED = { kind: "sense", unfinished: true } as const;
const APPROXIMATE = { kind: "sense", approximate: true } as const;

function addWord(bundle: Bundle, word: string, ranking: Ranking): void {
  ranking.add(senseHits(wordPostings(bundle, word), EXACT));
  const completions = completionsOf(bundle.russian, word, senseCost);
  if (completions) ranking.addCompletions(completions, EXACT);
  // «почитать» and «поесть» are mostly «читать» and «есть», whatever else a gloss makes of them.
  const best = ranking.at(0)?.details[0];
  if (word.startsWith(FOR_A_WHILE) && best !== undefined && !isEverydaySense(best)) {
    const plainVerb = wholeSenses(wordPostings(bundle, word.slice(FOR_A_WHILE.length)));
    ranking.add(
      senseHits(
        plainVerb.filter(({ detail }) => isEverydaySense(detail)),
        APPROXIMATE,
      ),
    );
  }
}

/** «не хватает» is a sense of its own, while «не знает» is only «знать» negated. */
function addNegativeSenses(bundle: Bundle, words: string[], ranking: Ranking): void {
  const postings = inOneGloss(words.map((word) => wordPostings(bundle, word)));
  const whole = postings.filter(({ detail }) => lengthOf(detail) <= words.length);
  ranking.add(senseHits(whole, EXACT, words.length));
}

function addPhrase(bundle: Bundle, words: string[], ranking: Ranking): void {
  const postings = words.map((word) => wordPostings(bundle, word));
  ranking.add(senseHits(inOneGloss(postings), EXACT, words.length));
  const started = inOneGloss(postings.slice(0, -1));
  const continued = continuedBy(bundle, started, words[words.length - 1] ?? "");
  ranking.add(senseHits(continued, UNFINISHED, words.length));
}

/** The phrase with its unknown words corrected, then each word that is a verb's sense on its own. */
function addPartsOfPhrase(bundle: Bundle, words: string[], ranking: Ranking): void {
  const known = words.map((word) => wordPostings(bundle, word));
  const postings = words.map((word, at) =>
    known[at]?.length || ranking.count > 0
      ? (known[at] ?? [])
      : guessedPostings(bundle, word).flat(),
  );
  const recognised = postings.filter((ofWord) => ofWord.length > 0);
  if (recognised.length > 1)
    ranking.add(senseHits(inOneGloss(recognised), APPROXIMATE, words.length));
  for (const ofWord of [...known, ...(ranking.count > 0 ? [] : postings)])
    ranking.add(senseHits(wholeSenses(ofWord), APPROXIMATE));
}

export function findRussian(bundle: Bundle, text: string, ranking: Ranking): void {
  const typed = [...new Set(significantWords(text))].slice(0, MAX_WORDS);
  const words = typed.length > 1 ? typed.filter((one) => one !== NEGATION) : typed;
  if (words.length < typed.length) addNegativeSenses(bundle, typed, ranking);
  const [word = ""] = words;
  if (words.length > 1) addPhrase(bundle, words, ranking);
  else addWord(bundle, word, ranking);
  const isRussian = ranking.count > 0;

  const sounds = matchSounds(bundle, text);
  if (words.length > 1) {
    // «ани роца» is a transcription, but «читать нога» has a real Russian verb.
    const hasRussianWord = words.some((one) => wordPostings(bundle, one).length > 0);
    if (!hasRussianWord) ranking.add(sounds.exact());
    addPartsOfPhrase(bundle, words, ranking);
  }
  const addGuesses = (): void => {
    for (const guesses of words.length === 1 ? guessedPostings(bundle, word) : [])
      ranking.add(senseHits(guesses, APPROXIMATE));
  };
  const looksRussian = RUSSIAN_SPELLING.test(word);
  if (!isRussian && looksRussian) addGuesses();
  ranking.add(sounds.exact());
  if (isRussian) return;
  const matched = ranking.count > 0;
  ranking.add(sounds.unfinished());
  if (matched || looksRussian) return;
  addGuesses();
  ranking.add(sounds.approximate());
}
