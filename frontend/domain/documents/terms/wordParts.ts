// Medical word formation in the three languages. Everyday words built from these parts are listed as terms, which win.
// A suffix matches in the plural and, unless it ends in a, e, o, s or y, with a final e, a or o.

/** Endings of drug names (WHO stems), conditions and procedures. A word with one is `clinical`. */
export const CLINICAL_SUFFIXES = `
  cillin, cilin, mycin, micin, cyclin, ciclin, floxacin, conazol, prazol, idazol, endazol, oxazol, imazol, ciclovir,
  cyclovir, navir, tegravir, amivir, fovir, olol, opril, april, ipril, sartan, dipin, vastatin, fibrat, semid, thiazid,
  tiazid, pamid, gliptin, gliflozin, glitazon, glutid, glinid, formin, oxetin, faxin, triptylin, triptilin, ipramin,
  alopram, azepam, azolam, zepin, zapin, tiapin, peridon, peridol, triptan, setron, profen, fenac, coxib, oxicam,
  vacain, codon, morphin, morphon, morfin, adol, asone, isolon, inolon, sonid, tamol, tropium, tropio, lukast, tirizin,
  tidin, xaban, gatran, grelor, dronat, umab, ximab, tinib, platin, rubicin, taxel, trozol, gestrel, estradiol, afil,
  osterid, asterid, zosin, ulosin, oprost, thyroxin, tiroxin, racetam, gabalin, trigin, trexat, limus, tretinoin,
  calciferol, cobalamin, barbital, phylline, filina, fenidat, phenidat, ectomy, ectomi, ostomy, ostomi, eotomy, eotomi,
  rotomy, rotomi, oplasty, oplasti, oscopy, noscopi, troscopi, throscopi, doscopi, choscopi, coscopi, opathy, opathi,
  opatia, cemia, cemie, caemia, inemi, ralgi, balgi, calgi, yalgi, mialgi, salgi, plegi, plasia, plasie, openi, ocyte,
  ocytes, ocitos, ocytosis, ocitosis, orrhag, orragi, orrhea, orrhoea, orrhee, orrea, cardia, cardie, pnea, pnoea, pnee,
  sarcom, carcinom, blastom, sclerosis, sclerose, ogrel, sugrel, buterol, meterol, moterol, nterol, atadin, apentin,
  lastin, bastin, idemi, terolemi, docain, zocain, locain, itis, tasona, xaparin, zaparin, teparin, eparin, itiasis,
  ithiasis, ithiase, idiasis, mycosis, micosis, fibrosis, aturia, inuri, ectasi, otomy, otomia, otomie, ocentesis,
  ocentese, algia, algie, opexy, opexi, otripsy, otripsi, otricia, omegaly, omegali, ophagia, sphagi, sfagi, paresis,
  paresi, esthesi, aemia, caemic, ocele, orrhoid, iatrist, iatria, iatrie, iatrique, iasis, penem, terazin, fungin,
  parinux, lutamid, mestan, azodon, pidem, stigmin, giline, pinirol, pexol, fenacin, butynin, butinin, begron, xostat,
  purinol, thiazin, etason, osteron, ysuri, isuria, lyuri, oliuria,
`;

/** Endings that everyday words share ("diploma", "osmosis"). A word with one is `ambiguous`. */
export const AMBIGUOUS_SUFFIXES = `
  oma, osis, emia, emie, oscopia, oscopie, otherapy, otherapie, oterapia, otherapist, oterapeuta, otherapeute,
  ocellular, ocelular, ocellulaire, phasia, phasie, fasia, ophobia, ophobie, ofobia, trophy, trofia, trophie,
`;

/** Greek and Latin names of organs and tissues. A word that starts with one is `ambiguous`. */
export const MEDICAL_ROOTS = `
  adeno, adenit, amygdal, amigdal, angio, arteri, arthr, artro, artri, blephar, blefar, bronch, bursit, carcin, cardio,
  cephal, cerebr, cervic, cholecyst, colecist, cholang, chondr, condro, cochle, coclea, conjonctiv, conjunctiv,
  conjuntiv, cranio, craneo, cutane, cysto, cystic, derma, dermi, dermo, diverticul, duoden, encephal, encefal,
  endocard, entero, epicondyl, epicondil, epiderm, epithel, epitel, esophag, oesophag, esofag, fibro, folliculit, gastr,
  glomerul, granulom, haema, haemo, hemat, hemo, hyster, hister, immun, inmun, intestin, intracran, kerat, querat,
  laryng, laring, lipom, lombo, lumbo, mastit, mastoid, melano, metacarp, metatars, muco, musculo, myel, mielo, myom,
  myos, neur, oculo, ocula, osteo, ovari, pericard, periton, pharyng, phleb, flebo, pneumo, neumo, procto, psych, psico,
  pyelo, pielo, retin, rhino, rinit, salping, sacroil, spondyl, espondil, squam, synov, sinov, thorac, trache, tympan,
  timpan, ureter, urethr, uretr, vertebr, vestibulaire, faringe, faringi, pleural, pleuri, traqueo, necros, necrot,
  tendinos, tendineu, bronconeum, broncodil,
`;

/** Endings that make a word `clinical` after one of `MEDICAL_ROOTS`, and say nothing alone ("gastrite", "favorite"). */
export const ROOT_ENDINGS = `
  ite, ose, osis, ome, oma, emie, emia, gram, gramme, graphy, graphie, grafia, logy, logie, logia, logist, logue, logo,
  scopie, scopia,
`;
