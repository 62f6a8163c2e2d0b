import type { Letter, Vowel } from "../hebrew/letter";
import { endingOf, personalPrefix } from "./endings";
import type { Ending, EndingKind, Target } from "./endings";
import type { Binyan } from "./grammar";
import { isHollow } from "./pattern";
import type { ClassWord, Pattern } from "./pattern";
import { stemKind, stemTemplate } from "./stems";
import type { Form, StemKind } from "./stems";
import { fillTemplate } from "./template";
import type { Fillings, TemplateLetter } from "./template";

function rootFillings(pattern: Pattern): Fillings {
  const { root, classes } = pattern;
  const opening = classes.has("cluster") ? 2 : 1;
  const last = root.slice(-1);
  return {
    1: root.slice(0, opening),
    2: isHollow(pattern) ? last : root.slice(opening, -1),
    3: last,
  };
}

/** A form while it is being built: its letters, and the edits that rules make to them. */
export class Draft {
  readonly binyan: Binyan;
  readonly form: Form;
  readonly subject: string;
  readonly stemKind: StemKind;
  readonly ending: EndingKind;
  readonly letters: TemplateLetter[];
  /** The first and last root letters, and the one whose vowel changes with the ending. */
  readonly first: Letter;
  readonly theme: Letter;
  readonly last: Letter;
  private readonly prefixTemplate: string;
  private readonly endingTemplate: string;

  /** Starts as the bare stem. */
  constructor(
    readonly pattern: Pattern,
    target: Target,
  ) {
    const ending: Ending = endingOf(pattern, target);
    const [stem = "", prefix = ""] = stemTemplate(pattern, target.form).split("|").reverse();
    this.binyan = pattern.binyan;
    this.form = target.form;
    this.subject = target.subject;
    this.stemKind = stemKind(pattern, target.form);
    this.ending = ending.kind;
    this.endingTemplate = ending.template;
    this.prefixTemplate = prefix;
    this.letters = fillTemplate(stem, "stem", rootFillings(pattern));

    const radicals = this.letters.filter((letter) => letter.radical);
    const [last, theme] = radicals.slice(-2).reverse();
    if (!radicals[0] || !theme || !last) throw new Error("a stem needs two root letters");
    this.first = radicals[0];
    this.theme = theme;
    this.last = last;
    this.stress(theme);
    if (this.stemKind === "hollow-stem") for (const letter of this.letters) letter.radical = true;
  }

  attachPrefix(): void {
    const char = personalPrefix(this.subject);
    const prefix = fillTemplate(this.prefixTemplate, "prefix", { P: [{ char }] });
    const [opening] = prefix;
    if (opening?.char === "א" && opening.vowel === "hiriq") opening.vowel = "segol";
    this.letters.unshift(...prefix);
  }

  attachEnding(): void {
    const [joint, ...ending] = fillTemplate(this.endingTemplate, "suffix", {});
    this.last.vowel = joint?.vowel ?? null;
    this.letters.push(...ending);
    if (this.ending === "nominal") this.stress(this.last);
    if (this.ending === "heavy" && ending[0]) this.stress(ending[0]);
  }

  has(word: ClassWord): boolean {
    return this.pattern.classes.has(word);
  }

  /** Hollow and contracted stems have one syllable, which starts with the first root letter. */
  get isShort(): boolean {
    return this.theme === this.first;
  }

  before(letter: Letter): Letter | undefined {
    return this.letters[this.letters.indexOf(letter) - 1];
  }

  after(letter: Letter): Letter | undefined {
    return this.letters[this.letters.indexOf(letter) + 1];
  }

  remove(letter: Letter): void {
    this.letters.splice(this.letters.indexOf(letter), 1);
  }

  insertAfter(letter: Letter, added: Letter): void {
    this.letters.splice(this.letters.indexOf(letter) + 1, 0, added);
  }

  stress(stressed: Letter): void {
    for (const letter of this.letters) letter.stressed = letter === stressed;
  }

  /** Gives the theme letter another vowel, without the ו or י that showed the old one. */
  setThemeVowel(vowel: Vowel | null): void {
    const next = this.after(this.theme);
    if (next?.silent && next !== this.last) this.remove(next);
    this.theme.vowel = vowel;
  }
}
