import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/makeStyles';
import { column, radius, space } from '../theme/tokens';
import { Banner } from './Banner';
import { ButtonPair } from './ButtonPair';
import { FormScroll } from './FormScroll';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Rise } from './Rise';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  visible?: boolean;
  onClose: () => void;
  /** True when the sheet is itself a route; pass the route's focus as `visible`. */
  asScreen?: boolean;
  /** Something has been changed, so closing asks first. */
  dirty?: boolean;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  title,
  subtitle,
  visible = true,
  onClose,
  asScreen,
  dirty = false,
  footer,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  const close = (): void => (dirty ? setAsking(true) : onClose());
  const discard = (): void => {
    setAsking(false);
    onClose();
  };
  return (
    <Overlay visible={visible} label={title} onClose={close} asScreen={asScreen}>
      <View style={[styles.dock, { paddingTop: top + space.lg }]}>
        <Rise style={[styles.sheet, { paddingBottom: Math.max(bottom, space.lg) }]}>
          <View style={styles.header}>
            <View style={styles.words}>
              <Text role="heading" aria-level={2} variant="subtitle">
                {title}
              </Text>
              {!!subtitle && (
                <Text variant="meta" color="muted">
                  {subtitle}
                </Text>
              )}
            </View>
            <IconButton icon="close" label="Close" color="muted" onPress={close} />
          </View>
          <FormScroll style={styles.scroller}>
            <View style={styles.content}>{children}</View>
          </FormScroll>
          {asking && dirty ? (
            <View style={styles.footer}>
              <Banner tone="danger" message="Discard your changes?" />
              <ButtonPair
                secondary={{ label: 'Keep editing', onPress: () => setAsking(false) }}
                main={{ label: 'Discard', variant: 'danger', onPress: discard }}
              />
            </View>
          ) : (
            !!footer && <View style={styles.footer}>{footer}</View>
          )}
        </Rise>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dock: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    paddingTop: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  words: { flex: 1, paddingTop: space.md },
  scroller: { flexGrow: 0 },
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.sm },
}));
