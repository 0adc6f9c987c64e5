import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular'
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold'
import { EBGaramond_500Medium } from '@expo-google-fonts/eb-garamond/500Medium'
import { EBGaramond_500Medium_Italic } from '@expo-google-fonts/eb-garamond/500Medium_Italic'
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'
import { Asset } from 'expo-asset'

export const ICON_FONT_FAMILY = 'MaterialDesignIcons'

const FONTS = [
  { family: 'EB Garamond', asset: EBGaramond_500Medium, weight: '500' },
  { family: 'EB Garamond', asset: EBGaramond_500Medium_Italic, weight: '500', style: 'italic' },
  { family: 'Atkinson Hyperlegible', asset: AtkinsonHyperlegible_400Regular, weight: '400' },
  { family: 'Atkinson Hyperlegible', asset: AtkinsonHyperlegible_700Bold, weight: '700' },
  { family: ICON_FONT_FAMILY, asset: iconFont },
]

async function loadFont({ family, asset, ...descriptors }) {
  const fontFace = new FontFace(family, `url("${Asset.fromModule(asset).uri}")`, descriptors)
  document.fonts.add(await fontFace.load())
}

/** Registers the fonts that a phone build embeds, under the same family names. */
export function loadFonts() {
  return Promise.all(FONTS.map(loadFont))
}
