import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { FONTS, type ColorName } from '@/theme/tokens';

export type TextVariant = keyof typeof variantStyles;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: Exclude<keyof typeof FONTS, 'display'>;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Uses tabular digits, so that columns align and live figures do not shift. */
  isNumeric?: boolean;
}

/** Text that is already large scales less, as it does in the system's own text styles. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  hero: 1.3,
  title: 1.3,
  heading: 1.6,
  large: 2,
  body: 2,
  caption: 2,
};

/** A further limit for text in bars that do not scroll, which would otherwise fill the screen. */
export const FontScaleLimit = createContext(Infinity);

/** The display font's 1 can pass for a 7, as in "1% milk". */
function renderDigitsInInter(text: string): ReactNode {
  return text.split(/(\d+)/).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={styles.titleDigits}>
        {part}
      </Text>
    ),
  );
}

/** The app's only text component. A nested one needs the same `variant` as its parent. */
export function AppText(props: AppTextProps): ReactNode {
  const {
    variant = 'body',
    weight,
    color = 'text',
    align,
    isNumeric,
    style,
    children,
    ...textProps
  } = props;
  const { colors } = useTheme();
  const isDisplayFont = variantStyles[variant].fontFamily === FONTS.display;
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALES[variant], use(FontScaleLimit))}
      {...textProps}
      style={[
        variantStyles[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONTS[weight] },
        isNumeric && styles.numeric,
        style,
      ]}
    >
      {isDisplayFont && typeof children === 'string' ? renderDigitsInInter(children) : children}
    </Text>
  );
}

const variantStyles = StyleSheet.create({
  hero: { fontFamily: FONTS.bold, fontSize: 42, lineHeight: 50, letterSpacing: -1.2 },
  title: { fontFamily: FONTS.display, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: FONTS.display, fontSize: 18, lineHeight: 24 },
  large: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
});

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
  titleDigits: { fontFamily: FONTS.bold },
});
