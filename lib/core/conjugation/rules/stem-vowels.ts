/** How an ending changes the vowels of the stem. */
import { isGuttural, isSheva } from "../../hebrew/letter";
import type { Draft } from "../draft";
import { hasWeakLast } from "../pattern";

function isPersonalPast({ ending }: Draft): boolean {
  return ending === "consonant" || ending === "heavy";
}

function takesLinkingO(draft: Draft): boolean {
  const { binyan, stemKind } = draft;
  const linked = binyan === "nifal" || (binyan === "paal" && stemKind === "contracted-stem");
  return linked && draft.isShort && !draft.has("doubling") && isPersonalPast(draft);
}

/** נָסוֹג → נְסוּגוֹתִי. */
export function linkingO(draft: Draft): void {
  if (!takesLinkingO(draft)) return;
  const { theme, last } = draft;
  if (theme.vowel === "holam") theme.vowel = "qubuts";
  last.vowel = "holam";
  draft.insertAfter(last, { char: "ו", vowel: null, role: "suffix", silent: true });
  if (draft.ending === "consonant") draft.stress(last);
}

/** דִּבֵּר → דִּבַּרְתִּי, הִזְמִין → הִזְמַנְתִּי. */
export function vowelToA(draft: Draft): void {
  if (hasWeakLast(draft.pattern) || takesLinkingO(draft) || draft.has("doubling")) return;
  if (isPersonalPast(draft)) draft.setThemeVowel("patah");
}

/** A long vowel shortens before ־נָה and in hifil's bare imperative: תָּקֹמְנָה, הַזְמֵן. */
export function vowelShortens(draft: Draft): void {
  if (hasWeakLast(draft.pattern)) return;
  const { theme, ending } = draft;
  const bare = ending === "none" && draft.form === "imperative" && draft.binyan === "hifil";
  if (ending !== "na" && !bare) return;
  if (theme.vowel === "hiriq") draft.setThemeVowel("tsere");
  if (theme.vowel === "qubuts" || theme.vowel === "holam") draft.setThemeVowel("holam");
}

/** כּוֹתֵב → כּוֹתֶבֶת. */
export function vowelToE(draft: Draft): void {
  const applies = draft.ending === "segolate" && draft.theme.vowel !== "holam";
  if (applies && !hasWeakLast(draft.pattern)) draft.setThemeVowel("segol");
}

/** The stress moves to the ending, and the vowel before it drops: כָּתְבָה, כּוֹתְבִים. */
export function vowelDrops(draft: Draft): void {
  const { theme, ending } = draft;
  if (hasWeakLast(draft.pattern)) return;
  if (draft.isShort && draft.binyan !== "hufal") {
    // Israelis say קָמָה with the same stress in the present as in the past.
    if (
      draft.binyan === "paal" &&
      draft.form === "present" &&
      draft.subject === "fs" &&
      !draft.has("e-present")
    ) {
      draft.stress(theme);
    }
    return;
  }
  const drops =
    ending === "vowel"
      ? theme.vowel !== "hiriq"
      : ending === "nominal" && theme.vowel === "tsere" && !draft.has("e-present");
  if (!drops) return;
  draft.setThemeVowel("mobileSheva");
  draft.stress(draft.last);
}

/** A contracted root's last letter is doubled again before a vowel: הֵגֵנָּה, מְגִנִּים. */
export function doublingReturns(draft: Draft): void {
  const { theme, last, binyan } = draft;
  if (draft.stemKind !== "contracted-stem" || !draft.isShort || binyan === "hufal") return;
  if (!last.vowel || isSheva(last.vowel) || (binyan === "hifil" && draft.form === "noun")) return;
  last.doubled = true;
  if (draft.ending !== "nominal" || last.char === "ר" || isGuttural(last)) return;
  theme.vowel = binyan === "hifil" ? "hiriq" : "patah";
}

/** A vowel two syllables before the stress fades: כְּתַבְתֶּם, מְקִימָה, כְּתוּבִים. */
export function firstVowelFades(draft: Draft): void {
  const { theme } = draft;
  const fading = draft.letters.find((letter) => letter.fades);
  if (!fading || theme.stressed || isSheva(theme.vowel)) return;
  if (fading.char === "ה" && fading.role === "prefix" && isGuttural(theme)) {
    fading.vowel = theme.vowel === "qamats" ? "segol" : "patah";
  } else {
    fading.vowel = "mobileSheva";
  }
}

/** Two shevas cannot open a word: כִּתְבִי, בַּחֲרִי, אֶהֱבִי. */
export function twoShevas(draft: Draft): void {
  const { first, theme } = draft;
  if (draft.letters[0] !== first || first === theme) return;
  if (first.vowel !== "mobileSheva" || theme.vowel !== "mobileSheva") return;
  if (!isGuttural(theme)) {
    first.vowel = "hiriq";
    first.fullYod = false;
  } else if (first.char === "א") {
    first.vowel = "segol";
    theme.vowel = "hatafSegol";
  } else {
    first.vowel = "patah";
  }
}
