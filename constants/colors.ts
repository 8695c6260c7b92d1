const LIGHT_COLORS = {
  background: '#F6F2E8',
  surface: '#FFFDF8',
  surfaceMuted: '#EEE8D9',
  border: '#E0D8C3',
  outline: '#1D231B',
  shadow: '#1D231B',
  text: '#1D261B',
  textMuted: '#596354',
  primary: '#27402B',
  onPrimary: '#FBF7EC',
  primaryBackground: '#E1ECDA',
  accent: '#EBC668',
  onAccent: '#1D231B',
  accentBackground: '#FBEFC8',
  success: '#27683A',
  successBackground: '#DFEFD9',
  warning: '#825400',
  warningBackground: '#FBEFC8',
  danger: '#A93A24',
  dangerBackground: '#F9E2D9',
  bug: '#A93A24',
  bugBackground: '#F9E2D9',
  performance: '#825400',
  performanceBackground: '#FBEBC0',
  security: '#67399E',
  securityBackground: '#ECE2F7',
  readability: '#1C5B96',
  readabilityBackground: '#DEEBF8',
  design: '#0C6661',
  designBackground: '#D8EFEB',
  diffAdded: '#EBF5E4',
  diffAddedGutter: '#D8EBCE',
  diffRemoved: '#FCECE5',
  diffRemovedGutter: '#F6D9CE',
  syntaxKeyword: '#A02C5A',
  syntaxString: '#28652F',
  syntaxFunction: '#1C5B96',
  syntaxType: '#67399E',
  syntaxVariable: '#864500',
  syntaxConstant: '#0C6661',
  syntaxComment: '#5E6759',
  neutral: '#596354',
  neutralBackground: '#EEE8D9',
  scrim: '#1D231B8C',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#121712',
  surface: '#1B221B',
  surfaceMuted: '#262F25',
  border: '#323C30',
  outline: '#55634F',
  shadow: '#050705',
  text: '#F0ECDF',
  textMuted: '#A7B19F',
  primary: '#B9D9A9',
  onPrimary: '#14200F',
  primaryBackground: '#263724',
  accent: '#EBC668',
  onAccent: '#1D231B',
  accentBackground: '#3A3217',
  success: '#93D39B',
  successBackground: '#1F3623',
  warning: '#EBC668',
  warningBackground: '#3A3217',
  danger: '#F4A08B',
  dangerBackground: '#40241D',
  bug: '#F4A08B',
  bugBackground: '#40241D',
  performance: '#EBC668',
  performanceBackground: '#3A3217',
  security: '#CBAEF4',
  securityBackground: '#32284A',
  readability: '#92C4F2',
  readabilityBackground: '#1B3045',
  design: '#7CD5CC',
  designBackground: '#163734',
  diffAdded: '#1C2E1E',
  diffAddedGutter: '#243D27',
  diffRemoved: '#33201C',
  diffRemovedGutter: '#452823',
  syntaxKeyword: '#F39DBD',
  syntaxString: '#A9DB9B',
  syntaxFunction: '#92C4F2',
  syntaxType: '#CBAEF4',
  syntaxVariable: '#EFC184',
  syntaxConstant: '#7CD5CC',
  syntaxComment: '#9CA795',
  neutral: '#A7B19F',
  neutralBackground: '#262F25',
  scrim: '#000000A6',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };
export type ColorScheme = keyof typeof COLORS;

/** A foreground colour that has a matching background, such as danger and dangerBackground. */
export type Tint =
  | 'neutral'
  | 'primary'
  | 'success'
  | 'warning'
  | 'danger'
  | 'bug'
  | 'performance'
  | 'security'
  | 'readability'
  | 'design';
