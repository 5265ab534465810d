import { CorrectMatchScreen } from '@/screens/crews/CorrectMatchScreen';
import { CreateCrewScreen } from '@/screens/crews/CreateCrewScreen';
import { CrewMatchesScreen } from '@/screens/crews/CrewMatchesScreen';
import { CrewMembersScreen } from '@/screens/crews/CrewMembersScreen';
import { CrewRoomScreen } from '@/screens/crews/CrewRoomScreen';
import { JoinCrewScreen } from '@/screens/crews/JoinCrewScreen';
import { RecordMatchScreen } from '@/screens/crews/RecordMatchScreen';
import { RenameCrewScreen } from '@/screens/crews/RenameCrewScreen';

import type { StackRoutes } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      CreateCrew: undefined;
      JoinCrew: { inviteCode?: string } | undefined;
      CrewRoom: { crewId: string };
      CrewMembers: { crewId: string };
      RenameCrew: { crewId: string };
      CrewMatches: { crewId: string };
      /** The first half of `playerIds` is team A. */
      RecordMatch: { crewId: string; playerIds?: string[] };
      CorrectMatch: { crewId: string; resultId: string };
    }
  }
}

export const crewRoutes: StackRoutes = {
  CreateCrew: { component: CreateCrewScreen, path: 'create-crew' },
  JoinCrew: { component: JoinCrewScreen, path: 'join-crew' },
  CrewRoom: { component: CrewRoomScreen, path: 'crews/:crewId' },
  CrewMembers: { component: CrewMembersScreen, path: 'crews/:crewId/members' },
  RenameCrew: { component: RenameCrewScreen, path: 'crews/:crewId/rename' },
  CrewMatches: { component: CrewMatchesScreen, path: 'crews/:crewId/matches' },
  RecordMatch: { component: RecordMatchScreen, path: 'crews/:crewId/record' },
  CorrectMatch: { component: CorrectMatchScreen, path: 'crews/:crewId/matches/:resultId' },
};
