/**
 * How Israelis say a word, one character per phoneme: the vowels `a e i o u`, with `'` before the
 * stressed one, and the consonants `b d f g h k l m n p r s t v y z`, `x` (ח), `c` (צ), `S` (שׁ),
 * `C` (צ׳), `J` (ג׳), `Z` (ז׳) and `?` (א or ע inside a word).
 */
import { hasDagesh, isSheva, SOUNDED_HE } from "./letter";
import type { Letter, Vowel } from "./letter";

// prettier-ignore
const CONSONANTS: Record<string, string> = {
  א: "?", ב: "v", ג: "g", ד: "d", ה: "h", ו: "v", ז: "z", ח: "x", ט: "t", י: "y", כ: "x", ל: "l",
  מ: "m", נ: "n", ס: "s", ע: "?", פ: "f", צ: "c", ק: "k", ר: "r", ש: "S", ת: "t",
  "שׂ": "s", "ג׳": "J", "ז׳": "Z", "צ׳": "C", [SOUNDED_HE]: "h",
};
const HARD_CONSONANTS: Record<string, string> = { ב: "b", כ: "k", פ: "p" };

// prettier-ignore
const VOWELS: Record<Vowel, string> = {
  patah: "a", qamats: "a", hatafPatah: "a", furtive: "a", segol: "e", tsere: "e", hatafSegol: "e",
  hiriq: "i", holam: "o", qamatsQatan: "o", hatafQamats: "o", qubuts: "u", sheva: "", mobileSheva: "",
};

function consonantAt(letters: readonly Letter[], at: number): string {
  const letter = letters[at];
  if (!letter) return "";
  if (letter.silent) {
    // The root's י of הֵיטִיב is heard, unlike that of נִבְנֵיתִי.
    const previous = letters[at - 1];
    return letter.char === "י" && previous?.role === "prefix" && previous.vowel === "tsere"
      ? "y"
      : "";
  }
  const hard = hasDagesh(letter, letters[at - 1]) ? HARD_CONSONANTS[letter.char] : undefined;
  return hard ?? CONSONANTS[letter.char] ?? "";
}

/** What is heard of a sheva: a vowel only where the consonants could not be said without one. */
function shevaSound(letters: readonly Letter[], at: number, letter: Letter): string {
  const previous = letters[at - 1];
  const own = consonantAt(letters, at);
  const next = consonantAt(letters, at + 1);
  const alike = own === next || /^[dt]{2}$/.test(own + next);

  if (!previous) {
    return letter.role === "prefix" || alike || /[lmnry]/.test(own) || /[?h]/.test(next) ? "e" : "";
  }
  if (letter.vowel === "mobileSheva") return alike || isSheva(previous.vowel) ? "e" : "";
  // An א or ע cannot close a syllable inside the root: שִׁעְמֵם, נֶעְדַּר.
  const insideRoot = own === "?" && letters[at + 1]?.role === "stem";
  if (insideRoot) return previous.vowel === "segol" ? "e" : "a";
  return "";
}

function vowelAt(letters: readonly Letter[], at: number, letter: Letter): string {
  if (!letter.vowel) return "";
  return isSheva(letter.vowel) ? shevaSound(letters, at, letter) : VOWELS[letter.vowel];
}

export function pronounce(letters: readonly Letter[]): string {
  return letters
    .map((letter, at) => {
      const consonant = consonantAt(letters, at);
      if (letter.vowel === "furtive") return consonant === "x" ? "ax" : "a";
      const vowel = vowelAt(letters, at, letter);
      const mute =
        (consonant === "?" && (at === 0 || !vowel)) || (letter.char === SOUNDED_HE && !vowel);
      return (mute ? "" : consonant) + (letter.stressed ? "'" : "") + vowel;
    })
    .join("");
}
