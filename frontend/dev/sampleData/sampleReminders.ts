import type { Language } from '../../domain/records/settings';
import type { ReminderDraft } from '../../domain/records/reminder';
import { addDays, addMonths } from '../../domain/time/dates';

/** Indexes into the sample's categories: the five defaults, then Car. */
export const CATEGORY_INDEXES = { health: 0, bills: 1, home: 2, appointments: 3, family: 4, car: 5 };

export interface SampleReminder extends Partial<Omit<ReminderDraft, 'checklist'>> {
  key: string;
  category: keyof typeof CATEGORY_INDEXES;
  checklistTexts?: string[];
}

export type SelectText = (en: string, fr: string, es: string) => string;

export function createTextSelector(language: Language): SelectText {
  return (en, fr, es) => ({ en, fr, es })[language];
}

export function listSampleReminders(today: string, selectText: SelectText): SampleReminder[] {
  const startDate = addDays(today, -40);
  return [
    {
      key: 'omega',
      category: 'health',
      title: selectText('Omega 3', 'Oméga 3', 'Omega 3'),
      type: 'health',
      startDate,
      recurrence: 'daily',
      times: ['08:00'],
      health: { doseLabel: selectText('2 capsules', '2 gélules', '2 cápsulas') },
    },
    {
      key: 'vitamin',
      category: 'health',
      title: selectText('Vitamin D', 'Vitamine D', 'Vitamina D'),
      type: 'health',
      startDate,
      recurrence: 'daily',
      times: ['12:30'],
      health: {
        doseLabel: selectText('1 capsule', '1 gélule', '1 cápsula'),
        instructions: selectText('With lunch', 'Pendant le déjeuner', 'Con la comida'),
      },
    },
    {
      key: 'canteen',
      category: 'bills',
      title: selectText('School canteen', 'Cantine', 'Comedor escolar'),
      startDate: addMonths(addDays(today, -1), -1),
      recurrence: 'monthly',
      times: ['18:00'],
    },
    {
      key: 'rent',
      category: 'bills',
      title: selectText('Rent', 'Loyer', 'Alquiler'),
      startDate: `${startDate.slice(0, 7)}-01`,
      recurrence: 'monthly',
      times: ['09:00'],
      alertOffsetsMin: [0, 1440],
    },
    {
      key: 'internet',
      category: 'bills',
      title: 'Internet',
      startDate: addMonths(addDays(today, 5), -1),
      recurrence: 'monthly',
      times: ['09:00'],
    },
    {
      key: 'dentist',
      category: 'appointments',
      title: selectText('Dentist', 'Dentiste', 'Dentista'),
      startDate: today,
      times: ['16:15'],
      alertOffsetsMin: [0, 60],
      notes: selectText('Second floor, door code 4512', 'Deuxième étage, code 4512', 'Segunda planta, código 4512'),
      checklistTexts: [
        selectText('Bring the insurance card', 'Prendre la carte de mutuelle', 'Llevar la tarjeta del seguro'),
        selectText('Ask for the invoice', 'Demander la facture', 'Pedir la factura'),
      ],
    },
    {
      key: 'haircut',
      category: 'appointments',
      title: selectText('Haircut', 'Coiffeur', 'Peluquería'),
      startDate: addDays(today, 9),
      times: ['11:00'],
    },
    {
      key: 'bins',
      category: 'home',
      title: selectText('Take the bins out', 'Sortir les poubelles', 'Sacar la basura'),
      startDate: addDays(today, -41),
      recurrence: 'weekly',
      times: ['19:00'],
    },
    {
      key: 'plants',
      category: 'home',
      title: selectText('Water the plants', 'Arroser les plantes', 'Regar las plantas'),
      startDate: addDays(today, -37),
      recurrence: 'daily',
      interval: 4,
      times: ['18:00'],
    },
    {
      key: 'grandma',
      category: 'family',
      title: selectText('Call Grandma', 'Appeler Mamie', 'Llamar a la abuela'),
      startDate: addDays(today, -35),
      recurrence: 'weekly',
      times: ['19:00'],
    },
    {
      key: 'birthday',
      category: 'family',
      title: selectText('Léa’s birthday', 'Anniversaire de Léa', 'Cumpleaños de Lea'),
      startDate: addDays(today, 17),
      recurrence: 'yearly',
      times: ['09:00'],
      alertOffsetsMin: [0, 4320],
    },
    {
      key: 'tyres',
      category: 'car',
      title: selectText(
        'Check the tyre pressure',
        'Vérifier la pression des pneus',
        'Revisar la presión de las ruedas',
      ),
      startDate: addDays(today, 3),
      recurrence: 'monthly',
      interval: 2,
      times: ['10:00'],
    },
  ];
}

export function listPremiumSampleReminders(today: string, selectText: SelectText): SampleReminder[] {
  return [
    {
      key: 'insurance',
      category: 'car',
      title: selectText('Car insurance', 'Assurance auto', 'Seguro del coche'),
      type: 'renewal',
      startDate: addMonths(addDays(today, 83), 3),
      recurrence: 'yearly',
      times: ['09:00'],
      renewal: { noticePeriod: { amount: 3, unit: 'months' }, price: { amount: 61200, currency: 'EUR' } },
      checklistTexts: [
        selectText(
          'Find last year’s contract',
          'Retrouver le contrat de l’an dernier',
          'Buscar el contrato del año pasado',
        ),
        selectText('Ask for two quotes', 'Demander deux devis', 'Pedir dos presupuestos'),
        selectText('Send the notice letter', 'Envoyer la lettre de résiliation', 'Enviar la carta de baja'),
      ],
    },
    {
      key: 'washer',
      category: 'home',
      title: selectText('Washing machine', 'Lave-linge', 'Lavadora'),
      type: 'purchase',
      startDate: addDays(today, 36),
      times: ['09:00'],
      purchase: {
        store: 'Electro Centre',
        price: { amount: 44900, currency: 'EUR' },
        purchaseDate: addMonths(addDays(today, 36), -24),
        warrantyEnd: addDays(today, 36),
      },
    },
  ];
}
