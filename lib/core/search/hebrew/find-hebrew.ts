/** The order of Hebrew results. docs/search.md states it. */
import type { Bundle } from "../../dictionary/bundle";
import { placeOf } from "../../dictionary/slots";
import { isShortSpelling, RARE_FORM_COST, slotOf } from "../form-cost";
import { completionsOf, keysFrom } from "../keys/key-index";
import { byCost } from "../ranking";
import type { Hit, Ranking } from "../ranking";
import { completeForms, distantForms, formsByEar, wholeForms } from "./forms";
import { splitProclitics } from "./proclitics";
import { parseHebrew } from "./query";
import type { HebrewQuery, TypedWord } from "./query";
import { rootCost, rootFamily } from "./roots";

/** With more results than this, the word is more likely unfinished than misspelt. */
const FEW_RESULTS = 8;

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

/** A proclitic is split off only where the word as typed matches nothing. */
function addCompletions(bundle: Bundle, word: TypedWord, matched: boolean, ranking: Ranking): void {
  const whole = { proclitic: "", key: word.key };
  for (const split of matched ? [whole] : [whole, ...splitProclitics(word.key)]) {
    const completions = completeForms(bundle, word, split, !matched);
    if (!completions) continue;
    ranking.addCompletions(completions, { kind: "form", proclitic: split.proclitic });
    return;
  }
}

function addWords(bundle: Bundle, { words, alone }: HebrewQuery, ranking: Ranking): void {
  const last = words[words.length - 1];
  if (!last) return;
  const pointed = words.some((word) => word.pointed);
  const forms = words.flatMap((word) => wholeForms(bundle, word));
  const family = alone && !(pointed && forms.length > 0) ? rootFamily(bundle, last) : [];
  if (family.length > 0) addFamily(family, forms, ranking);
  ranking.add(exactAmong(forms));
  ranking.add(forms);

  const matched = ranking.count > 0;
  const unfinished = !last.closed && keysFrom(bundle.hebrew.forms, last.key) !== null;
  if (unfinished) addCompletions(bundle, last, matched, ranking);

  const settled = family.length > 0 || forms.some(({ cost }) => pointed || cost < RARE_FORM_COST);
  if (settled || ranking.count > FEW_RESULTS) return;
  ranking.add(words.flatMap((word) => formsByEar(bundle, word)));
  if (matched || unfinished) return;
  addCompletions(bundle, last, false, ranking);
  ranking.add(words.flatMap((word) => distantForms(bundle, word)));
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
