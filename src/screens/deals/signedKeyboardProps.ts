/** Replaces the decimal pad, which has no minus sign and no percent sign. */
export const SIGNED_KEYBOARD_PROPS = {
  inputMode: undefined,
  keyboardType: 'numbers-and-punctuation',
  autoCorrect: false,
} as const;
