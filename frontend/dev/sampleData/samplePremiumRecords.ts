import type { AppData } from '../../domain/records/appData';
import type { ChecklistItem } from '../../domain/records/checklist';
import type { Expense } from '../../domain/records/expense';
import { addDays } from '../../domain/time/dates';
import type { SelectText } from './sampleReminders';

type PremiumRecords = Pick<AppData, 'expenses' | 'monthlyIncome' | 'shoppingLists' | 'trips' | 'procedures'>;

interface SampleContext {
  today: string;
  selectText: SelectText;
  createId: () => string;
  reminderIdsByKey: Record<string, string>;
}

export function createSamplePremiumRecords({
  today,
  selectText,
  createId,
  reminderIdsByKey,
}: SampleContext): PremiumRecords {
  const createItems = (doneCount: number, texts: string): ChecklistItem[] =>
    texts.split('|').map((itemText, index) => ({ id: createId(), text: itemText, done: index < doneCount }));
  const createExpense = (name: string, amount: number, icon: string, fields: Partial<Expense>): Expense => ({
    id: createId(),
    name,
    icon,
    price: { amount, currency: 'EUR' },
    period: 'monthly',
    firstDueDate: today,
    ...fields,
  });

  return {
    monthlyIncome: { amount: 240_000, currency: 'EUR' },
    expenses: [
      createExpense(selectText('Rent', 'Loyer', 'Alquiler'), 95_000, 'home', {
        firstDueDate: `${today.slice(0, 7)}-01`,
        reminderId: reminderIdsByKey.rent,
      }),
      createExpense(selectText('School canteen', 'Cantine', 'Comedor escolar'), 8_490, 'silverware-fork-knife', {
        firstDueDate: addDays(today, -1),
        reminderId: reminderIdsByKey.canteen,
      }),
      createExpense(selectText('Car insurance', 'Assurance auto', 'Seguro del coche'), 61_200, 'car', {
        period: 'yearly',
        firstDueDate: addDays(today, 175),
        reminderId: reminderIdsByKey.insurance,
      }),
      createExpense(selectText('Water', 'Eau', 'Agua'), 13_500, 'water', {
        period: 'quarterly',
        firstDueDate: addDays(today, 2),
      }),
      createExpense('Internet', 3_999, 'wifi', {
        firstDueDate: addDays(today, 5),
        reminderId: reminderIdsByKey.internet,
      }),
      createExpense(selectText('Cloud storage', 'Stockage en ligne', 'Almacenamiento en la nube'), 0, 'cloud', {
        price: { amount: 3_000, currency: 'USD' },
        firstDueDate: addDays(today, 12),
      }),
    ],
    shoppingLists: [
      {
        id: createId(),
        name: selectText('Weekly groceries', 'Courses de la semaine', 'Compra semanal'),
        items: createItems(
          2,
          selectText(
            'Milk|Eggs|Bread|Tomatoes|Olive oil|Coffee|Apples|Washing-up liquid',
            'Lait|Œufs|Pain|Tomates|Huile d’olive|Café|Pommes|Liquide vaisselle',
            'Leche|Huevos|Pan|Tomates|Aceite de oliva|Café|Manzanas|Lavavajillas',
          ),
        ),
      },
    ],
    trips: [
      {
        id: createId(),
        destination: selectText('Lisbon', 'Lisbonne', 'Lisboa'),
        startDate: addDays(today, 12),
        endDate: addDays(today, 17),
        items: createItems(
          2,
          selectText(
            'Book the hotel|Passport|Phone charger|Walking shoes|Check in online',
            'Réserver l’hôtel|Passeport|Chargeur|Chaussures de marche|S’enregistrer en ligne',
            'Reservar el hotel|Pasaporte|Cargador|Zapatos cómodos|Facturar en línea',
          ),
        ),
      },
    ],
    procedures: [
      {
        id: createId(),
        title: selectText('Passport', 'Passeport', 'Pasaporte'),
        items: createItems(
          1,
          selectText(
            'Check the expiry date|Get photos taken|Fill in the form|Book an appointment|Hand in the application|Collect the passport',
            'Vérifier la date d’expiration|Faire des photos|Remplir le formulaire|Prendre rendez-vous|Déposer le dossier|Retirer le passeport',
            'Comprobar la caducidad|Hacerse fotos|Rellenar el formulario|Pedir cita|Entregar la solicitud|Recoger el pasaporte',
          ),
        ),
      },
    ],
  };
}
