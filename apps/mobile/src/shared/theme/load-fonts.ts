import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import { fonts } from '@ramak/tokens';
import { loadAsync } from 'expo-font';
import symbolFont from 'expo-symbols/androidWeights/regular';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fonts.serif]: SourceSerif4_400Regular,
    [fonts.mono]: IBMPlexMono_500Medium,
    [symbolFont.name]: symbolFont.font,
  });
}
