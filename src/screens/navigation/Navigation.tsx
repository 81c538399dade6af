import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTheme } from '../../component/theme/ThemeProvider';
import { AfterFirstFrame } from '../../component/ui/AfterFirstFrame';
import { AlertHost } from '../Inbox/AlertHost';
import { AskPrompter } from '../shared/asks/AskPrompter';
import { LineTimerFrame } from '../shared/inLine/LineTimerFrame';
import { navigationRef } from '../shared/navigationRef';
import { documentTitle } from './documentTitle';
import { linking } from './linking';
import { RootStack } from './RootStack';
import { SampleDataLabel } from './SampleDataLabel';
import { StandingQueries } from './StandingQueries';
import { ToastHost } from './ToastHost';

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      fonts: DefaultTheme.fonts,
      dark: scheme === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.bg,
        card: colors.surface,
        text: colors.text,
        border: colors.hairline,
        notification: colors.accent,
      },
    }),
    [scheme, colors],
  );
}

export function Navigation({ launchUrl }: { launchUrl?: string }): ReactElement {
  const links = useMemo(
    () => (launchUrl ? { ...linking, getInitialURL: () => launchUrl } : linking),
    [launchUrl],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={links}
      theme={useNavigationTheme()}
      documentTitle={documentTitle}
    >
      <LineTimerFrame>
        <RootStack />
        <SampleDataLabel />
        <AlertHost />
      </LineTimerFrame>
      <ToastHost />
      <AfterFirstFrame>
        <StandingQueries />
        <AskPrompter />
      </AfterFirstFrame>
    </NavigationContainer>
  );
}
