import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSession } from '../context/SessionContext';
import { useColors } from '../theme';
import GuestFlow from './GuestFlow';
import MemberShell from './MemberShell';

function navigationTheme({ isDark, canvas, surface, fill, ink, hairline, alarm }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      background: canvas,
      card: surface,
      primary: fill,
      text: ink,
      border: hairline,
      notification: alarm,
    },
  };
}

export default function AppNavigator() {
  const { phase, member, organization } = useSession();
  const colors = useColors();
  const theme = useMemo(() => navigationTheme(colors), [colors]);
  if (phase !== 'member') return <GuestFlow theme={theme} />;
  return (
    <NavigationContainer
      key={`${member.orgId}/${member.userId}`}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <MemberShell member={member} organization={organization} />
    </NavigationContainer>
  );
}
