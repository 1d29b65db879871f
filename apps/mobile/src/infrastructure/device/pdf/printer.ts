import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import {
  A4_PAGE_RULE,
  A4_POINTS,
  PAGE_MARGIN_POINTS as margin,
  type Printer,
} from '@/infrastructure/ports/pdf';

// iOS takes its margins as an option and Android from CSS. Given both, WebKit may apply both.
const isIos = Platform.OS === 'ios';
const platformOptions = isIos
  ? { margins: { top: margin, right: margin, bottom: margin, left: margin } }
  : { textZoom: 100 };

export const printer: Printer = {
  pageRule: isIos ? '' : A4_PAGE_RULE,

  async printToFile(html) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, ...platformOptions });
    return uri;
  },
};
