export type SampleKind = 'invoice' | 'renewal' | 'prescription' | 'unreadable';

/** The text that OCR would read from a photo of each sample. Every name and number is invented. */
export const SAMPLE_DOCUMENTS: Record<'en' | 'fr' | 'es', Record<SampleKind, string>> = {
  en: {
    invoice: `Brightwell Energy
Electricity bill
Invoice no. 2027-004518, issued 2 March 2027
Ms Alice Fenwick, 18 Orchard Lane, Harlow
Electricity used: 312 kWh
Total to pay: £84.60
Payment due by 30 March 2027
Pay by bank transfer to GB29 NWBK 6016 1331 9268 19
Questions? Call 020 7946 0958 or write to billing@brightwell.example`,
    renewal: `Harbourstone Insurance
Your home insurance renewal
Policy HM-000917
Your policy renews on 1 September 2027.
Annual premium: £284.60
To cancel, give us one month's notice.
Call 0161 496 0123 or write to renewals@harbourstone.example`,
    prescription: `Willowbank Surgery
Prescription for Alice Fenwick
Amoxicillin 500 mg capsules
Take one three times a day for 7 days
Dr R. Penhale, 8 March 2027`,
    unreadable: `..» rn 0Oxq ': ,. tt t;%; fI\n~ xq ':« 0O |,. )jnn {l =-wv ~ )j\n/(t; ii1 .. )jnn xq ^°° t; Il`,
  },
  fr: {
    invoice: `Lumière du Val
Facture d’électricité
Facture n° 2027-004518 du 2 mars 2027
Mme Alice Fournier, 18 rue des Tilleuls, Valbourg
Consommation : 312 kWh
Total à payer : 84,60 €
À régler avant le 30 mars 2027
Virement : FR76 3000 6000 0112 3456 7890 189
Une question ? 01 99 00 12 34 ou factures@lumiereduval.example`,
    renewal: `Assurances des Coteaux
Avis d’échéance de votre assurance habitation
Contrat n° H-000482
Votre contrat sera renouvelé le 1er septembre 2027.
Cotisation annuelle : 214,80 €
Pour résilier, respectez un préavis de deux mois.
Contact : 02 61 91 45 67 ou contrats@coteaux.example`,
    prescription: `Dr Hélène Marceau, médecine générale
Ordonnance pour Mme Alice Fournier
Amoxicilline 1 g
1 comprimé matin et soir pendant 6 jours
Le 8 mars 2027`,
    unreadable: `#:Il .. fIwv fI.i\n/(~ vvr l1l1 Il/( tt/( tt .i ¬ wv J1 ,.\nxq ^%; l1« ~tt ]|%; t; ¬ {l|| fI,.`,
  },
  es: {
    invoice: `Luz del Henar
Factura de electricidad
Factura n.º 2027-004518 del 2 de marzo de 2027
Alicia Ferrer Soto, DNI 12345678Z
Consumo: 312 kWh
Total a pagar: 84,60 €
Fecha límite de pago: 30 de marzo de 2027
Transferencia: ES91 2100 0418 4502 0005 1332
¿Dudas? Llama al 900 000 123 o escribe a facturas@luzdelhenar.example`,
    renewal: `Seguros Peñalba
Renovación de tu seguro de hogar
Póliza n.º 000731
Tu póliza se renueva el 1 de septiembre de 2027.
Prima anual: 198,40 €
Para cancelarla, avísanos con un mes de antelación.
Contacto: 900 000 456 o polizas@penalba.example`,
    prescription: `Centro de Salud Los Almendros
Receta médica de Alicia Ferrer Soto
Ibuprofeno 600 mg
1 comprimido cada 8 horas durante 5 días
Dr. Ismael Barrena, 8 de marzo de 2027`,
    unreadable: `..]| r'#: ;'#: =- ,,» fI,, ||J1 .irn\n°° « ~ ;'°°\n%; ¬nn » 0O{l t; ':| xq |-- rn-- {l]| vvrfI`,
  },
};
