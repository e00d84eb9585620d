import fs from 'node:fs';
import path from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { systemRequestSchema } from '@/lib/system-search/system-request';

const MODULE_DIRECTORY = path.join(__dirname, '../../modules/system-search');

function readModuleFile(relativePath) {
  return fs.readFileSync(path.join(MODULE_DIRECTORY, relativePath), 'utf8');
}

const SWIFT_PATHS = fs
  .readdirSync(MODULE_DIRECTORY, { recursive: true })
  .filter((relativePath) => relativePath.endsWith('.swift'));
const ALL_SWIFT = SWIFT_PATHS.map(readModuleFile).join('\n');
const MODULE_SWIFT = readModuleFile('ios/SystemSearchModule.swift');
const INTENTS_SWIFT = readModuleFile('app-intents/JobIntents.swift');
const MODULE_TYPESCRIPT = readModuleFile('index.ts');
const MODULE_CONFIG = JSON.parse(readModuleFile('expo-module.config.json')).apple;

registerDynamicLanguage({ swift });

/** The parser reports unexpected tokens as ERROR nodes and missing tokens as empty leaves. */
function findSyntaxErrors(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [`line ${node.range().start.line + 1}: ${node.kind()}`];
  }
  return node.children().flatMap(findSyntaxErrors);
}

/** Returns the first group of each match, sorted. Throws without one, so no comparison is vacuous. */
function findCaptures(source, pattern) {
  const captures = [...source.matchAll(pattern)].map(([, capture]) => capture);
  if (captures.length === 0) throw new Error(`No match for pattern ${pattern}`);
  return captures.sort();
}

test.each(SWIFT_PATHS)('parses %s without a syntax error', (relativePath) => {
  expect(findSyntaxErrors(parse('swift', readModuleFile(relativePath)).root())).toEqual([]);
});

test('detects a missing brace as a syntax error', () => {
  expect(findSyntaxErrors(parse('swift', MODULE_SWIFT.replace('}', '')).root())).not.toEqual([]);
});

test('declares the module class that the module config names', () => {
  expect(findCaptures(ALL_SWIFT, /public class (\w+): Module /g)).toEqual(MODULE_CONFIG.modules);
});

test('declares the subscriber class that the module config names', () => {
  expect(findCaptures(ALL_SWIFT, /public class (\w+): ExpoAppDelegateSubscriber /g)).toEqual(
    MODULE_CONFIG.appDelegateSubscribers,
  );
});

test('imports the pod by its podspec name in the App Intents', () => {
  expect(findCaptures(INTENTS_SWIFT, /internal import (\w+)/g)).toEqual(
    findCaptures(readModuleFile('ios/SystemSearch.podspec'), /s\.name +=\s'(\w+)'/g),
  );
});

test('registers the module name that TypeScript loads', () => {
  expect(findCaptures(MODULE_SWIFT, /\bName\("(\w+)"\)/g)).toEqual(
    findCaptures(MODULE_TYPESCRIPT, /requireOptionalNativeModule<\w+>\('(\w+)'\)/g),
  );
});

test('defines the functions that TypeScript declares', () => {
  expect(findCaptures(MODULE_SWIFT, /AsyncFunction\("(\w+)"\)/g)).toEqual(
    findCaptures(MODULE_TYPESCRIPT, /(\w+)\(.*\): Promise</g),
  );
});

test.each(['Events', 'sendEvent'])('passes %s the event that TypeScript declares', (callee) => {
  expect(findCaptures(MODULE_SWIFT, new RegExp(`${callee}\\("(\\w+)"\\)`, 'g'))).toEqual(
    findCaptures(MODULE_TYPESCRIPT, /eventName: '(\w+)'/g),
  );
});

test('reads the item fields that TypeScript declares', () => {
  expect(findCaptures(MODULE_SWIFT, /@Field var (\w+)/g)).toEqual(
    findCaptures(MODULE_TYPESCRIPT, /^ {2}(\w+): string;/gm),
  );
});

test('stores each request type with the keys that TypeScript parses', () => {
  const storedRequests = findCaptures(ALL_SWIFT, /storeRequest\(\[(.+)\]\)/g).map((literal) => [
    findCaptures(literal, /"type": "(\w+)"/g)[0],
    findCaptures(literal, /"(\w+)":/g),
  ]);
  const parsedRequests = systemRequestSchema.options.map(({ shape }) => [
    shape.type.value,
    Object.keys(shape).sort(),
  ]);

  expect(Object.fromEntries(storedRequests)).toEqual(Object.fromEntries(parsedRequests));
});

test('provides an App Shortcut for each intent', () => {
  expect(findCaptures(INTENTS_SWIFT, /intent: (\w+)\(\)/g)).toEqual(
    findCaptures(INTENTS_SWIFT, /struct (\w+): AppIntent /g),
  );
});

test('names the app in every Siri phrase', () => {
  const phraseLists = findCaptures(INTENTS_SWIFT, /phrases: \[([^\]]+)\]/g).join();

  const phrases = findCaptures(phraseLists, /"([^"]+)"/g);

  expect(phrases.filter((phrase) => !phrase.includes('\\(.applicationName)'))).toEqual([]);
});
