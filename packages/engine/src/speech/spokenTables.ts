import type { LanguageCode } from '../rules/languages';

/** Whitespace separates synonyms, and a hyphen joins the words of one phrase. */
export interface SpokenTable {
  /** Comma-separated entries: a letter, then the spellings that dictation gives to its name. */
  letterNames: string;
  /** Comma-separated names of the numbers from 1 to `MAX_WORD_LENGTH`. */
  numbers: string;
  /** Names of a blank tile or of one unknown letter. */
  blanks: string;
  /** Names of the `*` wildcard. */
  stars: string;
  /** Words that repeat the next letter. */
  doubles: string;
  conjunctions: string;
  /** Phrases between a letter and an example word: "B as in boy". */
  exampleMarkers: string;
}

export const SPOKEN_TABLES: Record<LanguageCode, SpokenTable> = {
  en: {
    letterNames: `A ay eh, B be bee, C see sea cee, D dee, E ee, F ef eff, G gee, H aitch haitch,
      I eye aye, J jay, K kay, L el ell elle, M em, N en, O oh owe, P pee pea, Q queue cue kew que,
      R are ar, S es ess, T tee tea, U you ewe yew, V vee, W double-you double-u, X ex, Y why wye,
      Z zed zee`,
    numbers: `one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen,
      fourteen, fifteen`,
    blanks: `blank blanks blank-tile blank-tiles wildcard wildcards wild-card wild-cards joker jokers
      question-mark question-marks underscore underscores dash dashes dot dots space spaces unknown`,
    stars: 'star asterisk',
    doubles: 'double',
    conjunctions: 'and plus and-a plus-a and-an',
    exampleMarkers: 'as-in for like like-in',
  },
  es: {
    letterNames: `B be be-larga be-grande, C ce, D de, F efe, G ge, H hache, I i-latina, J jota, K ka,
      L ele, M eme, N ene, Ñ eñe, P pe, Q cu, R erre ere, S ese, T te, V uve ve ve-corta ve-chica,
      W uve-doble doble-uve doble-ve doble-u, X equis, Y i-griega y-griega ye, Z zeta ceta, CH che,
      LL elle`,
    numbers: `un uno una, dos, tres, cuatro, cinco, seis, siete, ocho, nueve, diez, once, doce, trece,
      catorce, quince`,
    blanks: `comodín comodines blanco blancos blanca blancas en-blanco ficha-en-blanco ficha-blanca
      fichas-en-blanco fichas-blancas espacio espacios hueco huecos guion guiones guion-bajo punto
      interrogación signo-de-interrogación`,
    stars: 'asterisco estrella',
    doubles: 'doble',
    conjunctions: 'y más',
    exampleMarkers: 'de como como-en',
  },
  fr: {
    letterNames: `A ah, B bé, C cé c'est, D dé, E euh eux, F effe, G gé, H ache hache, J ji, K ka cas,
      L elle aile, M emme aime, N enne haine, O oh eau, P pé, Q ku qu cu, R erre air, S esse,
      T té thé, V vé, W double-vé double-v, X ixe ics, Y i-grec y-grec, Z zède zed`,
    numbers: `un une, deux, trois, quatre, cinq, six, sept, huit, neuf, dix, onze, douze, treize,
      quatorze, quinze`,
    blanks: `joker jokers blanc blancs lettre-blanche lettres-blanches vide case-vide espace espaces
      tiret tirets point point-d'interrogation`,
    stars: 'étoile astérisque',
    doubles: 'double',
    conjunctions: 'et plus',
    exampleMarkers: 'comme comme-dans de',
  },
  de: {
    letterNames: `A ah, Ä äh a-umlaut, B be beh, C ce zeh, D de deh, E eh, F ef eff, G ge geh, H ha,
      I ih, J jot jott, K ka, L el ell, M em emm, N en enn, O oh, Ö öh o-umlaut, P pe peh, Q ku kuh,
      R er err, S es ess, T te tee, U uh, Ü üh u-umlaut, V vau, W we weh, X ix, Y ypsilon, Z zet zett,
      SS eszett scharfes-s`,
    numbers: `ein eins eine einen einem einer, zwei zwo, drei, vier, fünf, sechs, sieben, acht, neun,
      zehn, elf, zwölf, dreizehn, vierzehn, fünfzehn`,
    blanks: `joker jokern blanko blankos blank blankostein blankosteine blankosteinen leer lücke lücken
      leerzeichen platzhalter fragezeichen strich unterstrich punkt`,
    stars: 'stern sternchen',
    doubles: 'doppel',
    conjunctions: 'und plus',
    exampleMarkers: 'wie wie-in',
  },
  it: {
    letterNames: `B bi, C ci, D di, F effe, G gi, H acca, J i-lunga jay, K cappa kappa, L elle, M emme,
      N enne, P pi, Q cu qu, R erre, S esse, T ti, V vu vi, W doppia-vu vu-doppia doppia-v, X ics,
      Y ipsilon i-greca, Z zeta`,
    numbers: `un uno una, due, tre, quattro, cinque, sei, sette, otto, nove, dieci, undici, dodici,
      tredici, quattordici, quindici`,
    blanks: `jolly bianco bianca bianche tessera-bianca tessere-bianche vuoto vuota spazio spazi
      trattino trattini punto punto-interrogativo`,
    stars: 'asterisco stella',
    doubles: 'doppia doppio',
    conjunctions: 'e più',
    exampleMarkers: 'di come come-in',
  },
  pt: {
    letterNames: `B bê, C cê, Ç cê-cedilha c-cedilha cedilha cê-cedilhado, D dê, F efe, G gê guê, H agá,
      J jota, K cá capa, L ele, M eme, N ene, P pê, Q quê, R erre, S esse, T tê, V vê,
      W dáblio dâblio, X xis, Y ípsilon i-grego, Z zê`,
    numbers: `um uma, dois duas, três, quatro, cinco, seis, sete, oito, nove, dez, onze, doze, treze,
      catorze quatorze, quinze`,
    blanks: `curinga curingas coringa coringas joker jokers branco branca brancas em-branco
      peça-em-branco peças-em-branco peça-branca vazio espaço espaços traço traços ponto interrogação
      ponto-de-interrogação`,
    stars: 'asterisco estrela',
    doubles: 'duplo dupla',
    conjunctions: 'e mais',
    exampleMarkers: 'de como como-em',
  },
  ro: {
    letterNames: `B be, C ce, D de, F ef fe, G ge ghe, H haș, J je, K ka capa, L el le, M em me,
      N en ne, P pe, Q chiu kü, R er re, S es se, T te, V ve, W dublu-ve dublu-v, X ics,
      Y igrec i-grec, Z zet ze`,
    numbers: `un unu una, doi două, trei, patru, cinci, șase, șapte, opt, nouă, zece, unsprezece,
      doisprezece douăsprezece, treisprezece, paisprezece, cincisprezece`,
    blanks:
      'joker jokeri jolly alb albă piesă-albă gol spațiu spații liniuță punct semnul-întrebării',
    stars: 'asterisc steluță',
    doubles: 'dublu',
    conjunctions: 'și plus',
    exampleMarkers: 'de-la ca-în ca',
  },
  nl: {
    letterNames: `A aa, B bee, C cee, D dee, E ee, F ef, G gee, H ha, I ie, J jee, K ka, L el, M em,
      N en, O oo, P pee, Q ku quu, R er, S es, T tee thee, U uu, V vee, W wee, X iks,
      Y ypsilon i-grec griekse-ij griekse-y, Z zet, IJ lange-ij`,
    numbers: `een, twee, drie, vier, vijf, zes, zeven, acht, negen, tien, elf, twaalf, dertien,
      veertien, vijftien`,
    blanks: `blanco blanco's blancos blank joker jokers leeg spatie streepje streepjes punt puntje
      puntjes vraagteken`,
    stars: 'ster sterretje asterisk',
    doubles: 'dubbel dubbele',
    conjunctions: 'en plus',
    exampleMarkers: 'van als-in zoals-in',
  },
  no: {
    letterNames: `B be, C se, D de, F eff, G ge, H hå, J je jodd, K kå, L ell, M em emm, N en enn, P pe,
      Q ku, R er ærr err, S ess, T te, V ve, W dobbelt-ve dobbelt-v dobbel-v dobbeltve, X eks,
      Z sett zett`,
    numbers: `en ett et ein eitt ei, to, tre, fire, fem, seks, sju syv, åtte, ni, ti, elleve, tolv,
      tretten, fjorten, femten`,
    blanks: `blank blanke blank-brikke blanke-brikker joker jokere tom mellomrom strek understrek prikk
      punktum spørsmålstegn`,
    stars: 'stjerne asterisk',
    doubles: 'dobbel dobbelt',
    conjunctions: 'og pluss',
    exampleMarkers: 'som-i for',
  },
  sv: {
    letterNames: `B be, C se ce, D de, F eff, G ge, H hå, J ji, K kå, L ell, M em emm, N en enn, P pe,
      Q ku, R är ärr err, S ess, T te, V ve, W dubbel-ve dubbel-v dubbelve, X eks ex, Z säta zäta`,
    numbers: `en ett, två, tre, fyra, fem, sex, sju, åtta, nio, tio, elva, tolv, tretton, fjorton,
      femton`,
    blanks: `blank blanka blank-bricka blanka-brickor joker jokrar tom mellanslag streck understreck
      punkt frågetecken`,
    stars: 'stjärna asterisk',
    doubles: 'dubbel dubbelt',
    conjunctions: 'och plus',
    exampleMarkers: 'som-i som',
  },
  da: {
    letterNames: `B be, C se, D de, F æf eff, G ge, H hå, J jåd jod, K kå, L æl el, M æm em, N æn en,
      P pe, Q ku, R ær er, S æs es, T te, V ve, W dobbelt-ve dobbelt-v, X æks eks, Z sæt zet`,
    numbers: `en et, to, tre, fire, fem, seks, syv, otte, ni, ti, elleve, tolv, tretten, fjorten,
      femten`,
    blanks: `blank blanke blank-brik blanke-brikker joker jokere tom mellemrum streg understreg prik
      punktum spørgsmålstegn`,
    stars: 'stjerne asterisk',
    doubles: 'dobbelt',
    conjunctions: 'og plus',
    exampleMarkers: 'som-i for',
  },
};
