import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ShownSavable } from '../../../../core/contract/targets';
import { space } from '../../../component/theme/tokens';
import { ActionButton } from '../../../component/ui/ActionButton';
import { IconButton } from '../../../component/ui/IconButton';
import { useAppDispatch } from '../../../store/hooks';
import { useIsSaved } from '../../../store/saved/saved';
import { toggleSave } from './saveActions';

interface Props {
  /** With its line, place or event, so that Saved can show it before the server answers. */
  target: ShownSavable;
  /** A bookmark at the end of a row, or a labelled icon among a screen's actions. */
  variant: 'icon' | 'action';
}

export function SaveButton({ target, variant }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const isSaved = useIsSaved(target.targetId);
  const icon = isSaved ? 'bookmark' : 'bookmark-outline';
  const toggle = (): void => void dispatch(toggleSave(target));
  if (variant === 'action') {
    return <ActionButton icon={icon} label={isSaved ? 'Saved' : 'Save'} onPress={toggle} />;
  }
  const title =
    target.place?.name ?? (target.line ?? target.event)?.title ?? target.formerName ?? 'this';
  return (
    <IconButton
      icon={icon}
      color="accent"
      label={isSaved ? `Remove ${title} from Saved` : `Save ${title}`}
      style={styles.atRowEnd}
      onPress={toggle}
    />
  );
}

const styles = StyleSheet.create({
  // Level with the row's bullet. The glyph, not its target, lines up with the gutter.
  atRowEnd: { alignSelf: 'flex-start', marginTop: 6, marginRight: -space.md },
});
