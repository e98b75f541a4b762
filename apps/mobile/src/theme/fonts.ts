import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

export const fonts = { Inter: Inter_400Regular, InterSemiBold: Inter_600SemiBold };
