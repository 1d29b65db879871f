import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { NATIVE_LIBRARIES, TERMS_TAKEN_FROM } from './native-libraries.mts';
import { shippedPackages, type Package } from './packages.mts';

const APP_FOLDER = join(import.meta.dirname, '../../apps/mobile');
export const LICENCES_PATH = join(APP_FOLDER, 'src/features/about/licences.json');

const FONT_SCOPE = '@expo-google-fonts/';
/** The packages with Skia's phone binaries lack its licence. Its web build has it. */
const SKIA_PACKAGE = 'canvaskit-wasm';
/** Where the terms of the MIT, ISC, BSD and Open Font licences begin, after the copyright notice. */
const START_OF_TERMS =
  /Permission is hereby granted|Permission to use|Redistribution and use|This Font Software/;

/** JSZip offers the GPL after MIT. Ramak uses it under MIT. */
const UNUSED_ALTERNATIVE = /\nGPL version 3\n.*/s;

interface Credit {
  name: string;
  licence: string;
  notice: string;
  terms: string;
}

/** The text of licences.json, with a line for each credit. Terms that several share are stored once. */
export function collectLicences(): string {
  const packages = shippedPackages(APP_FOLDER);
  const fonts = packages.filter(isFont).map(fontCredit);
  const installed = packages
    .filter((found) => !isFont(found))
    .map((found) => libraryCredit(found, packages));
  const libraries = [...installed, ...nativeCredits([...fonts, ...installed])];
  libraries.sort((a, b) => a.name.localeCompare(b.name, 'en'));
  const terms = [...new Set([...fonts, ...libraries].map((credit) => credit.terms))];

  const withIndex = (credit: Credit): object => ({ ...credit, terms: terms.indexOf(credit.terms) });
  const list = (items: unknown[]): string =>
    `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]`;
  return `{
"fonts": ${list(fonts.map(withIndex))},
"libraries": ${list(libraries.map(withIndex))},
"terms": ${list(terms.map((text) => text.split('\n')))}
}\n`;
}

function isFont({ name }: Package): boolean {
  return name.startsWith(FONT_SCOPE);
}

function fontCredit({ folder, license }: Package): Credit {
  const metadata: unknown = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
  return {
    name: z.object({ family: z.string() }).parse(metadata).family,
    // MIT is for the package around the font.
    licence: license.replace('MIT AND ', ''),
    ...readLicence(join(folder, 'LICENSE_FONT')),
  };
}

/** A package without a licence file takes its repository's, or else the usual text under its author's name. */
function libraryCredit(library: Package, packages: Package[]): Credit {
  const heading = {
    name: library.name === SKIA_PACKAGE ? 'Skia' : library.name,
    licence: library.license,
  };
  const alike = packages.filter(({ license }) => license === library.license);
  const siblings = alike.filter(
    ({ repository }) => repository !== '' && repository === library.repository,
  );

  const [ownFile] = [library, ...siblings].flatMap(licenceFilesOf);
  if (ownFile) return { ...heading, ...readLicence(ownFile) };

  const [usualFile] = alike.flatMap(licenceFilesOf);
  if (!usualFile) throw new Error(`No text was found for the licence of ${library.name}.`);
  return { ...heading, notice: library.author, terms: readLicence(usualFile).terms };
}

function nativeCredits(installed: Credit[]): Credit[] {
  return Object.entries(NATIVE_LIBRARIES).flatMap(([licence, libraries]) =>
    libraries.map(({ name, notice }) => ({
      name,
      licence,
      notice,
      terms: usualTerms(licence, installed),
    })),
  );
}

function usualTerms(licence: string, installed: Credit[]): string {
  const sourceName = TERMS_TAKEN_FROM[licence];
  if (sourceName === undefined) return '';

  const source = installed.find(({ name }) => name === sourceName);
  if (!source) throw new Error(`${sourceName} no longer ships, so ${licence} has no text.`);
  // Skia's third clause names its owner.
  return source.terms.replace('Google Inc.', 'the copyright holder');
}

function licenceFilesOf({ folder }: Package): string[] {
  const names = readdirSync(folder).filter((name) => /^(licen[cs]e|copying)/i.test(name));
  return names.sort().map((name) => join(folder, name));
}

/** The wording is kept. Each paragraph becomes one line, so that a phone can wrap it. */
function readLicence(path: string): Pick<Credit, 'notice' | 'terms'> {
  const paragraphs = readFileSync(path, 'utf8')
    .replace(/^\/\/|^[-=]{3,}\s*?$/gm, '')
    .trim()
    .split(/\n\s*\n/);
  const text = paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n');
  const start = Math.max(0, text.search(START_OF_TERMS));
  return {
    notice: text.slice(0, start).trim(),
    terms: text.slice(start).replace(UNUSED_ALTERNATIVE, ''),
  };
}
