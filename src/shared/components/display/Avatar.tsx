import { StyleSheet, View } from 'react-native';

import { avatarColors } from '@/constants/colors';
import { radius } from '@/constants/layout';
import { selectByKey } from '@/shared/helpers/selectByKey';
import { formatNameList, getInitials } from '@/shared/helpers/text';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { Text } from './Text';

const DEFAULT_SIZE = 36;

type CircleProps = { text: string; size: number; backgroundColor: string };

function AvatarCircle({ text, size, backgroundColor }: CircleProps) {
  const { colors } = useAppTheme();
  const fontSize = Math.round(size / 3);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor, borderColor: colors.surface },
      ]}
    >
      <Text
        variant="title"
        color="onAccent"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {text}
      </Text>
    </View>
  );
}

export function Avatar({ name, size = DEFAULT_SIZE }: { name: string; size?: number }) {
  const backgroundColor = selectByKey(avatarColors, name);
  return <AvatarCircle text={getInitials(name)} size={size} backgroundColor={backgroundColor} />;
}

type AvatarStackProps = { names: string[]; maxCount?: number };

export function AvatarStack({ names, maxCount = 5 }: AvatarStackProps) {
  const visibleNames = names.length > maxCount ? names.slice(0, maxCount - 1) : names;
  const hiddenCount = names.length - visibleNames.length;
  const label = formatNameList(hiddenCount > 0 ? [...visibleNames, `${hiddenCount} more`] : names);
  if (names.length === 0) return null;

  return (
    <View accessible role="img" aria-label={label} style={styles.stack}>
      {visibleNames.map((name, index) => (
        <View key={index} style={index > 0 && styles.overlapping}>
          <Avatar name={name} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={styles.overlapping}>
          <AvatarCircle
            text={`+${hiddenCount}`}
            size={DEFAULT_SIZE}
            backgroundColor={avatarColors[3]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.full,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stack: { flexDirection: 'row' },
  overlapping: { marginLeft: -DEFAULT_SIZE / 6 },
});
