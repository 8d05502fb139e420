import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

// A relative path in this module starts at PROJECT_DIRECTORY.

export function readText(filePath: string): string {
  return readFileSync(path.resolve(PROJECT_DIRECTORY, filePath), 'utf8');
}

export function hasFile(filePath: string): boolean {
  return existsSync(path.resolve(PROJECT_DIRECTORY, filePath));
}

/** Recursive. Each result starts with `directory`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(path.resolve(PROJECT_DIRECTORY, directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .map(entry => path.join(directory, entry))
    .filter(filePath => pattern.test(filePath));
}

/** Returns the distinct values of the first capture group of a global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].flatMap(match => match[1] ?? []))];
}
