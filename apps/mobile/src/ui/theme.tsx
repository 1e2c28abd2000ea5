import { createContext, type ReactNode, use } from 'react';
import { type TextStyle, useColorScheme } from 'react-native';

const light = {
  ground: '#FFFFFF',
  tint: '#EEF2FC',
  rule: '#D5DBEC',
  outline: '#737D9B',
  ink: '#0C1533',
  inkSoft: '#4C5677',
  field: '#1238C4',
  fieldTint: '#0C2A9C',
  fieldRule: '#5673DD',
  onField: '#FFFFFF',
  onFieldSoft: '#CBD6FF',
  accent: '#1238C4',
  onAccent: '#FFFFFF',
  live: '#FFC933',
  onLive: '#0C1533',
  good: '#0B6B43',
  goodGround: '#E2F4EA',
  warn: '#7A4B00',
  warnGround: '#FCF0DA',
  bad: '#B3231C',
  badGround: '#FCE9E7',
  scrim: '#0A0F1F99',
};

export type Colors = typeof light;
export type Color = keyof Colors;

const dark: Colors = {
  ...light,
  ground: '#0A0F1F',
  tint: '#151C33',
  rule: '#29324F',
  outline: '#7682A8',
  ink: '#F1F4FD',
  inkSoft: '#A7B1D1',
  field: '#16298A',
  fieldTint: '#0F1C66',
  fieldRule: '#4358BD',
  onFieldSoft: '#BAC6F7',
  accent: '#93ABFF',
  onAccent: '#0A0F1F',
  good: '#5FD9A0',
  goodGround: '#0E2A23',
  warn: '#FFCF70',
  warnGround: '#2E2412',
  bad: '#FF948C',
  badGround: '#36161B',
  scrim: '#000000B3',
};

const onField = (page: Colors): Colors => ({
  ...page,
  ground: page.field,
  tint: page.fieldTint,
  rule: page.fieldRule,
  outline: page.onFieldSoft,
  ink: page.onField,
  inkSoft: page.onFieldSoft,
  accent: page.onField,
  onAccent: page.field,
});

const palettes = { light, dark };
const fieldPalettes = { light: onField(light), dark: onField(dark) };

const IsOnField = createContext(false);

/** Turns the palette inside out, so that any component is white on cobalt within it. */
export function OnField({ children, value = true }: { children: ReactNode; value?: boolean }) {
  return <IsOnField value={value}>{children}</IsOnField>;
}

export function useColors(): Colors {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (use(IsOnField) ? fieldPalettes : palettes)[scheme];
}

export type Tone = 'neutral' | 'live' | 'good' | 'warn' | 'bad';

export const tones = {
  neutral: { ground: 'tint', ink: 'inkSoft' },
  live: { ground: 'live', ink: 'onLive' },
  good: { ground: 'goodGround', ink: 'good' },
  warn: { ground: 'warnGround', ink: 'warn' },
  bad: { ground: 'badGround', ink: 'bad' },
} satisfies Record<Tone, { ground: Color; ink: Color }>;

const regular = 'Archivo_400Regular';
const semibold = 'Archivo_600SemiBold';
const heavy = 'Archivo_800ExtraBold';

export const typeStyles = {
  hero: { fontFamily: heavy, fontSize: 48, lineHeight: 52, letterSpacing: -1.2 },
  figure: { fontFamily: heavy, fontSize: 30, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: heavy, fontSize: 24, lineHeight: 28, letterSpacing: -0.3 },
  strong: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: regular, fontSize: 14, lineHeight: 19 },
  smallStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: semibold, fontSize: 12, lineHeight: 16, letterSpacing: 1.2, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
export type TypeStyle = keyof typeof typeStyles;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const radius = { control: 4, plate: 6 } as const;
export const size = { target: 44, button: 52, row: 60, page: 640 } as const;

/** For seven targets in a row. On a narrow phone it reaches into the gutters, so that each is still wide enough. */
export const weekWide = { width: '100%', minWidth: 7 * size.target + 2, alignSelf: 'center' } as const;
