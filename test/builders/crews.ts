import type { Crew, CrewStanding, MatchResult } from '@/api/generated/api.schemas';

import { createPage, mockApi } from '../mockApi';
import { TEST_USER_ID } from '../testServices';

export const CREW_ID = 'crew-1';

export const CREW_MEMBERS = [
  { id: TEST_USER_ID, displayName: 'Maya Ortiz', skill: 3.5 },
  { id: 'alex', displayName: 'Alex Whitfield', skill: 4 },
  { id: 'dana', displayName: 'Dana Cho', skill: 3 },
  { id: 'sam', displayName: 'Sam Kowalski', skill: 3 },
];

export function buildStanding(userId: string, overrides: Partial<CrewStanding> = {}): CrewStanding {
  const standing = { rank: null, wins: 0, losses: 0, winRatio: null, streak: 0, headToHead: [] };
  return { userId, ...standing, ...overrides };
}

/** The test user owns it, and nobody has played. */
export function buildCrew(overrides: Partial<Crew> = {}): Crew {
  const members = overrides.members ?? CREW_MEMBERS;
  return {
    id: CREW_ID,
    name: 'Net Gains',
    inviteCode: 'K7M2QX',
    ownerId: TEST_USER_ID,
    members,
    formerMembers: [],
    matchCount: 0,
    standings: members.map(({ id }) => buildStanding(id)),
    ...overrides,
  };
}

export function buildMatchResult(overrides: Partial<MatchResult> = {}): MatchResult {
  return {
    id: 'result-1',
    crewId: CREW_ID,
    teamA: [TEST_USER_ID, 'alex'],
    teamB: ['dana', 'sam'],
    scoreA: 11,
    scoreB: 9,
    players: CREW_MEMBERS,
    playedAt: '2026-06-01T12:00:00Z',
    recordedBy: TEST_USER_ID,
    canEdit: true,
    ...overrides,
  };
}

export function mockCrew(overrides: Partial<Crew> = {}, results: MatchResult[] = []): void {
  mockApi.get(`/crews/${CREW_ID}`, buildCrew(overrides));
  mockApi.get(`/crews/${CREW_ID}/results`, createPage(results));
}
