/** Roots whose last letter is weak, guttural, or the same as the ending's first. */
import { needsPatah } from "../../hebrew/letter";
import type { Vowel } from "../../hebrew/letter";
import type { Draft } from "../draft";
import { hasWeakLast } from "../pattern";

/** Whether a final weak letter shows as a consonant י: קָנוּי, קְנִיָּה, כִּסּוּי, הַפְנָיָה. */
function showsYod({ form, binyan }: Draft): boolean {
  return form === "passive" || (form === "noun" && binyan !== "nifal" && binyan !== "hitpael");
}

function silenceLast(draft: Draft, char: string, themeVowel: Vowel): void {
  draft.setThemeVowel(themeVowel);
  Object.assign(draft.last, { char, vowel: null, silent: true });
}

/** With no ending, the tense shows in the last vowel: קָנָה, קוֹנֶה, יִקְנֶה, קְנֵה. */
export function heIsSilent(draft: Draft): void {
  const { form } = draft;
  if (!hasWeakLast(draft.pattern) || draft.ending !== "none") return;
  if (form === "infinitive" || showsYod(draft)) return;
  silenceLast(draft, "ה", form === "past" ? "qamats" : form === "imperative" ? "tsere" : "segol");
}

/** לִקְנוֹת. */
export function heToOt(draft: Draft): void {
  if (!hasWeakLast(draft.pattern) || draft.form !== "infinitive") return;
  draft.setThemeVowel("holam");
  draft.remove(draft.last);
  draft.letters.push(
    { char: "ו", vowel: null, role: "suffix", silent: true },
    { char: "ת", vowel: null, role: "suffix" },
  );
}

/** קָנִיתִי, נִבְנֵיתִי, תִּקְנֶינָה, נִבְנֵית, קָנוּי. */
export function heToYod(draft: Draft): void {
  if (!hasWeakLast(draft.pattern)) return;
  const { ending, binyan, last } = draft;
  if (showsYod(draft)) {
    last.char = "י";
    if (binyan === "paal" && draft.form === "noun") {
      draft.setThemeVowel("hiriq");
      last.doubled = true;
    }
  } else if (ending === "consonant" || ending === "heavy") {
    silenceLast(draft, "י", binyan === "paal" || binyan === "piel" ? "hiriq" : "tsere");
  } else if (ending === "na" || ending === "segolate") {
    silenceLast(draft, "י", ending === "na" ? "segol" : "tsere");
  }
}

function isPastShe({ form, subject }: Draft): boolean {
  return form === "past" && subject === "3fs";
}

/** קָנְתָה. */
export function heToTav(draft: Draft): void {
  if (!hasWeakLast(draft.pattern) || !isPastShe(draft)) return;
  draft.setThemeVowel("mobileSheva");
  Object.assign(draft.last, { char: "ת", role: "suffix", radical: false });
  draft.stress(draft.last);
}

/** קָנוּ, תִּקְנִי, קוֹנִים. */
export function heDrops(draft: Draft): void {
  const { ending, theme, last } = draft;
  if (!hasWeakLast(draft.pattern) || (ending !== "vowel" && ending !== "nominal")) return;
  if (isPastShe(draft) || showsYod(draft)) return;
  draft.setThemeVowel(last.vowel);
  draft.remove(last);
  draft.stress(theme);
}

function vowelBeforeAlef(draft: Draft): Vowel {
  const { ending, theme } = draft;
  if (ending === "segolate") return "tsere";
  if (ending === "na") return theme.vowel === "holam" ? "holam" : "segol";
  if (ending === "none") return theme.vowel === "patah" ? "qamats" : (theme.vowel ?? "qamats");
  return draft.binyan === "paal" && !draft.has("e-past") ? "qamats" : "tsere";
}

/** An א with no vowel of its own is silent: מָצָא, מָצָאתִי, מִלֵּאתִי, מוֹצֵאת. */
export function lastAlefIsSilent(draft: Draft): void {
  const { last, ending } = draft;
  if (last.char !== "א") return;
  if (ending === "none") {
    draft.theme.vowel = vowelBeforeAlef(draft);
    last.silent = true;
  } else if (last.vowel === "sheva" || ending === "segolate") {
    silenceLast(draft, "א", vowelBeforeAlef(draft));
  }
}

/** ח, ע and a sounded ה must follow an *a*: שׁוֹמַעַת, יִשָּׁמַע, שׁוֹמֵעַ. */
export function lastGuttural(draft: Draft): void {
  const { theme, last, ending, binyan } = draft;
  if (!needsPatah(last)) return;
  if (ending === "segolate") {
    if (theme.vowel !== "holam") draft.setThemeVowel("patah");
    last.vowel = "patah";
  } else if (ending === "na") {
    draft.setThemeVowel("patah");
  } else if (ending === "none") {
    const givesWay =
      binyan === "nifal" || (binyan === "hifil" && draft.stemKind !== "contracted-stem");
    if (theme.vowel === "tsere" && givesWay && !draft.has("long-e")) theme.vowel = "patah";
    if (theme.vowel !== "patah" && theme.vowel !== "qamats") last.vowel = "furtive";
  }
}

/** A last ת or נ merges with the same letter in the ending: כָּרַתִּי, הֵבַנּוּ. */
export function lastLetterMerges(draft: Draft): void {
  const { last } = draft;
  const next = draft.after(last);
  if (last.vowel !== "sheva" || next?.char !== last.char) return;
  draft.remove(last);
  next.doubled = true;
}
