import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ItemStanding, PendingFlag } from '../../../../core/contract/moderation';
import type { Target } from '../../../../core/contract/targets';
import { useGetStandingQuery } from '../../../api/moderation';
import { refusalOf } from '../../../api/refusal';
import { space } from '../../../component/theme/tokens';
import { ListRow } from '../../../component/ui/ListRow';
import { SectionHeading } from '../../../component/ui/SectionHeading';
import { useUser } from '../../../store/session/session';
import { Placeholder } from '../loading/Placeholder';
import { FlaggerSheet } from './FlaggerSheet';
import { type Actions, useActions } from './useActions';
import { describeFlagger, reasonLabels } from './words';

const NOT_LOADED: ItemStanding = { authorName: '', hidden: false, actions: [], flags: [] };

/** The actions that the server would accept on one item. Only for a moderator does it ask. */
export function useModeration({ targetType, targetId }: Target, onDone: () => void): Actions {
  const target = { targetType, targetId };
  const isModerator = useUser()?.role === 'moderator';
  const {
    currentData: standing,
    error,
    refetch,
  } = useGetStandingQuery(target, { skip: !isModerator });
  const { rows, question } = useActions({ ...target, ...(standing ?? NOT_LOADED) }, onDone);
  const [chosen, setChosen] = useState<PendingFlag | null>(null);

  if (!standing) {
    return {
      rows: (
        <Placeholder
          noun={targetType}
          refusal={refusalOf(error)}
          heights={[48, 48, 48]}
          onRetry={refetch}
        />
      ),
    };
  }
  const { flags } = standing;
  return {
    rows: (
      <>
        {rows}
        {flags.length > 0 && (
          <View style={styles.heading}>
            <SectionHeading title="Who flagged it" />
          </View>
        )}
        {flags.map((flag, index) => (
          <ListRow
            key={flag.id}
            icon="flag-outline"
            title={reasonLabels[flag.reason]}
            detail={describeFlagger(flag)}
            last={index === flags.length - 1}
            onPress={flag.actions.length > 0 ? () => setChosen(flag) : undefined}
          />
        ))}
      </>
    ),
    question: chosen ? (
      <FlaggerSheet target={target} flag={chosen} onDone={onDone} onClose={() => setChosen(null)} />
    ) : (
      question
    ),
  };
}

const styles = StyleSheet.create({
  heading: { marginTop: space.lg },
});
