import { StyleSheet, View } from 'react-native';

import { emptyCourtPalettes } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { CourtArt } from '../art/CourtArt';
import { Button, type ButtonProps } from '../controls/Button';
import { Card } from '../display/Card';
import { Icon, type IconName } from '../display/Icon';
import { ListRow } from '../display/ListRow';
import { Text } from '../display/Text';

type EmptyStateProps = {
  title: string;
  message?: string;
  /** Replaces the court art. */
  icon?: IconName;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** A small card for one section of a screen. */
  compact?: boolean;
};

export function EmptyState(props: EmptyStateProps) {
  const { title, message, icon, action, secondaryAction } = props;

  if (props.compact) {
    const art = <EmptyArt icon={icon} size={48} />;
    return (
      <Card>
        <ListRow flush title={title} subtitle={message} leading={art} />
        {action && <Button variant="tonal" size="small" {...action} />}
        {secondaryAction && <Button variant="text" size="small" {...secondaryAction} />}
      </Card>
    );
  }

  return (
    <View style={styles.container}>
      <EmptyArt icon={icon} size={icon ? 96 : 150} />
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="text" size="small" {...secondaryAction} />}
    </View>
  );
}

function EmptyArt({ icon, size }: { icon?: IconName; size: number }) {
  const { isDark } = useAppTheme();
  const palette = emptyCourtPalettes[isDark ? 'dark' : 'light'];
  const frame = [styles.art, { width: size, height: size, backgroundColor: palette.surround }];
  return icon ? (
    <View style={frame}>
      <Icon name={icon} size={size * 0.46} color="primaryText" />
    </View>
  ) : (
    <CourtArt palette={palette} style={frame} />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xl * 2,
  },
  art: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
  text: { gap: spacing.sm, maxWidth: 280, marginVertical: spacing.sm },
});
