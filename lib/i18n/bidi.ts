const LEFT_TO_RIGHT_MARK = "\u200E";
const RIGHT_TO_LEFT_ISOLATE = "\u2067";
const END_OF_ISOLATE = "\u2069";

/** Hebrew words with only spaces or slashes between them. A list with commas reads as Russian. */
const HEBREW_RUN = /([\u0590-\u05FF\uFB1D-\uFB4F]+(?:[ /][\u0590-\u05FF\uFB1D-\uFB4F]+)*)/;

/** A line may break after a maqaf, which would split a root. A word joiner forbids it. */
function unbreakable(hebrew: string): string {
  return hebrew.replace(/\u05BE(?=[א-ת])/g, "\u05BE\u2060");
}

export interface TextRun {
  text: string;
  hebrew: boolean;
}

/** Splits a sentence by script, each Hebrew run carrying the controls that isolate it. */
export function isolatedRuns(sentence: string): TextRun[] {
  return sentence.split(HEBREW_RUN).map((text, index, parts) => {
    const hebrew = index % 2 === 1;
    if (hebrew) return { text: RIGHT_TO_LEFT_ISOLATE + unbreakable(text) + END_OF_ISOLATE, hebrew };
    // Android takes a line's direction from its first letter.
    const startsWithHebrew = index === 0 && parts.length > 1 && !/[a-zа-яё]/i.test(text);
    return { text: startsWithHebrew ? LEFT_TO_RIGHT_MARK + text : text, hebrew };
  });
}

/** Keeps Hebrew from reordering the punctuation and words of the sentence around it. */
export function isolateHebrew(sentence: string): string {
  return isolatedRuns(sentence)
    .map((run) => run.text)
    .join("");
}
