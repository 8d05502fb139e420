import type { Localization } from '../../../shared/i18n/localization';
import {
  PAGE_MARGIN_PT,
  PAPER_SIZES_PT,
  type PaperSize,
} from '../../../shared/platform/PdfExporter';
import { DOCUMENT_STYLE, SECTION_GAP } from './documentStyle';
import { type Html, html } from './html';
import { type Block, createTextBlock, type Paragraphs } from './textBlock';

// When it prints, iOS's WebKit repeats neither a `thead` nor a fixed element. So this file breaks
// the pages itself, from estimated heights, and gives each page a header of its own.

/** WebKit's print scale. Chromium's is 4/3, which leaves more room on a page. */
const PIXELS_PER_POINT = 1.25;
const PAGE_NUMBER_WIDTH = 140;
/** Left empty on each page, for text that is taller than its estimate. */
const RESERVED_HEIGHT = 24;
/** Tried in this order. Below the last, the text would be too small to read. */
const FITTED_SCALES = [1, 0.9, 0.8];

/** `width` and `height` are those of a page's printable area, in CSS pixels. */
export interface PageContext extends Localization {
  width: number;
  height: number;
  /** The factor by which the page's content is printed smaller. */
  scale: number;
}

/** A page break can fall between any two of `blocks`. A section without blocks is omitted. */
export interface Section {
  blocks: Block[];
  /** Surrounds the blocks of each page, and adds `height` to them. */
  frame?: { render: (content: Html[]) => Html; height: number };
  startsPage?: boolean;
}

interface PagedDocument {
  title: string;
  /** At the top of the first page. */
  firstPageHeader: string;
  /** At the top of every later page. */
  pageHeader: string;
  sections: Section[];
}

/** The part of a section that lies on one page. */
interface Fragment {
  section: Section;
  content: Html[];
}

export function createPageContext(paperSize: PaperSize, localization: Localization): PageContext {
  const { width, height } = PAPER_SIZES_PT[paperSize];
  return {
    ...localization,
    width: (width - 2 * PAGE_MARGIN_PT) * PIXELS_PER_POINT,
    height: (height - 2 * PAGE_MARGIN_PT) * PIXELS_PER_POINT,
    scale: 1,
  };
}

export function createTextSection(paragraphs: Paragraphs, { width }: PageContext): Section {
  return { blocks: [createTextBlock(paragraphs, width)] };
}

function paginateSections(sections: Section[], pageHeight: number): Fragment[][] {
  let page: Fragment[] = [];
  let usedHeight = 0;
  const pages = [page];
  for (const section of sections) {
    const frameHeight = SECTION_GAP + (section.frame?.height ?? 0);
    let fragment: Fragment | null = null;
    for (const block of section.blocks) {
      const isOverflowing = usedHeight + block.height + (fragment ? 0 : frameHeight) > pageHeight;
      if (page.length > 0 && (isOverflowing || (section.startsPage && fragment === null))) {
        page = [];
        pages.push(page);
        usedHeight = 0;
        fragment = null;
      }
      if (fragment === null) {
        fragment = { section, content: [] };
        page.push(fragment);
        usedHeight += frameHeight;
      }
      fragment.content.push(block.content);
      usedHeight += block.height;
    }
  }
  return pages;
}

function renderFragment({ section, content }: Fragment): Html {
  return html`<section>${section.frame?.render(content) ?? content}</section>`;
}

function createHeader(text: string, { width }: PageContext): Block {
  return createTextBlock([{ text, style: 'detail' }], width - PAGE_NUMBER_WIDTH);
}

function paginateDocument(
  { firstPageHeader, pageHeader, sections }: PagedDocument,
  context: PageContext,
): Fragment[][] {
  const headerHeights = [firstPageHeader, pageHeader].map(
    text => createHeader(text, context).height,
  );
  return paginateSections(sections, context.height - RESERVED_HEIGHT - Math.max(...headerHeights));
}

/** Returns a self-contained HTML document with one `article` for each printed page. */
export function renderDocument(pagedDocument: PagedDocument, context: PageContext): string {
  const { title, firstPageHeader, pageHeader } = pagedDocument;
  const { t, formatter, scale } = context;
  const pages = paginateDocument(pagedDocument, context);

  const renderPage = (fragments: Fragment[], index: number): Html =>
    html`<article>
      <header>
        ${createHeader(index === 0 ? firstPageHeader : pageHeader, context).content}
        <p class="detail">
          ${t('report:pageNumber', { page: index + 1, pageCount: pages.length })}
        </p>
      </header>
      ${fragments.map(renderFragment)}
    </article>`;

  return html`<!doctype html>
    <html lang="${formatter.localeTag}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${DOCUMENT_STYLE}
      </head>
      <body style="zoom: ${scale}">
        ${pages.map(renderPage)}
      </body>
    </html>`.markup;
}

/** Like `renderDocument`, scaled down if it then fits on one page. */
export function renderFittedDocument(
  createDocument: (context: PageContext) => PagedDocument,
  context: PageContext,
): string {
  const { width, height } = context;
  const scaledContexts = FITTED_SCALES.map(scale => ({
    ...context,
    scale,
    width: width / scale,
    height: height / scale,
  }));
  const fitsOnePage = (candidate: PageContext): boolean =>
    paginateDocument(createDocument(candidate), candidate).length === 1;
  const fittedContext = scaledContexts.find(fitsOnePage) ?? context;
  return renderDocument(createDocument(fittedContext), fittedContext);
}
