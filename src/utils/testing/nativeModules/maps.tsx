import { NavigationContext } from '@react-navigation/native';
import { Component, type ContextType } from 'react';
import { Dimensions, Platform, View } from 'react-native';
import type { Camera, MapViewProps, Region } from 'react-native-maps';
import { device, type Position } from './device';

const IS_GOOGLE = Platform.OS === 'android';
const GOOGLE_WORLD_WIDTH = 256;

/**
 * Fills the window and draws no tiles. On Android it has the faults of Google's map: it is rebuilt
 * after being covered, stops moving when its padding changes, and may be ready before it has a size.
 */
export class MapView extends Component<MapViewProps> {
  static override contextType = NavigationContext;
  private region!: Region;
  private isBuilt = false;
  private moving?: ReturnType<typeof setTimeout>;
  private building?: ReturnType<typeof setTimeout>;
  private unsubscribes: ((() => void) | undefined)[] = [];

  override componentDidMount() {
    const { initialRegion, initialCamera } = this.props;
    if (IS_GOOGLE && initialRegion) throw new Error("Map size can't be 0");
    this.region = initialRegion ?? this.regionOf(initialCamera!);
    device.events.on('pan', this.pan);
    if (IS_GOOGLE) {
      const navigation = this.context as ContextType<typeof NavigationContext>;
      this.unsubscribes = [
        navigation?.addListener('blur', this.takeDown),
        navigation?.addListener('focus', () => {
          if (!this.isBuilt) this.building = setTimeout(this.build);
        }),
      ];
    }
    this.build();
  }

  override componentDidUpdate({ mapPadding: before }: MapViewProps) {
    const after = this.props.mapPadding;
    if (IS_GOOGLE && (before?.top !== after?.top || before?.bottom !== after?.bottom)) {
      clearTimeout(this.moving);
    }
  }

  override componentWillUnmount() {
    this.takeDown();
    this.unsubscribes.forEach((unsubscribe) => unsubscribe?.());
    device.events.off('pan', this.pan);
  }

  animateToRegion(region: Region, duration: number) {
    if (IS_GOOGLE && this.clearHeight() <= 0) throw new Error('View size is too small');
    this.move(region, duration);
  }

  animateCamera(camera: Camera, { duration }: { duration: number }) {
    this.move(this.regionOf(camera), duration);
  }

  setCamera(camera: Camera) {
    this.move(this.regionOf(camera), 0);
  }

  override render() {
    return <View {...this.props} />;
  }

  private build = () => {
    this.isBuilt = true;
    this.settle(this.region);
    this.props.onMapReady?.();
  };

  private takeDown = () => {
    this.isBuilt = false;
    clearTimeout(this.moving);
    clearTimeout(this.building);
  };

  private pan = ({ lat, lon }: Position) => {
    // Apple's map does not report gestures.
    this.props.onRegionChangeStart?.(this.region, IS_GOOGLE ? { isGesture: true } : {});
    this.move({ ...this.region, latitude: lat, longitude: lon }, 0);
  };

  /** An animation takes one turn of the event loop, however long it was asked to be. */
  private move(region: Region, duration: number) {
    if (!this.isBuilt) return;
    clearTimeout(this.moving);
    if (duration > 0) this.moving = setTimeout(() => this.settle(region));
    else this.settle(region);
  }

  private settle(region: Region) {
    this.region = region;
    this.props.onRegionChangeComplete?.(region, {});
  }

  private clearHeight() {
    const { top = 0, bottom = 0 } = this.props.mapPadding ?? {};
    return Dimensions.get('window').height - top - bottom;
  }

  private regionOf({ center, zoom }: Camera): Region {
    if (!IS_GOOGLE) throw new Error("Apple's map takes an altitude, not a zoom");
    const degreesPerPoint = 360 / GOOGLE_WORLD_WIDTH / 2 ** zoom!;
    const shrink = Math.cos((center.latitude * Math.PI) / 180);
    return {
      ...center,
      latitudeDelta: this.clearHeight() * degreesPerPoint * shrink,
      longitudeDelta: Dimensions.get('window').width * degreesPerPoint,
    };
  }
}

export class Marker extends Component {
  redraw() {}
  override render() {
    return <View {...this.props} />;
  }
}
