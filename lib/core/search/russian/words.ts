/** Russian text as keys, the same for glosses and for queries. */

/** Latin letters that stand in Russian words, mostly to carry a stress mark: читáть. */
// prettier-ignore
const LOOKALIKES: Record<string, string> = { a: "а", c: "с", e: "е", o: "о", p: "р", x: "х", y: "у" };

/** Words that carry no meaning of their own beside another word. */
const LIGHT_WORD = new RegExp(
  "^(в|во|на|с|со|к|ко|о|об|обо|у|по|за|из|от|до|для|при|про|под|над|без|и|или|а|бы|же|ли|чтобы" +
    "|давай|давайте|пожалуйста" +
    "|я|ты|он|она|оно|мы|вы|они|меня|мне|тебя|тебе|его|ему|ее|ей|нас|нам|вас|вам|их|им|это" +
    "|кто|кого|кому|кем|ком|что|чего|чему|чем|либо|нибудь|то|разг|книжн|перен" +
    "|быть|был[аои]?|буд(у|ешь|ет|ем|ете|ут|ь|ьте))$",
);

/** Lower case, е for ё, and no stress marks. The breve of й stays. */
export function russianWords(text: string): string[] {
  const lower = text.toLowerCase();
  const plain = /[^ -@а-я]/.test(lower)
    ? lower
        .normalize("NFD")
        .replace(/и\u0306/g, "й")
        .replace(/[\u0300-\u036F]/g, "")
        .replace(/[a-z]/g, (letter) => LOOKALIKES[letter] ?? letter)
    : lower;
  return (plain.match(/[а-яa-z]+/g) ?? []).filter((word) => /[а-я]/.test(word));
}

export function isLightWord(word: string): boolean {
  return LIGHT_WORD.test(word);
}

/** The words that matter, or all of them if none does: «быть» alone is a verb. */
export function significantWords(text: string): string[] {
  const words = russianWords(text);
  const significant = words.filter((word) => !isLightWord(word));
  return significant.length > 0 ? significant : words;
}

const ADJECTIVE_ENDING = /(?:[ая]я|[оеыи]е|[ое]го|[ое]му|[оеыи]м|[ое]й|[ую]ю|[ыи]х|[ыи]ми)(ся)?$/;

/** Long adjectives and participles are indexed in one form: «читающего» is under «читающий». */
export function adjectiveHeadwords(word: string): string[] {
  if (!ADJECTIVE_ENDING.test(word)) return [];
  // «посвящёным» is a misspelt participle, not the noun «посвящений».
  const endings = /ы(е|м|х|ми)$/.test(word) ? ["ый", "ой"] : ["ый", "ий", "ой"];
  return endings.map((ending) => word.replace(ADJECTIVE_ENDING, `${ending}$1`));
}

// prettier-ignore
const VERB_PREFIXES = [
  "по", "за", "про", "на", "вы", "до", "пере", "при", "под", "от", "раз", "рас", "из", "ис", "об",
  "с", "у", "о", "в",
];
const MIN_STEM_LENGTH = 4;

/** Verbs one step away: «поработать» gives «работать», and «читаться» gives «читать». */
export function simplerVerbs(word: string): string[] {
  const stems = VERB_PREFIXES.filter((prefix) => word.startsWith(prefix)).map((prefix) =>
    word.slice(prefix.length).replace(/^ъ/, ""),
  );
  return [...stems, word.replace(/с[яь]$/, "")].filter(
    (stem) => stem !== word && stem.length >= MIN_STEM_LENGTH,
  );
}
