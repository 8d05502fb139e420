import unescape from 'lodash/unescape';

import { saveReport } from '../../src/commands/export/saveReport';
import type { ReportOptions } from '../../src/features/export/report/reportData';
import { getRangeEndingOn } from '../../src/shared/time/localDate';
import type { TestApp } from './TestApp';

/** Returns the report's HTML. Defaults to the last 7 days, without the table of readings. */
export async function printReport(app: TestApp, options?: Partial<ReportOptions>): Promise<string> {
  const range = getRangeEndingOn(app.time.today, 7);
  await saveReport(app.context, { range, includesReadingsTable: false, ...options }, 'A4');
  return app.services.pdfExporter.savedDocuments.at(-1)?.html ?? '';
}

/** The text of `markup`, with one space for each run of tags and white space. */
export function getPrintedText(markup: string): string {
  return unescape(markup.replace(/(<style>.*?<\/style>|<.*?>|\s)+/gs, ' ').trim());
}

/** One text for each table row, with `|` between its cells. */
export function listPrintedRows(markup: string): string[] {
  const rows = markup.match(/<tr.*?<\/tr>/gs) ?? [];
  return rows.map(row => (row.match(/<t[dh].*?<\/t[dh]>/gs) ?? []).map(getPrintedText).join(' | '));
}

export function listPrintedPages(markup: string): string[] {
  return (markup.match(/<article.*?<\/article>/gs) ?? []).map(getPrintedText);
}
