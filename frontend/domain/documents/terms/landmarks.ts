import type { TermLists } from './TermLists';

export const LANDMARK_TERMS: TermLists = {
  landmark: `
    outside, opposite, near, beside, behind, above, past, between, towards, inside, next to, in front of, across from,
    corner of, passes, walk/minutes from, longe, minutes du/de, pasa por, minutos del/de, former, old, devant, derrière,
    face à/au, en face, près, proche, à côté, au-dessus, entre, angle, arrêt, station, terminus, direction, rond-point,
    carrefour, quartier, ancien, ancienne, frente, enfrente, junto, detrás, delante, cerca, encima, al lado, esquina,
    parada, estación, glorieta, rotonda, barrio, antiguo, antigua,
  `,
};

/** The `clinical` and `ambiguous` terms that can name a landmark, in the syntax of `TermLists`. */
export const FACILITIES = `
  hospital, infirmary, hospice, clinic, surgery, chemist, pharmac*, farmac*, optician, dentist*, dentiste, dentista,
  royal/general infirmary, medical/health centre/center, dental practice/surgery/clinic, care home, hôpital, clinique,
  polyclinique, maternité, infirmerie, chu, ehpad, opticien, maison de retraite/santé, maison médicale,
  cabinet médical/dentaire, centre médical/dentaire/de_santé/hospitalier, clínica, clínica dental,
  centro médico/de_salud, ambulatorio, consultorio, maternidad, sanatorio, policlínic*,
`;
