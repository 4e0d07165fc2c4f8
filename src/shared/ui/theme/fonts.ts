/** The fonts of a navigation theme. Each file carries its own weight, so none is added. */
export const FONTS = {
  regular: { fontFamily: 'Inter-Regular', fontWeight: 'normal' },
  medium: { fontFamily: 'Inter-SemiBold', fontWeight: 'normal' },
  bold: { fontFamily: 'Inter-SemiBold', fontWeight: 'normal' },
  heavy: { fontFamily: 'Inter-Bold', fontWeight: 'normal' },
} as const;
