import { defineStrings } from '../../platform/i18n';

export const useDestinationStrings = defineStrings('destinations', {
  en: {
    title: 'Bank accounts',
    intro: 'Where your early payouts from {{workplace}} can go.',
    privacy: 'Tiptrack keeps only the last four digits of an account number.',
    card: 'Company card',
    arrivesSoon: 'Arrives within minutes',
    arrivesOn: 'Arrives by {{day}}',
    held: 'On hold for your safety until {{time}}',
    disabled: 'Can’t be used: the bank says it’s closed or unknown',
    type: { label: 'Account type', checking: 'Checking', savings: 'Savings' },
    field: {
      label: { label: 'Nickname', hint: 'For example, “My checking”.', error: 'Give the account a name.' },
      routingNumber: {
        label: 'Routing number',
        hint: 'Nine digits, in your bank’s app or on a check.',
        error: 'That isn’t a valid routing number. Check all nine digits.',
      },
      accountNumber: { label: 'Account number', error: 'An account number has 4 to 17 digits.' },
      repeated: { label: 'Account number again', error: 'The two account numbers don’t match.' },
      password: {
        label: 'Your Tiptrack password',
        hint: 'So that nobody else can add an account. We’ll also e-mail you.',
        error: 'Enter your password.',
      },
    },
    add: {
      title: 'Add a bank account',
      submit: 'Add account',
      checkFields: 'Check the marked fields.',
      hold: 'To keep your tips safe, an account added now can be used from {{time}}.',
    },
    edit: {
      title: 'Bank account',
      save: 'Save',
      remove: 'Remove this account',
      removeTitle: 'Remove {{name}}?',
      removeMessage: 'Payouts on their way will still arrive. An account that you add later starts with a safety hold.',
      removeConfirm: 'Remove',
    },
  },
  es: {
    title: 'Cuentas bancarias',
    intro: 'Adónde pueden ir tus adelantos de {{workplace}}.',
    privacy: 'Tiptrack solo guarda los últimos cuatro dígitos del número de cuenta.',
    card: 'Tarjeta de empresa',
    arrivesSoon: 'Llega en minutos',
    arrivesOn: 'Llega para el {{day}}',
    held: 'En espera por tu seguridad hasta el {{time}}',
    disabled: 'No se puede usar: el banco dice que está cerrada o no existe',
    type: { label: 'Tipo de cuenta', checking: 'Cheques', savings: 'Ahorros' },
    field: {
      label: { label: 'Nombre', hint: 'Por ejemplo, “Mi cuenta de cheques”.', error: 'Ponle un nombre a la cuenta.' },
      routingNumber: {
        label: 'Número de ruta',
        hint: 'Nueve dígitos, en la app de tu banco o en un cheque.',
        error: 'Ese número de ruta no es válido. Revisa los nueve dígitos.',
      },
      accountNumber: { label: 'Número de cuenta', error: 'Un número de cuenta tiene de 4 a 17 dígitos.' },
      repeated: { label: 'Repite el número de cuenta', error: 'Los dos números de cuenta no coinciden.' },
      password: {
        label: 'Tu contraseña de Tiptrack',
        hint: 'Para que nadie más pueda agregar una cuenta. También te avisaremos por correo.',
        error: 'Escribe tu contraseña.',
      },
    },
    add: {
      title: 'Agregar una cuenta',
      submit: 'Agregar cuenta',
      checkFields: 'Revisa los campos marcados.',
      hold: 'Una cuenta agregada ahora se podrá usar desde el {{time}}, para proteger tus propinas.',
    },
    edit: {
      title: 'Cuenta bancaria',
      save: 'Guardar',
      remove: 'Quitar esta cuenta',
      removeTitle: '¿Quitar {{name}}?',
      removeMessage:
        'Los pagos en camino llegarán igual. Una cuenta que agregues después tendrá una espera de seguridad.',
      removeConfirm: 'Quitar',
    },
  },
});
