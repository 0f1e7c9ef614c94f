import {createPitchContour} from '../../../scripts/voices/greek/intonation';
import {
  splitPhrases,
  type Tune,
} from '../../../scripts/voices/greek/splitPhrases';

function formatPronunciation(text: string): string {
  return splitPhrases(text)
    .map(({phones}) =>
      phones
        .map(({symbol, isStressed}) =>
          isStressed ? `${symbol}\u0301` : symbol,
        )
        .join(''),
    )
    .join(' ')
    .normalize('NFC');
}

describe('pronunciation', () => {
  it.each([
    ['παιδιά', 'peðʝá'],
    ['ποια', 'pçá'],
    ['μυαλό', 'mɲaló'],
    ['χίλια', 'çíʎa'],
    ['καινούριο', 'cenúrʝo'],
    ['διαίρεση', 'ðiéresi'],
    ['τριψήφιο', 'tripsífio'],
    ['πολλαπλασιασμός', 'polaplasiazmós'],
    ['Αριθμοναύτες', 'ariθmonáftes'],
    ['ευρώ', 'evró'],
    ['ρολόι', 'rolói'],
    ['μωσαϊκό', 'mosaikó'],
    ['Μαΐα', 'maía'],
    ['πέντε', 'pénde'],
    ['μπράβο', 'brávo'],
    ['φαράγγι', 'faráŋɟi'],
    ['την πόρτα', 'timbórta'],
    ['κι εγώ', 'ceɣó'],
    ['γι’ αυτό', 'ʝaftó'],
    ['της Γης', 'tizʝís'],
    ['δες το τετράδιό μου', 'ðéstotetráðiómu'],
  ])('reads %s as %s', (text, expectedPronunciation) => {
    expect(formatPronunciation(text)).toBe(expectedPronunciation);
  });

  it('rejects a digit', () => {
    expect(() => splitPhrases('Γράψε 7.')).toThrow('"7"');
  });
});

describe('intonation', () => {
  it.each([
    ['Πάμε.', ['statement']],
    ['Έρχεσαι;', ['polarQuestion']],
    ['Από ποιο ξεκινάμε;', ['contentQuestion']],
    ['Δύο, τέσσερα... Ναι!', ['continuation', 'suspension', 'exclamation']],
  ])('chooses the tunes of "%s"', (text, expectedTunes) => {
    expect(splitPhrases(text).map(phrase => phrase.tune)).toEqual(
      expectedTunes,
    );
  });

  it.each<[Tune, number]>([
    ['statement', -1],
    ['polarQuestion', 1],
    ['continuation', 1],
  ])('ends a %s with a pitch movement of sign %d', (tune, expectedSign) => {
    const vowels = [
      {start: 10, end: 40, isStressed: true},
      {start: 50, end: 80, isStressed: false},
    ];
    const contour = createPitchContour(tune, vowels, 90);
    expect(Math.sign(contour[65] - contour[25])).toBe(expectedSign);
  });
});
