// prettier-ignore
const CYRILLIC: Record<string, string> = {
  a: "а", e: "е", i: "и", o: "о", u: "у", b: "б", v: "в", g: "г", d: "д", h: "h", z: "з", x: "х",
  t: "т", y: "й", k: "к", l: "л", m: "м", n: "н", s: "с", p: "п", f: "ф", c: "ц", r: "р", S: "ш",
  C: "ч", J: "дж", Z: "ж",
};
const AFTER_YOD: Record<string, string> = { a: "я", u: "ю" };
const STRESS = "\u0301";

function isConsonant(phoneme: string): boolean {
  return /[^aeiou]/.test(phoneme);
}

function transcribePhoneme(previous: string, phoneme: string, next: string): string {
  if (phoneme === "?") return isConsonant(previous) ? "ъ" : "";
  if (phoneme === "y" && next in AFTER_YOD)
    return isConsonant(previous) && !"lh".includes(previous) ? "ь" : "";
  if (previous === "y" && phoneme in AFTER_YOD) return AFTER_YOD[phoneme] ?? "";
  if (phoneme === "e" && (previous === "?" || !isConsonant(previous))) return "э";
  if (phoneme === "l" && (next === "" || isConsonant(next))) return "ль";
  return CYRILLIC[phoneme] ?? "";
}

/** Writes a phoneme string (see phonemes.ts) in Cyrillic, with its stress marked. */
export function transcribe(phonemes: string): string {
  const stressAt = phonemes.indexOf("'");
  const sounds = phonemes.replace("'", "");
  let text = "";
  for (let at = 0; at < sounds.length; at++) {
    text += transcribePhoneme(sounds.charAt(at - 1), sounds.charAt(at), sounds.charAt(at + 1));
    if (at === stressAt) text += STRESS;
  }
  return text;
}
