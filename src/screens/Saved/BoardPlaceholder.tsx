import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../component/theme/tokens';
import { EmptyState } from '../../component/ui/EmptyState';
import { Placeholder } from '../shared/loading/Placeholder';
import { visitSignIn } from '../shared/account/signInGate';
import type { Board } from './useBoard';

export function NothingSaved({ isGuest = false }: { isGuest?: boolean }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      message="Save lines to see them here"
      detail="Tap the bookmark on any line or place to follow its wait and hear when it drops."
      action={
        isGuest
          ? { label: 'Sign in', onPress: () => void visitSignIn('Sign in to see your saved lines') }
          : { label: 'Find a line', onPress: () => navigation.navigate('Tabs', { screen: 'Map' }) }
      }
    />
  );
}

function Reason({ board }: { board: Board }): ReactElement {
  if (!board.isLoaded) {
    return (
      <Placeholder refusal={board.refusal} heights={[28, 76, 76, 76]} onRetry={board.refresh} />
    );
  }
  if (!board.hasSaves) return <NothingSaved />;
  const showAll = (): void => board.changeView({ search: null, filter: 'all', plan: null });
  return (
    <EmptyState
      icon="search"
      message="None of your saves match"
      action={{ label: 'Show all', onPress: showAll }}
    />
  );
}

/** Says why the board has no rows, and what to do about it. */
export function BoardPlaceholder({ board }: { board: Board }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Reason board={board} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: space.lg } });
