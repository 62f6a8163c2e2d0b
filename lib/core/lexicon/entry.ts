/** Turns a lexicon line into everything that the dictionary shows for the verb. */
import {
  conjugate,
  headwordSlot,
  mainLetters,
  passiveParticiple,
  verbalNoun,
} from "../conjugation/conjugate";
import type { TableCell } from "../conjugation/conjugate";
import { parsePattern } from "../conjugation/pattern";
import type { Pattern } from "../conjugation/pattern";
import { describePeculiarity } from "../conjugation/peculiarity";
import { rootTypesOf } from "../conjugation/root-types";
import { makeDerived, makeForm } from "../dictionary/records";
import { DERIVED_TYPES } from "../dictionary/types";
import type { Derived, DerivedType, Entry, VerbForm } from "../dictionary/types";
import { finalShape, SOUNDED_HE, withoutFinalShapes } from "../hebrew/letter";
import { readPointed } from "../hebrew/read-pointed";
import { skeleton } from "../hebrew/typed-text";
import { assembleWord, writeWord } from "../hebrew/write-word";
import type { WrittenWord } from "../hebrew/written-word";
import type { LexiconLine } from "./line";
import { senseText } from "./senses";

function rootLetters({ root }: Pattern): string[] {
  return root.map((letter, at) => {
    if (letter.char === SOUNDED_HE) return "ה";
    return at === root.length - 1 ? finalShape(letter) : letter.char;
  });
}

/** A noun that the line spells out, pointed and then in full. */
function listedNoun(spellings: string): WrittenWord[] {
  const [pointed = "", plain = ""] = spellings.split(" ");
  const { text, audioKey } = writeWord(readPointed(pointed));
  if (skeleton(plain) !== skeleton(text))
    throw new Error(`"${plain}" is not the full spelling of ${text}`);
  return [assembleWord([{ role: "stem", text, plain }], audioKey)];
}

/** A participle that the line spells out in its four forms. */
function listedParticiple(spellings: string): WrittenWord[] {
  const forms = spellings.split(" ").map((word) => writeWord(readPointed(word)));
  if (forms.length !== 4) throw new Error("a participle has four forms");
  return forms;
}

function derivedWords(line: LexiconLine, pattern: Pattern, table: TableCell[]): Derived[] {
  const regular: Record<DerivedType, () => WrittenWord[]> = {
    noun: () => [verbalNoun(pattern)],
    participle: () =>
      table.filter(({ cell }) => cell.startsWith("present")).map(({ main }) => main),
    passive: () => passiveParticiple(pattern),
  };
  return DERIVED_TYPES.flatMap((type) => {
    const [translation, listed] = line[type]?.split(" = ").reverse() ?? [];
    if (!translation) return [];
    const read = type === "noun" ? listedNoun : listedParticiple;
    return [makeDerived(line.id, type, translation, listed ? read(listed) : regular[type]())];
  });
}

function tableForms(verbId: string, table: TableCell[]): VerbForm[] {
  return table.flatMap(({ cell, main, variant }) => [
    makeForm(verbId, cell, main),
    ...(variant ? [makeForm(verbId, cell, variant.word, variant.label)] : []),
  ]);
}

/** Throws with the cause if the line contradicts the rules. */
export function buildEntry(line: LexiconLine, frequencyRank: number): Entry {
  const pattern = parsePattern(line.pattern);
  const slot = headwordSlot(pattern);
  const headword = writeWord(mainLetters(pattern, slot));
  if (headword.plain !== line.headword) {
    throw new Error(
      `the rules give the headword ${headword.plain} (${headword.text}), not ${line.headword}`,
    );
  }
  const rootTypes = rootTypesOf(pattern);
  if (rootTypes.includes("irregular") && !line.note)
    throw new Error("a verb with exceptions needs a note");

  const table = conjugate(pattern);
  const [rootSource = ""] = line.pattern.split(" ");
  return {
    verb: {
      id: line.id,
      infinitive: headword.text,
      infinitivePlain: headword.plain,
      headword,
      hasInfinitive: slot === "infinitive",
      root: rootLetters(pattern),
      family: withoutFinalShapes(line.family ?? rootSource).replace(
        /([בכפ])[\u05BC\u05BF]|\u05C1/g,
        "$1",
      ),
      binyan: pattern.binyan,
      translations: line.senses.map(senseText),
      senses: line.senses,
      prepositions: line.prepositions,
      style: line.style,
      rootType: rootTypes[0] ?? "regular",
      rootTypes,
      note: line.note ?? describePeculiarity(pattern),
      frequencyRank,
      pattern: line.pattern,
    },
    forms: tableForms(line.id, table),
    derived: derivedWords(line, pattern, table),
  };
}
