import { defineStrings } from '../../platform/i18n';

export const useWorkplaceStrings = defineStrings('workplaces', {
  en: {
    title: 'Workplaces',
    intro: 'Each job has its own shifts, paydays and balance.',
    switch: '{{name}}, switch workplace',
    left: 'You left this job',
    missing: 'Missing a job? Ask its manager to add {{email}}.',
  },
  es: {
    title: 'Trabajos',
    intro: 'Cada trabajo tiene sus propios turnos, días de pago y saldo.',
    switch: '{{name}}, cambiar de trabajo',
    left: 'Dejaste este trabajo',
    missing: '¿Falta un trabajo? Pide a su gerente que agregue {{email}}.',
  },
});
