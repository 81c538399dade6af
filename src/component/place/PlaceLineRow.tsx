import type { ReactElement } from 'react';
import type { UsualHour } from '../../../core/contract/forecast';
import { formatRange } from '../../utils/formatUsual';
import { formatWholeVerdict, verdictIcon } from '../../utils/formatVerdict';
import { formatDoubt, formatEvidence, formatSpokenLine } from '../../utils/formatWait';
import { BriefRow } from '../line/BriefRow';
import { Fact } from '../line/Fact';
import type { LineRowProps } from '../line/LineRow';
import { UsualBullet } from '../line/UsualRow';
import { WaitBullet } from '../line/WaitBullet';

interface Props extends Pick<LineRowProps, 'line' | 'now' | 'onPress' | 'last'> {
  usual?: UsualHour;
}

/** A line where its place goes without saying: what it is for, its news, usual wait and verdict. */
export function PlaceLineRow({ line, now, usual, ...row }: Props): ReactElement {
  const usually = usual ? `Usually ${formatRange(usual)} at this hour` : null;
  const verdict = formatWholeVerdict(line);
  return (
    <BriefRow
      place={line.title}
      title={null}
      distance={false}
      label={[formatSpokenLine(line, now), usually, verdict].filter(Boolean).join(', ')}
      bullet={
        usual && line.status === 'ended' ? (
          <UsualBullet minutes={usual.waitMin} />
        ) : (
          <WaitBullet wait={line} trend={line.trend} />
        )
      }
      news={formatEvidence(line, now)}
      extra={
        <>
          <Fact icon="help-circle-outline" text={formatDoubt(line)} numberOfLines={0} />
          <Fact icon="time-outline" text={usually} numberOfLines={0} />
          <Fact icon={verdictIcon(line)} text={verdict} numberOfLines={0} />
        </>
      }
      {...row}
    />
  );
}
