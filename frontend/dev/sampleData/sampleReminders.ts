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

export function listSampleReminders(today: string, text: SelectText): SampleReminder[] {
  const startDate = addDays(today, -40);
  return [
    {
      key: 'omega',
      category: 'health',
      title: text('Omega 3', 'Oméga 3', 'Omega 3'),
      type: 'health',
      startDate,
      recurrence: 'daily',
      times: ['08:00'],
      health: { doseLabel: text('2 capsules', '2 gélules', '2 cápsulas') },
    },
    {
      key: 'vitamin',
      category: 'health',
      title: text('Vitamin D', 'Vitamine D', 'Vitamina D'),
      type: 'health',
      startDate,
      recurrence: 'daily',
      times: ['12:30'],
      health: {
        doseLabel: text('1 capsule', '1 gélule', '1 cápsula'),
        instructions: text('With lunch', 'Pendant le déjeuner', 'Con la comida'),
      },
    },
    {
      key: 'canteen',
      category: 'bills',
      title: text('School canteen', 'Cantine', 'Comedor escolar'),
      startDate: addMonths(addDays(today, -1), -1),
      recurrence: 'monthly',
      times: ['18:00'],
    },
    {
      key: 'rent',
      category: 'bills',
      title: text('Rent', 'Loyer', 'Alquiler'),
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
      title: text('Dentist', 'Dentiste', 'Dentista'),
      startDate: today,
      times: ['16:15'],
      alertOffsetsMin: [0, 60],
      notes: text('Second floor, door code 4512', 'Deuxième étage, code 4512', 'Segunda planta, código 4512'),
      checklistTexts: [
        text('Bring the insurance card', 'Prendre la carte de mutuelle', 'Llevar la tarjeta del seguro'),
        text('Ask for the invoice', 'Demander la facture', 'Pedir la factura'),
      ],
    },
    {
      key: 'haircut',
      category: 'appointments',
      title: text('Haircut', 'Coiffeur', 'Peluquería'),
      startDate: addDays(today, 9),
      times: ['11:00'],
    },
    {
      key: 'bins',
      category: 'home',
      title: text('Take the bins out', 'Sortir les poubelles', 'Sacar la basura'),
      startDate: addDays(today, -41),
      recurrence: 'weekly',
      times: ['19:00'],
    },
    {
      key: 'plants',
      category: 'home',
      title: text('Water the plants', 'Arroser les plantes', 'Regar las plantas'),
      startDate: addDays(today, -37),
      recurrence: 'daily',
      interval: 4,
      times: ['18:00'],
    },
    {
      key: 'grandma',
      category: 'family',
      title: text('Call Grandma', 'Appeler Mamie', 'Llamar a la abuela'),
      startDate: addDays(today, -35),
      recurrence: 'weekly',
      times: ['19:00'],
    },
    {
      key: 'birthday',
      category: 'family',
      title: text('Léa’s birthday', 'Anniversaire de Léa', 'Cumpleaños de Lea'),
      startDate: addDays(today, 17),
      recurrence: 'yearly',
      times: ['09:00'],
      alertOffsetsMin: [0, 4320],
    },
    {
      key: 'tyres',
      category: 'car',
      title: text('Check the tyre pressure', 'Vérifier la pression des pneus', 'Revisar la presión de las ruedas'),
      startDate: addDays(today, 3),
      recurrence: 'monthly',
      interval: 2,
      times: ['10:00'],
    },
  ];
}

export function listPremiumSampleReminders(today: string, text: SelectText): SampleReminder[] {
  return [
    {
      key: 'insurance',
      category: 'car',
      title: text('Car insurance', 'Assurance auto', 'Seguro del coche'),
      type: 'renewal',
      startDate: addMonths(addDays(today, 83), 3),
      recurrence: 'yearly',
      times: ['09:00'],
      renewal: { noticePeriod: { amount: 3, unit: 'months' }, price: { amount: 61200, currency: 'EUR' } },
      checklistTexts: [
        text('Find last year’s contract', 'Retrouver le contrat de l’an dernier', 'Buscar el contrato del año pasado'),
        text('Ask for two quotes', 'Demander deux devis', 'Pedir dos presupuestos'),
        text('Send the notice letter', 'Envoyer la lettre de résiliation', 'Enviar la carta de baja'),
      ],
    },
    {
      key: 'washer',
      category: 'home',
      title: text('Washing machine', 'Lave-linge', 'Lavadora'),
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
