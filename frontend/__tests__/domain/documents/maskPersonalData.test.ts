import { maskPersonalData } from '../../../domain/documents/maskPersonalData';
import { PLACEHOLDERS } from './documentCases';

const maskText = (text: string) =>
  maskPersonalData(text, PLACEHOLDERS)
    .map((segment) => segment.text)
    .join('');

const UNLABELLED_VALUES = {
  '[IBAN]': [
    'FR76 3000 6000 0112 3456 7890 189',
    'FR14 2004 1010 0505 0001 3M02 606',
    'fr7630006000011234567890189',
    'FR76\u00a03000\u00a06000\u00a00112\u00a03456\u00a07890\u00a0189',
    'FR76 3OOO 6000 0l12\n3456 7890 189',
    'GB29 NWBK 6016 1331 9268 19',
    'GB29NWBK60161331926819',
    'ES91 2100 0418 4502 0005 1332',
    'ES91-2100-0418-45-0200051332',
    'ES91 2100 **** **** **** 1332',
    'BE68 5390 0754 7034',
    'CH93 0076 2011 6238 5295 7',
    '2100 0418 45 0200051332',
  ],
  '[card]': [
    '4111 1111 1111 1111',
    '4111111111111111',
    '5500-0000-0000-0004',
    '3782 822463 10005',
    '4970 1012 3456 7891',
  ],
  '[ID]': [
    '1 85 05 78 006 084 36',
    '285052A00608436',
    '85.07.30-033.28',
    '756.9217.0769.85',
    '078-05-1120',
    'AB 12 34 56 C',
    'QQ123456C',
    '1234567FA',
    '12345678Z',
    '12.345.678-Z',
    'X1234567L',
    '28/12345678/40',
    'GOMC850312HDFRRR09',
    'GOMC850312AB1',
    '12.345.678-5',
    '20-12345678-6',
  ],
  '[email]': ['alice@example.com', "jean.o'neil+bills@mail.example.co.uk", 'JOSÉ@EXAMPLE.ES', 'alice @ example.fr'],
  '[phone]': [
    '06 39 98 12 34',
    '01.99.00.12.34',
    '0639981234',
    '0 800 123 456',
    '+33 6 39 98 12 34',
    '+33 (0)1 99 00 12 34',
    '0033 6 39 98 12 34',
    '0470 12 34 56',
    '021 123 45 67',
    '020 7946 0958',
    '07700 900123',
    '+44 7700 900123',
    '(555) 010-0142',
    '1-800-555-0199',
    '+1 514 555 0199',
    '612 345 678',
    '912 34 56 78',
    '91 234 56 78',
    '612345678',
    '(+34) 612 345 678',
    '55 1234 5678',
    '+54 9 11 1234-5678',
  ],
};

describe('maskPersonalData', () => {
  describe.each(Object.entries(UNLABELLED_VALUES))('%s', (placeholder, values) => {
    it.each(values)('masks %j', (value) => {
      expect(maskText(`Details: ${value}.`)).toBe(`Details: ${placeholder}.`);
    });

    it.each(values)('keeps the dates and amounts around %j', (value) => {
      expect(maskText(`12/03/2027 ${value} 30/03/2027`)).toBe(`12/03/2027 ${placeholder} 30/03/2027`);
      expect(maskText(`84,60 ${value} 120,00 €`)).toBe(`84,60 ${placeholder} 120,00 €`);
      expect(maskText(`${value} 15 March 2027`)).toBe(`${placeholder} 15 March 2027`);
    });
  });

  it.each([
    ['IBAN : FR76 3000 6000 0112 3456 789 189', 'IBAN : [IBAN]'],
    ['CLABE 032180000118359719', 'CLABE [IBAN]'],
    ['Sort code 60-16-13, account number 31926819', 'Sort code [IBAN]'],
    ['Account number 31926819, sort code 60-16-13', 'Account number [IBAN], sort code [IBAN]'],
    ['Card no. 1234 5678 9012 3456 exp 04/29', 'Card no. [card] exp 04/29'],
    ['SIN: 046 454 286', 'SIN: [ID]'],
    ['SSN 078051120', 'SSN [ID]'],
    ['Passeport n° 12AB34567', 'Passeport n° [ID]'],
    ['Numéro fiscal : 30 12 345 678 901', 'Numéro fiscal : [ID]'],
    ['DNI 30.123.456', 'DNI [ID]'],
    ['Cédula de ciudadanía No. 1.020.304.050', 'Cédula de ciudadanía No. [ID]'],
    ['Tel: 555-0142', 'Tel: [phone]'],
    ['Tel.912345678', 'Tel.[phone]'],
    ['Service client : 09 69 32 15 15', 'Service client : [phone]'],
    ['Questions about your bill: 020 7946 0958', 'Questions about your bill: [phone]'],
    ['Tél. 01 99 00 12 34/06 39 98 12 34', 'Tél. [phone]/[phone]'],
    ['Contact...alice@example.com', 'Contact...[email]'],
  ])('masks %j', (text, expected) => {
    expect(maskText(text)).toBe(expected);
  });

  it.each([
    'Du 01/03/2027 au 31/03/2027, 01.03.27 10.30, 2027-03-01, 01 03 2027',
    '01-03-2027 09-04-2027 02.03.2027 08:30',
    'Total 1 234 567,89 € or $612,345,678.00 or 612 345 678 € or 612.345.678,00',
    'Balance +1 250 000.00',
    'Invoice no. 0639981234',
    'Invoice #612345678',
    'Facture n° 2027-004518, FA-2027-0639981234, F0639981234',
    'Facture du 3 mars n° 0639981234',
    'Número de factura: 12345678Z',
    'Factura 27/003318',
    'Order 4111111111111111',
    'N° client : 0639981234',
    'SIRET 732 829 320 00074',
    'TVA FR12 345678901 FACTURE 2027001',
    '3 items @ 4.50 each',
    'Passport expires 12.04.2031',
    'Ejercicio fiscal 2026-2027',
    'Mobile 01/03/2027 19.99',
    'Readings 2024 2025 2026 2027',
  ])('keeps %j', (text) => {
    expect(maskText(text)).toBe(text);
  });

  it('returns each placeholder as a segment with its kind', () => {
    expect(maskPersonalData('Write to alice@example.com today', PLACEHOLDERS)).toEqual([
      { text: 'Write to ', maskKind: null },
      { text: '[email]', maskKind: 'email' },
      { text: ' today', maskKind: null },
    ]);
  });
});
