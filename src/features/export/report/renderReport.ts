import compact from 'lodash/compact';

import { formatDateRange } from '../../insights/describeTrend';
import {
  createTextSection,
  type PageContext,
  renderDocument,
  type Section,
} from '../document/pages';
import { describePatient, formatPatientIdentity } from '../document/patient';
import { createChartSections } from './chartSections';
import { createMedicineSections } from './medicineSections';
import { createReadingListSection, createStatisticsSection } from './readingSections';
import type { ReportData } from './reportData';

function createFootnoteSection({ trends }: ReportData, context: PageContext): Section {
  const { t } = context;
  const sentences = compact([
    t('report:footnote'),
    trends.some(({ kind }) => kind.fields.length > 1) && t('insights:statistic.separateExtremes'),
    t('readings:noAdvice'),
  ]);
  return createTextSection([{ text: sentences.join(' '), style: 'detail' }], context);
}

/** Returns a self-contained HTML document. */
export function renderReport(data: ReportData, context: PageContext): string {
  const { t, formatter } = context;
  const period = formatDateRange(data.range, 'medium', context);
  const creation = t('report:createdOn', { date: formatter.formatDate(data.today, 'medium') });
  return renderDocument(
    {
      title: t('report:title'),
      firstPageHeader: `${t('report:heading')} · ${creation}`,
      pageHeader: `${formatPatientIdentity(data.patient, context)} · ${period}`,
      sections: [
        createTextSection(
          [...describePatient(data.patient, context), { text: t('report:period', { period }) }],
          context,
        ),
        ...createMedicineSections(data, context),
        createStatisticsSection(data, context),
        createFootnoteSection(data, context),
        ...createChartSections(data, context),
        createReadingListSection(data, context),
      ],
    },
    context,
  );
}
