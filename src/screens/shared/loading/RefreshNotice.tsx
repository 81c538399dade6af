import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { ApiRefusal } from '../../../api/refusal';
import { Banner } from '../../../component/ui/Banner';
import { useOffline } from '../../../store/connection/connection';

interface Props {
  /** Why the last refresh failed. */
  refusal: ApiRefusal | null;
  /** When what is on screen was fetched, as `formatSince` gives it. */
  since?: string;
  onRetry: () => unknown;
  /** Margins go here, so that they take no room while no notice is shown. */
  style?: StyleProp<ViewStyle>;
}

/** Says so when what is on screen may have changed without the app hearing of it. */
export function RefreshNotice({ refusal, since, onRetry, style }: Props): ReactElement | null {
  const offline = useOffline();
  if (!offline && !refusal) return null;
  const doubt = since ? `data from ${since}` : 'this may be out of date';
  return (
    <View style={style}>
      <Banner
        icon="cloud-offline-outline"
        message={`${offline ? 'Offline' : "Couldn't refresh"} – ${doubt}`}
        action={{ label: 'Retry', onPress: () => onRetry() }}
      />
    </View>
  );
}
