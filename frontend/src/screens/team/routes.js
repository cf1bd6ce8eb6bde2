import JoinCodeScreen from './JoinCodeScreen';
import MemberEditScreen from './MemberEditScreen';
import NewJoinCodeScreen from './NewJoinCodeScreen';
import TeamScreen from './TeamScreen';

export const teamRoutes = [
  { name: 'Team', component: TeamScreen, leastRole: 'admin' },
  { name: 'MemberEdit', component: MemberEditScreen, leastRole: 'admin', fullScreen: true },
  { name: 'NewJoinCode', component: NewJoinCodeScreen, leastRole: 'admin', fullScreen: true },
  { name: 'JoinCode', component: JoinCodeScreen, leastRole: 'admin' },
];
