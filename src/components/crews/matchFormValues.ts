import { z } from 'zod';

export const MAX_SCORE = 99;
/** Both scores start here, so either result is a few taps away and none is saved unchanged. */
const INITIAL_SCORE = 11;

export type TeamName = 'teamA' | 'teamB';
type TeamSize = 1 | 2;

export const TEAM_LABELS = { teamA: 'Team A', teamB: 'Team B' } as const;
export const OPPOSING_TEAM = { teamA: 'teamB', teamB: 'teamA' } as const;

/** Checks only that both teams are complete. The server validates the players and the score. */
export const matchSchema = z
  .object({
    teamSize: z.literal([1, 2]),
    teamA: z.array(z.string()),
    teamB: z.array(z.string()),
    scoreA: z.number(),
    scoreB: z.number(),
  })
  .superRefine((values, context) => {
    for (const team of ['teamA', 'teamB'] as const) {
      if (values[team].length !== values.teamSize) {
        const players = values.teamSize === 1 ? 'a player' : 'two players';
        const message = `Choose ${players} for ${TEAM_LABELS[team]}.`;
        context.addIssue({ code: 'custom', path: [team], message });
      }
    }
  });

export type MatchFormValues = z.infer<typeof matchSchema>;
export type Teams = Pick<MatchFormValues, 'teamSize' | TeamName>;

/** The first half of `playerIds` is team A. Without them, the user starts on team A. */
export function createInitialValues(
  memberIds: string[],
  userId: string | null,
  playerIds?: string[],
): MatchFormValues {
  const teamSize = (playerIds ?? memberIds).length >= 4 ? 2 : 1;
  const selectMembers = (ids: (string | null)[]) => memberIds.filter((id) => ids.includes(id));
  const teams: Teams = {
    teamSize,
    teamA: selectMembers(playerIds?.slice(0, teamSize) ?? [userId]),
    teamB: selectMembers(playerIds?.slice(teamSize) ?? []),
  };
  return {
    ...(playerIds ? teams : completeOpponents(teams, 'teamA', memberIds)),
    scoreA: INITIAL_SCORE,
    scoreB: INITIAL_SCORE,
  };
}

/** Adds or removes a player. An added one leaves the other team and replaces the earliest pick. */
export function togglePlayer(
  teams: Teams,
  team: TeamName,
  playerId: string,
  candidateIds: string[],
): Teams {
  const omitPlayer = (ids: string[]) => ids.filter((id) => id !== playerId);
  const changedTeams = { ...teams, teamA: omitPlayer(teams.teamA), teamB: omitPlayer(teams.teamB) };
  if (teams[team].includes(playerId)) return changedTeams;

  changedTeams[team] = [...teams[team], playerId].slice(-teams.teamSize);
  return completeOpponents(changedTeams, team, candidateIds);
}

/** Fills the other team when `team` is complete and the remaining players exactly fit it. */
function completeOpponents(teams: Teams, team: TeamName, candidateIds: string[]): Teams {
  const remainingIds = candidateIds.filter((id) => !teams[team].includes(id));
  const isDetermined = [teams[team], remainingIds].every((ids) => ids.length === teams.teamSize);
  return isDetermined ? { ...teams, [OPPOSING_TEAM[team]]: remainingIds } : teams;
}

export function resizeTeams({ teamA, teamB }: Teams, teamSize: TeamSize): Teams {
  return { teamSize, teamA: teamA.slice(0, teamSize), teamB: teamB.slice(0, teamSize) };
}
