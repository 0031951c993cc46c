import type { Language } from '../../domain/records/settings';
import type { ApiSchemas } from '../../services/api/Api';

const SUGGESTIONS: Record<Language, [text: string, reason: string][]> = {
  en: [
    ['Light rain jacket', 'Showers are common at this time of year.'],
    ['Jumper', 'Evenings are often cool.'],
    ['Walking shoes', 'Mild days are good for exploring on foot.'],
    ['Sunglasses', 'The sun is low and bright between showers.'],
  ],
  fr: [
    ['Veste de pluie légère', 'Les averses sont fréquentes à cette saison.'],
    ['Pull', 'Les soirées sont souvent fraîches.'],
    ['Chaussures de marche', 'La douceur se prête aux visites à pied.'],
    ['Lunettes de soleil', 'Le soleil est bas et vif entre les averses.'],
  ],
  es: [
    ['Chubasquero ligero', 'Los chubascos son frecuentes en esta época.'],
    ['Jersey', 'Las noches suelen ser frescas.'],
    ['Zapatos cómodos', 'Los días templados invitan a caminar.'],
    ['Gafas de sol', 'El sol está bajo y deslumbra entre chubascos.'],
  ],
};

const INVOICE_TITLES: Record<Language, string> = {
  en: 'Pay the electricity bill',
  fr: 'Payer la facture d’électricité',
  es: 'Pagar la factura de la luz',
};

export function listCannedSuggestions(language: Language): ApiSchemas['TripSuggestion'][] {
  return SUGGESTIONS[language].map(([text, reason]) => ({ text, reason }));
}

/** Always proposes the sample invoice. As on the server, a source line is null unless `text` has it. */
export function buildCannedProposal({ text, language }: ApiSchemas['DocumentRequest']): ApiSchemas['DocumentProposal'] {
  const findLine = (pattern: RegExp): string | null => text.split('\n').find((line) => pattern.test(line)) ?? null;
  return {
    title: INVOICE_TITLES[language],
    type: 'standard',
    date: '2027-03-30',
    dateSourceLine: findLine(/30 (de )?mar/i),
    time: null,
    recurrence: 'none',
    amount: '84.60',
    currency: text.includes('£') ? 'GBP' : 'EUR',
    amountSourceLine: findLine(/84[.,]60/),
    notes: null,
  };
}
