import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';

import { typography } from '../../../shared/theme/typography';
import { type Html, html } from './html';

export const FONT_SIZE = typography.caption.fontSize;
export const LINE_HEIGHT_EM = 1.25;
export const FONT_SCALES = {
  title: 1.8,
  heading: 1.2,
  strong: 1,
  body: 1,
  indented: 1,
  detail: 0.88,
};

// Above the averages of Latin and Cyrillic text in Roboto (Android) and Arial (iOS).
const CHARACTER_WIDTH_EM = 0.58;
const SPACE_WIDTH_EM = 0.3;
const BOLD_STYLES = ['title', 'heading', 'strong'];
const BOLD_WIDTH_FACTOR = 1.08;
/** Capitals and every script from CJK on, which count as `WIDE_CHARACTER_WIDTH_EM`. */
const WIDE_CHARACTER_PATTERN = /[A-ZА-Я\u2E80-\uFFFF]/g;
const WIDE_CHARACTER_WIDTH_EM = 0.9;
const NARROW_CHARACTER_PATTERN = /[fijlrt.,:;/()\u00A0]/g;
const NARROW_CHARACTER_WIDTH_EM = 0.31;

/** Markup that stays on one page. `height` is an upper estimate, in CSS pixels. */
export interface Block {
  content: Html;
  height: number;
}

interface Paragraph {
  /** Its line breaks are printed, but not its blank lines. */
  text: string;
  /** Defaults to `body`. */
  style?: keyof typeof FONT_SCALES;
}

/** Falsy entries and empty texts are omitted. */
export type Paragraphs = (Paragraph | false | null)[];

function estimateWordWidthEm(word: string): number {
  const wideCount = word.match(WIDE_CHARACTER_PATTERN)?.length ?? 0;
  const narrowCount = word.match(NARROW_CHARACTER_PATTERN)?.length ?? 0;
  return (
    wideCount * WIDE_CHARACTER_WIDTH_EM +
    narrowCount * NARROW_CHARACTER_WIDTH_EM +
    (word.length - wideCount - narrowCount) * CHARACTER_WIDTH_EM
  );
}

function estimateLineCount(text: string, lineWidthEm: number): number {
  let lineCount = 0;
  let remainingEm = 0;
  for (const word of text.split(' ')) {
    const wordEm = estimateWordWidthEm(word);
    if (wordEm > remainingEm) {
      const wordLineCount = Math.ceil(wordEm / lineWidthEm);
      lineCount += wordLineCount;
      remainingEm = wordLineCount * lineWidthEm;
    }
    remainingEm -= wordEm + SPACE_WIDTH_EM;
  }
  return Math.max(lineCount, 1);
}

function estimateHeight({ text, style = 'body' }: Paragraph, width: number): number {
  const fontSize = FONT_SCALES[style] * FONT_SIZE;
  const widthFactor = BOLD_STYLES.includes(style) ? BOLD_WIDTH_FACTOR : 1;
  const lineWidthEm = width / (fontSize * widthFactor);
  const lineCount = sumBy(text.split('\n'), line => estimateLineCount(line, lineWidthEm));
  return lineCount * LINE_HEIGHT_EM * fontSize;
}

function renderParagraph({ text, style = 'body' }: Paragraph): Html {
  switch (style) {
    case 'title':
      return html`<h1>${text}</h1>`;
    case 'heading':
      return html`<h2>${text}</h2>`;
    default:
      return html`<p class="${style}">${text}</p>`;
  }
}

/** `width` is the room that the text has, in CSS pixels. */
export function createTextBlock(paragraphs: Paragraphs, width: number): Block {
  const visibleParagraphs = compact(paragraphs)
    .map(({ text, style }) => ({ text: text.trim().replace(/\n\s*/g, '\n'), style }))
    .filter(({ text }) => text !== '');
  return {
    content: html`${visibleParagraphs.map(renderParagraph)}`,
    height: sumBy(visibleParagraphs, paragraph => estimateHeight(paragraph, width)),
  };
}
