import { useLingui } from '@lingui/react/macro';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { buildReport } from '@/domain/report/buildReport';
import { listAvailableSections } from '@/domain/report/listAvailableSections';
import { getDefaultSections, getRecentRange } from '@/domain/report/reportOptions';
import { useFormats } from '@/i18n/LocaleProvider';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/forms/FieldError';
import { ListGroup } from '@/ui/ListGroup';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/screen/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { createReportLocale } from './document/reportLocale';
import { LanguageRow } from './LanguageRow';
import { RangeRow } from './RangeRow';
import { SectionsRow } from './SectionsRow';
import { SummaryPreview } from './SummaryPreview';
import { useReportExport } from './useReportExport';
import { useReportSource } from './useReportSource';

const DEFAULT_MONTH_COUNT = 12;

export function ReportForm(): ReactElement {
  const { t } = useLingui();
  const formats = useFormats();
  const source = useReportSource();
  const { status, exportReport } = useReportExport();
  const [range, setRange] = useState(() => getRecentRange(DEFAULT_MONTH_COUNT, source.today));
  const [sections, setSections] = useState(() => getDefaultSections(source.history.profile.mode));
  const [language, setLanguage] = useState(formats.language);

  const report = buildReport(source, { range, sections });
  const locale = createReportLocale(formats, language);
  const isEmpty = report.loggedDayCount === 0 && listAvailableSections(report).length === 0;

  const footer = (
    <>
      {status === 'failed' ? (
        <FieldError
          message={t`The PDF couldn’t be made. Free up some storage or choose fewer dates, then try again.`}
        />
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          {t`Made on this phone. Anyone with the file can read it.`}
        </Text>
      )}
      <Button
        label={t`Create PDF`}
        icon={Share}
        isBusy={status === 'inProgress'}
        onPress={() => exportReport(report, locale)}
      />
    </>
  );
  return (
    <Screen title={t`Report for my doctor`} footer={footer}>
      <ListGroup>
        <RangeRow range={range} onChange={setRange} />
        <SectionsRow report={report} onChange={setSections} />
        <LanguageRow language={language} onChange={setLanguage} />
      </ListGroup>
      {isEmpty && (
        <Notice
          icon={Info}
          title={t`Nothing logged on these dates`}
          message={t`Choose other dates, or come back once you have logged a few days.`}
        />
      )}
      <Section title={t`Summary page`} subtitle={t`Always included. Your doctor sees this first.`}>
        <SummaryPreview report={report} locale={locale} />
      </Section>
    </Screen>
  );
}
