import {
  AvatarStack,
  Button,
  Card,
  IconTile,
  Row,
  Stack,
  Stepper,
  Text,
} from '@/shared/components';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { MAX_SCORE } from './matchFormValues';
import type { PlayerNames } from './playerNames';

type TeamCardProps = {
  label: string;
  playerIds: string[];
  isComplete: boolean;
  names: PlayerNames;
  score: number;
  error?: string;
  /** Marks the card for a failure whose message is shown elsewhere. */
  isRejected: boolean;
  onChoosePlayers: () => void;
  onChangeScore: (score: number) => void;
};

export function TeamCard({ label, playerIds, names, error, ...props }: TeamCardProps) {
  const { colors } = useAppTheme();
  const isEmpty = playerIds.length === 0;
  const isInvalid = error !== undefined || props.isRejected;
  const actionLabel = props.isComplete ? 'Change' : 'Choose';

  return (
    <Card variant="outlined" style={isInvalid && { borderColor: colors.error }}>
      <Text role="heading" variant="overline" color="textSecondary">
        {label}
      </Text>
      <Row gap="md">
        {isEmpty ? (
          <IconTile name="account-plus-outline" />
        ) : (
          <AvatarStack names={playerIds.map(names.getFullName)} />
        )}
        <Stack fill>
          <Text variant="bodyStrong" color={isEmpty ? 'textSecondary' : 'text'}>
            {isEmpty ? 'Who played?' : names.getTeamLabel(playerIds)}
          </Text>
        </Stack>
        <Button
          variant="text"
          size="small"
          label={actionLabel}
          aria-label={`${actionLabel} ${label}`}
          onPress={props.onChoosePlayers}
        />
      </Row>
      {error ? (
        <Text role="alert" variant="captionStrong" color="error">
          {error}
        </Text>
      ) : null}
      <Stepper
        size="large"
        label={`${label} score`}
        min={0}
        max={MAX_SCORE}
        value={props.score}
        onChange={props.onChangeScore}
      />
    </Card>
  );
}
