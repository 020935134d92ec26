import has from "lodash/has";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { translations } from "../../locales";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");
const SOURCE_DIRECTORIES = ["components", "exports", "hooks", "navigation", "screens", "utils"];
// The first argument of a call of t(), up to any nested call, and the quoted dotted keys within it.
const KEY_ARGUMENT_PATTERN = /\bt\(([^(),`]*)/g;
const KEY_PATTERN = /(?<=")\w+(?:\.\w+)+(?=")/g;

function listSourcePaths(directory) {
  const absoluteDirectory = path.join(PROJECT_DIRECTORY, directory);
  return readdirSync(absoluteDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith(".js"))
    .map((fileName) => path.join(absoluteDirectory, fileName));
}

function listLiteralKeys(source) {
  return [...source.matchAll(KEY_ARGUMENT_PATTERN)].flatMap(([, argument]) => argument.match(KEY_PATTERN) ?? []);
}

test("finds the keys of plain and conditional calls", () => {
  const source = 't("common.save"); t(isOpen ? "days.open" : "days.closed", { count }); split("a.b");';

  expect(listLiteralKeys(source)).toEqual(["common.save", "days.open", "days.closed"]);
});

test.each(SOURCE_DIRECTORIES)("has an English text for every literal key in %s/", (directory) => {
  const keys = listSourcePaths(directory).flatMap((sourcePath) => listLiteralKeys(readFileSync(sourcePath, "utf8")));

  expect(keys.filter((key) => !has(translations.en, key))).toEqual([]);
});
