import sumBy from 'lodash/sumBy';

import { CELL_GAP, CELL_PADDING, ROW_BORDER_WIDTH } from './documentStyle';
import { html } from './html';
import type { PageContext, Section } from './pages';
import { type Block, createTextBlock, type Paragraphs } from './textBlock';

export interface Column {
  header: string;
  /** The values of a table's columns add up to 100. */
  widthPercent: number;
}

/** A string is one paragraph of body text. */
export type Cell = string | Paragraphs;

interface Table {
  heading?: string;
  className?: string;
  columns: Column[];
  /** The rows of a group stay on one page. */
  rowGroups: Cell[][][];
}

function createRow(cells: Cell[], tag: 'td' | 'th', columns: Column[], tableWidth: number): Block {
  const blocks = columns.map(({ widthPercent }, index) => {
    const cell = cells[index] ?? [];
    const cellWidth = (tableWidth * widthPercent) / 100 - CELL_GAP;
    return createTextBlock(typeof cell === 'string' ? [{ text: cell }] : cell, cellWidth);
  });
  return {
    content: html`<tr>
      ${blocks.map(({ content }) => html`<${tag}>${content}</${tag}>`)}
    </tr>`,
    height: Math.max(...blocks.map(block => block.height)) + 2 * CELL_PADDING + ROW_BORDER_WIDTH,
  };
}

/** The heading and the column headers repeat on each page of the table. */
export function createTableSection(
  { heading = '', className = '', columns, rowGroups }: Table,
  { width }: PageContext,
): Section {
  const headingBlock = createTextBlock([{ text: heading, style: 'heading' }], width);
  const headerCells = columns.map(({ header }): Cell => [{ text: header, style: 'detail' }]);
  const headerRow = createRow(headerCells, 'th', columns, width);
  return {
    blocks: rowGroups.map(group => {
      const rows = group.map(cells => createRow(cells, 'td', columns, width));
      return { content: html`${rows.map(row => row.content)}`, height: sumBy(rows, 'height') };
    }),
    frame: {
      height: headingBlock.height + headerRow.height,
      render: rows =>
        html`${headingBlock.content}
          <table class="${className}">
            <colgroup>
              ${columns.map(({ widthPercent }) => html`<col style="width: ${widthPercent}%" />`)}
            </colgroup>
            <thead>
              ${headerRow.content}
            </thead>
            <tbody>
              ${rows}
            </tbody>
          </table>`,
    },
  };
}
