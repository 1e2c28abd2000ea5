import Archivo_400Regular from '@fontsource/archivo/files/archivo-latin-400-normal.woff2';
import Archivo_600SemiBold from '@fontsource/archivo/files/archivo-latin-600-normal.woff2';
import Archivo_800ExtraBold from '@fontsource/archivo/files/archivo-latin-800-normal.woff2';

/** The Latin letters alone, at a third of the download. */
export const fonts = { Archivo_400Regular, Archivo_600SemiBold, Archivo_800ExtraBold };
