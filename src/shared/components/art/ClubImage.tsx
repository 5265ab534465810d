import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getApiUrl } from '@/api/client';
import { courtPalettes } from '@/constants/colors';
import { radius, sizes } from '@/constants/layout';
import { selectByKey } from '@/shared/helpers/selectByKey';

import { CourtArt } from './CourtArt';

type ClubImageProps = {
  clubId: string;
  /** The photo's path on the server. The court art stays visible until the photo loads. */
  photoUrl?: string | null;
  variant?: 'thumbnail' | 'banner';
  style?: StyleProp<ViewStyle>;
};

export function ClubImage({ clubId, photoUrl, variant = 'thumbnail', style }: ClubImageProps) {
  return (
    <View aria-hidden style={[styles.frame, styles[variant], style]}>
      <CourtArt
        palette={selectByKey(courtPalettes, clubId)}
        lineWidth={variant === 'thumbnail' ? 1.3 : undefined}
        style={StyleSheet.absoluteFill}
      />
      {photoUrl ? (
        <Image
          source={getApiUrl(photoUrl)}
          recyclingKey={clubId}
          accessibilityLabel=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  thumbnail: { width: sizes.image, height: sizes.image, borderRadius: radius.tile },
  banner: { height: 190, borderRadius: radius.highlight },
});
