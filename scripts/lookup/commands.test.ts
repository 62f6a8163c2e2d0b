import { execFileSync } from "node:child_process";

import { dictionary } from "@/lib/device/bundled-dictionary";

function run(command: string, input = ""): string[] {
  const options = { input, shell: true, encoding: "utf8", stdio: "pipe" } as const;
  return execFileSync(`npm run -s ${command}`, options).trimEnd().split("\n");
}

const writeId = dictionary.search("לכתוב").idAt(0);

it("prints one array of ids for every line of input", () => {
  const queries = ["כתב\r", "", "zzz", "ל".repeat(201), "писать"];
  const answers = run("lookup -- --json", queries.join("\n")).map(
    (line) => JSON.parse(line) as string[],
  );
  const firstVerb = dictionary.search("").idAt(0);
  expect(answers.map(([id]) => id)).toEqual([writeId, firstVerb, undefined, undefined, writeId]);
  expect(answers[1]).toHaveLength(50);
});

it("prints the results and the first one's table for a person", () => {
  const lines = run("lookup -- כתב");
  expect(lines[0]).toContain(writeId);
  expect(lines).toContainEqual(expect.stringMatching(/^past\.1s .*כתבתי$/));
});

it("exports a verb on each line, and stops quietly when the reader does", () => {
  const [id = ""] = dictionary.listVerbIds();
  const [line = ""] = run("export-dictionary | head -n 1");
  expect(JSON.parse(line)).toMatchObject({
    ...dictionary.getVerb(id),
    forms: dictionary.getForms(id),
    derived: dictionary.getRelated(id).derived,
  });
});
