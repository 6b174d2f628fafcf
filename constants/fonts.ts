import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';

export const FONTS = {
  Fraunces_600SemiBold,
  Nunito_400Regular,
  Nunito_700Bold,
  ...MaterialIcons.font,
};
