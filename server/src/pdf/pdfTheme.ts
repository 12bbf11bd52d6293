/** US Letter, in points. */
export const PAGE = { width: 612, height: 792, margin: 54, contentWidth: 504, contentBottom: 716 };

export const COLORS = {
  text: '#12211C',
  secondaryText: '#55635D',
  divider: '#E4E1D7',
  panel: '#F6F4EE',
  brand: '#0E4A3A',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#C4DDD2',
  accent: '#CDEB8B',
};

export const FONT_FILES = {
  regular: 'Figtree-Regular.ttf',
  semiBold: 'Figtree-SemiBold.ttf',
  serif: 'SourceSerif4-Medium.ttf',
};

export interface TextStyle {
  font: keyof typeof FONT_FILES;
  size: number;
  color: string;
}

export const TEXT_STYLES = {
  brand: { font: 'semiBold', size: 13, color: COLORS.onBrand },
  title: { font: 'serif', size: 26, color: COLORS.onBrand },
  subtitle: { font: 'regular', size: 10.5, color: COLORS.onBrandSecondary },
  figure: { font: 'serif', size: 32, color: COLORS.text },
  heading: { font: 'semiBold', size: 13, color: COLORS.text },
  body: { font: 'regular', size: 10.5, color: COLORS.text },
  strong: { font: 'semiBold', size: 10.5, color: COLORS.text },
  secondary: { font: 'regular', size: 10, color: COLORS.secondaryText },
  caption: { font: 'regular', size: 8.5, color: COLORS.secondaryText },
} satisfies Record<string, TextStyle>;
