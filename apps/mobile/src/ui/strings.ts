import { defineStrings } from '../platform/i18n';

export const useUiStrings = defineStrings('ui', {
  en: {
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    retry: 'Retry',
    loading: 'Loading',
    showText: 'Show password',
    hideText: 'Hide password',
    offline: 'Offline',
    unreachable: 'Can’t reach Tiptrack',
    updated: 'Updated {{time}}',
    notLoaded: 'This didn’t load',
    notSaved: 'This isn’t saved on your phone yet. It will load when you are back online.',
    discard: {
      title: 'Discard what you typed?',
      message: 'It hasn’t been saved or sent.',
      confirm: 'Discard',
      cancel: 'Keep editing',
    },
    amount: {
      empty: 'Enter an amount.',
      unclear: 'Is that thousands or cents? Type it like 1250 or 1.25.',
      invalid: 'Use digits and at most two decimals, like 55 or 55.50.',
    },
  },
  es: {
    back: 'Atrás',
    close: 'Cerrar',
    cancel: 'Cancelar',
    retry: 'Reintentar',
    loading: 'Cargando',
    showText: 'Mostrar contraseña',
    hideText: 'Ocultar contraseña',
    offline: 'Sin conexión',
    unreachable: 'Tiptrack no responde',
    updated: 'Actualizado {{time}}',
    notLoaded: 'No se pudo cargar',
    notSaved: 'Aún no está guardado en tu teléfono. Se cargará cuando vuelva la conexión.',
    discard: {
      title: '¿Descartar lo que escribiste?',
      message: 'No se ha guardado ni enviado.',
      confirm: 'Descartar',
      cancel: 'Seguir editando',
    },
    amount: {
      empty: 'Escribe una cantidad.',
      unclear: '¿Son miles o centavos? Escríbelo como 1250 o 1.25.',
      invalid: 'Usa números y dos decimales como máximo, como 55 o 55.50.',
    },
  },
});
