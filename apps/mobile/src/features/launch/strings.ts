import { defineStrings } from '../../platform/i18n';

export const useLaunchStrings = defineStrings('launch', {
  en: {
    loading: 'Loading your tips',
    notLoaded: 'Your tips didn’t load',
    retry: 'Retry',
    signOut: 'Sign out',
    link: {
      title: 'One step left',
      intro: 'Your account isn’t linked to a workplace yet. Your employer must add you.',
      email: 'Your sign-in e-mail',
      show: 'Show this e-mail address to your manager.',
      add: 'They add it to your profile in the workplace’s tip system.',
      wait: 'Your tips appear here within a few minutes.',
      other: 'Does work have a different address for you? Sign out and create an account with that one.',
      check: 'Check again',
      notYet: 'Not linked yet. This screen moves on by itself once you are.',
      account: 'Delete account',
    },
    missing: {
      title: 'Not found',
      heading: 'There’s nothing at this link',
      message: 'It may be old or mistyped.',
      home: 'Go to Home',
    },
    crash: { title: 'Something went wrong', message: 'The app hit a problem. Your tips and payouts are safe.' },
  },
  es: {
    loading: 'Cargando tus propinas',
    notLoaded: 'Tus propinas no se cargaron',
    retry: 'Reintentar',
    signOut: 'Cerrar sesión',
    link: {
      title: 'Falta un paso',
      intro: 'Tu cuenta aún no está vinculada a un lugar de trabajo. Tu empleador debe agregarte.',
      email: 'Tu correo de acceso',
      show: 'Muéstrale este correo a tu gerente.',
      add: 'Lo agregará a tu perfil en el sistema de propinas del trabajo.',
      wait: 'Tus propinas aparecerán aquí en unos minutos.',
      other: '¿En el trabajo tienen otro correo tuyo? Cierra sesión y crea una cuenta con ese.',
      check: 'Revisar de nuevo',
      notYet: 'Aún no está vinculada. Esta pantalla avanzará sola cuando lo esté.',
      account: 'Eliminar cuenta',
    },
    missing: {
      title: 'No encontrado',
      heading: 'No hay nada en este enlace',
      message: 'Puede ser antiguo o estar mal escrito.',
      home: 'Ir al inicio',
    },
    crash: { title: 'Algo salió mal', message: 'La app tuvo un problema. Tus propinas y tus pagos están a salvo.' },
  },
});
