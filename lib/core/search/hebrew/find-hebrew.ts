/** The order of Hebrew results. docs/search.md states it. */
import type { Bundle } from "../../dictionary/bundle";
import { placeOf } from "../../dictionary/slots";
import { isShortSpelling, slotOf } from "../form-cost";
import { completionsOf } from "../keys/key-index";
import { isOneLetterRepeated } from "../keys/near-keys";
import { byCost } from "../ranking";
import type { Hit, Ranking } from "../ranking";
import { completeForms, distantForms, formsByEar, wholeForms } from "./forms";
import { splitProclitics } from "./proclitics";
import type { Split } from "./proclitics";
import { parseHebrew } from "./query";
import type { HebrewQuery, TypedWord } from "./query";
import { rootCost, rootFamily } from "./roots";

/** A form of any rarer verb may well be a common one misspelt: לעסות for לעשות. */
const COMMON_VERBS = 1000;
/** So may a word that only begins a few others. */
const FEW_RESULTS = 8;
/** So may a short spelling, or a form behind a proclitic, that costs this much or more. */
const LIKELY_COST = 10;
/** A typo cheaper than this comes before an unfinished word behind a proclitic. */
const EARLY_COST = 13;

/** A main form in its full spelling. */
function isStandard({ detail }: Hit): boolean {
  const place = placeOf(slotOf(detail));
  return !isShortSpelling(detail) && !(place.kind === "cell" && place.variant);
}

/** A short spelling or a variant yields to a likelier reading with a proclitic: שהיה, שקנה. */
function exactAmong(forms: Hit[]): Hit[] {
  const rival = Math.min(...forms.map(({ reason, cost }) => (reason.proclitic ? cost : Infinity)));
  return forms.filter((hit) => !hit.reason.proclitic && (hit.cost < rival || isStandard(hit)));
}

/** The likeliest form's verb and the relatives that the letters spell in full, then the rest. */
function addFamily(family: Hit[], forms: Hit[], ranking: Ranking): void {
  const direct = forms.filter(({ reason }) => !reason.proclitic).sort(byCost);
  const isRelative = ({ verb }: Hit): boolean => family.some((hit) => hit.verb === verb);
  const leaders = direct.filter((hit, at) => at === 0 || (isRelative(hit) && isStandard(hit)));
  ranking.add(leaders);
  ranking.add(
    family.flatMap((relative) => {
      const own = direct.filter(({ verb }) => verb === relative.verb);
      return own.length > 0 ? own.map((hit) => ({ ...hit, cost: relative.cost })) : [relative];
    }),
  );
}

/** Returns the forms that matched. */
function addWholeWords(bundle: Bundle, { words, alone }: HebrewQuery, ranking: Ranking): Hit[] {
  const forms = words.flatMap((word) => wholeForms(bundle, word));
  const [word] = words;
  if (word && alone && !(word.pointed && forms.length > 0)) {
    const family = rootFamily(bundle, word);
    if (family.length > 0) addFamily(family, forms, ranking);
  }
  ranking.add(exactAmong(forms));
  ranking.add(forms);
  return forms;
}

/** Completes the first split that can be completed, and says whether there was one. */
function addCompletions(
  bundle: Bundle,
  word: TypedWord,
  splits: Split[],
  ranking: Ranking,
): boolean {
  const loosely = ranking.count === 0;
  return splits.some((split) => {
    const completions = completeForms(bundle, word, split, loosely);
    if (completions)
      ranking.addCompletions(completions, { kind: "form", proclitic: split.proclitic });
    return completions !== null;
  });
}

function addWords(bundle: Bundle, query: HebrewQuery, ranking: Ranking): void {
  const last = query.words[query.words.length - 1];
  if (!last) return;
  const asTyped = { proclitic: "", key: last.key };

  const forms = addWholeWords(bundle, query, ranking);
  const matched = ranking.count > 0;
  const completed = !last.closed && addCompletions(bundle, last, [asTyped], ranking);
  const best = ranking.at(0);
  if (best && (last.pointed || ranking.count > FEW_RESULTS)) return;

  const isPlain =
    best?.reason.kind === "root" ||
    forms.some((hit) => hit.cost < LIKELY_COST || (!hit.reason.proclitic && isStandard(hit)));
  if (best && isPlain && best.verb < COMMON_VERBS) return;
  const words = query.words.filter(({ key }) => !isOneLetterRepeated(key));
  if (words.length === 0) return;
  ranking.add(words.flatMap((word) => formsByEar(bundle, word, isPlain)));
  if (isPlain) return;

  // A first letter may be a proclitic by chance, so a typo is tried before the word behind it.
  const splits = matched || completed ? [] : [asTyped, ...splitProclitics(last.key)];
  const distant = words.flatMap((word) => distantForms(bundle, word));
  const isLate = ({ reason, cost }: Hit): boolean => Boolean(reason.proclitic) || cost > EARLY_COST;
  ranking.add(distant.filter((hit) => splits.length === 0 || !isLate(hit)));
  addCompletions(bundle, last, splits, ranking);
  ranking.add(distant);
}

export function findHebrew(bundle: Bundle, text: string, ranking: Ranking): void {
  const query = parseHebrew(text);
  const { root } = query;
  const roots = root && completionsOf(bundle.hebrew.roots, root.key, rootCost);
  if (!roots) return addWords(bundle, query, ranking);
  const family = rootFamily(bundle, root);
  ranking.add(family);
  if (!root.pointed || family.length === 0) ranking.addCompletions(roots, { kind: "root" });
}
