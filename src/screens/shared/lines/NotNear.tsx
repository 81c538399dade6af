import type { ReactElement } from 'react';
import { ERRORS } from '../../../../core/contract/errors';
import { distanceMeters, isNearEnoughToReport, type Point } from '../../../../core/rules/geo';
import { Banner } from '../../../component/ui/Banner';
import type { Action } from '../../../component/ui/Button';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  enableLocation,
  selectMayStandAnywhere,
  standAt,
  usePosition,
} from '../../../store/device/position';
import type { Fix, LocationFailure } from '../../../types/platformLocation';
import { formatDistance } from '../../../utils/formatDistance';
import { location } from '../../../utils/platform/location';

const failureCauses: Record<LocationFailure, string> = {
  notAllowed: location.openSettings
    ? 'Location is off for this app.'
    : 'Location is off. Allow it in the address bar.',
  servicesOff: 'Location services are off on this device.',
  noSignal: "We can't get a GPS signal. Step outside and try again.",
};

function distanceCause(fix: Fix, target: Point): string | null {
  if (isNearEnoughToReport(fix, target)) return null;
  if (fix.quality === 'approximate') return 'Precise location is off.';
  const distance = formatDistance(distanceMeters(fix, target));
  return fix.quality === 'weak'
    ? `The signal is weak and puts you ${distance} away. Step outside and try again.`
    : `You're ${distance} away. Reports come from people within a few blocks.`;
}

/**
 * Says why the user can't report at `target` from here, and how to fix it. Renders nothing if they
 * can.
 */
export function NotNear({ target }: { target: Point }): ReactElement | null {
  const dispatch = useAppDispatch();
  const fix = usePosition();
  const failure = useAppSelector(({ position }) => position.failure);
  const mayStand = useAppSelector(selectMayStandAnywhere);

  const cause = fix ? distanceCause(fix, target) : failure && failureCauses[failure];
  if (!cause) return null;

  function cure(): Action | undefined {
    if (mayStand) return { label: 'Stand here', onPress: () => dispatch(standAt(target)) };
    const isSwitchedOff = fix ? fix.quality === 'approximate' : failure === 'notAllowed';
    if (!isSwitchedOff) return undefined;
    return { label: 'Turn on', onPress: () => void dispatch(enableLocation()) };
  }
  return <Banner tone="danger" message={ERRORS.TOO_FAR[1]} detail={cause} action={cure()} />;
}
