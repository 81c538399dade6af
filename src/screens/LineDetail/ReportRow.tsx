import type { ReactElement } from 'react';
import type { Report } from '../../../core/contract/reports';
import { canWithdrawReport } from '../../../core/rules/reporting';
import { waitBand } from '../../../core/rules/waitBand';
import { BandMark } from '../../component/line/BandMark';
import { Byline } from '../../component/ui/Byline';
import { ListRow } from '../../component/ui/ListRow';
import { Text } from '../../component/ui/Text';
import { formatCount } from '../../utils/formatCount';
import { formatFacts } from '../../utils/formatFacts';
import { formatProse } from '../../utils/formatProse';
import { formatReport } from '../../utils/formatReport';
import { formatAge } from '../../utils/formatTime';
import { WithdrawButton } from '../shared/lines/WithdrawButton';
import { FlagButton } from '../shared/moderation/FlagButton';

interface Props {
  report: Report;
  now: number;
  last: boolean;
}

export function ReportRow({ report, now, last }: Props): ReactElement {
  const { peopleCount, note } = report;
  const waitMin = report.ended ? null : report.waitMin;
  return (
    <ListRow
      testID="report"
      leading={<BandMark band={waitMin === null ? 'ended' : waitBand(waitMin)} size={20} />}
      title={formatFacts(
        formatReport(report),
        peopleCount !== null && formatCount(peopleCount, 'person', 'people'),
      )}
      trailing={
        report.mine ? (
          canWithdrawReport(Date.parse(report.createdAt), now) && <WithdrawButton report={report} />
        ) : (
          <FlagButton
            target={{ targetType: 'report', targetId: report.id }}
            authorName={report.authorName}
            excerpt={note ?? undefined}
          />
        )
      }
      last={last}
    >
      {!!note && <Text selectable>{formatProse(note)}</Text>}
      <Byline
        isModerator={report.authorIsModerator && !!note}
        facts={formatFacts(
          report.mine ? 'You' : report.authorName,
          formatAge(report.createdAt, now),
        )}
      />
    </ListRow>
  );
}
