import { formatCount, formatQuantity, joinDetails } from '../../../domain/format';
import { LAYER_DEFINITIONS } from '../../../domain/maps/layer-definitions';
import { MEASURES } from '../../../domain/maps/measures';
import { createFactRow } from '../../../domain/report/fact-row';
import type { ReportRow } from '../../../domain/report/report-model';
import { getSchoolPath } from '../../../domain/links';
import type { School } from '../../../domain/schools/school';
import { selectSchoolShare } from '../../area-statistics/area-figures';
import { createAreaSchoolsResource, type AreaSchools } from '../../area-statistics/area-resources';
import { SCHOOL_DIRECTORY_RESOURCE, type RankedSchoolDirectory } from '../../citywide/school-directory';
import type { SectionDefinition } from '../assemble-report';
import { describeRankedResult } from '../schools/school-rows';
import { buildPart, combineParts } from '../section-parts';
import { createZipMetricRow, type ZipContext } from './zip-metric';

const RESULTS_SUBJECT = { key: 'schoolResults', label: LAYER_DEFINITIONS.schools.title };
const LIST_SUBJECT = { key: 'zipSchools', label: 'Schools in this ZIP code' };
const LISTED_SCHOOL_COUNT = 5;

function createResultRows(context: ZipContext, schools: AreaSchools): ReportRow[] {
  const { sources, describeMethod } = LAYER_DEFINITIONS.schools;
  const period = `School year ${schools.schoolYear}`;
  return [
    createZipMetricRow(context, {
      ...RESULTS_SUBJECT,
      measure: MEASURES.testShare,
      getFigure: selectSchoolShare(schools, 'tests'),
      describeFigure: () => period,
      direction: 'higherBetter',
      layer: 'schools',
      standout: {
        topic: 'schools',
        subject: 'of students at its schools test at grade level',
        canBeFavorable: true,
      },
      explanation: { period, method: describeMethod('zip'), sources },
    }),
    createZipMetricRow(context, {
      key: 'highSchoolResults',
      label: 'High schoolers who graduate on time',
      measure: MEASURES.graduateShare,
      getFigure: selectSchoolShare(schools, 'graduation'),
      describeFigure: ({ denominator }) => `Of ${formatQuantity(denominator, 'student')}`,
      direction: 'higherBetter',
      // High schools admit students from the whole city, so the figure says little about the area.
      standout: null,
      explanation: {
        period,
        method:
          'The share of students who graduate within four years from the high schools located in the area. Most high schools admit students from the whole city.',
        sources,
      },
    }),
  ];
}

function getStudentCount({ results: [result] }: School): number {
  return result?.reading?.studentCount ?? result?.overall.studentCount ?? 0;
}

function createSchoolRows(dbns: readonly string[], directory: RankedSchoolDirectory): ReportRow[] {
  const dbnSet = new Set(dbns);
  const schools = directory.schools
    .filter((school) => dbnSet.has(school.dbn))
    .sort((first, second) => getStudentCount(second) - getStudentCount(first));
  const text =
    schools.length > LISTED_SCHOOL_COUNT
      ? `The ${LISTED_SCHOOL_COUNT} of ${formatCount(schools.length)} schools with the most students in their results`
      : LIST_SUBJECT.label;
  const rows = schools.slice(0, LISTED_SCHOOL_COUNT).map(({ dbn, name, gradeRange, results: [result] }) =>
    createFactRow(`zipSchool:${dbn}`, name, {
      detail: joinDetails(
        gradeRange && `Grades ${gradeRange}`,
        result && describeRankedResult(result, directory),
      ),
      href: getSchoolPath(dbn),
    }),
  );
  return [{ kind: 'heading', key: LIST_SUBJECT.key, text }, ...rows];
}

export const ZIP_SCHOOLS_SECTION: SectionDefinition<ZipContext> = {
  name: 'schools',
  buildContent(context, read) {
    const schools = read(createAreaSchoolsResource('zip'));
    const parts = [
      buildPart(schools, { ...RESULTS_SUBJECT, asOfSource: 'schoolResults' }, (data) => ({
        rows: createResultRows(context, data),
      })),
    ];
    const dbns = schools.status === 'ready' ? schools.data.scoresByArea[context.area.zip]?.dbns : undefined;
    if (dbns !== undefined) {
      parts.push(
        buildPart(
          read(SCHOOL_DIRECTORY_RESOURCE),
          { ...LIST_SUBJECT, asOfSource: 'schoolResults' },
          (directory) => ({ rows: createSchoolRows(dbns, directory) }),
        ),
      );
    }
    return combineParts(parts, context.today);
  },
};
