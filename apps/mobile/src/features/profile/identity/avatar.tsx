import { corners, sizes, space } from '@ramak/tokens';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AvatarChoice } from '@/application/profile/save-identity';
import { Touchable } from '@/shared/components/controls/touchable';
import { Text } from '@/shared/components/display/text';
import { useColors } from '@/shared/theme/colors';

const EMOJI = Array.from('🦉🦊🐼🐱🐢🐝🌱🌻🌙🚀🎯🎓📚🧠🎧🏀🎨🍀');

export function Avatar({ avatar }: { avatar: AvatarChoice }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.round, styles.avatar, { backgroundColor: colors.accentTint }]}>
      {'emoji' in avatar ? (
        <Text allowFontScaling={false} style={styles.largeEmoji}>
          {avatar.emoji}
        </Text>
      ) : (
        <Image source={{ uri: avatar.uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

interface EmojiGridProps {
  avatar: AvatarChoice;
  onChange: (avatar: AvatarChoice) => void;
}

export function EmojiGrid({ avatar, onChange }: EmojiGridProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.grid}>
      {EMOJI.map((emoji) => {
        const isChosen = 'emoji' in avatar && avatar.emoji === emoji;
        return (
          <Touchable
            key={emoji}
            role="radio"
            label={emoji}
            aria-checked={isChosen}
            onPress={() => onChange({ emoji })}
            style={[
              styles.round,
              styles.choice,
              isChosen && { backgroundColor: colors.accentTint, borderColor: colors.accent },
            ]}
          >
            <Text allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corners.round,
  },
  avatar: { width: 72, height: 72 },
  largeEmoji: { fontSize: 36, lineHeight: 48 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s4 },
  choice: {
    width: sizes.control,
    height: sizes.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  emoji: { fontSize: 24, lineHeight: 32 },
});
