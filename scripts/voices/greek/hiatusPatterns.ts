/**
 * An unstressed /i/ before a vowel is usually a glide (παιδιά), but stays a
 * vowel in words of learned origin (διαίρεση). Spelling does not tell which,
 * so the second kind is listed here, in lower case without accents.
 */
export const HIATUS_PATTERNS = [
  /[βγδθκπτφχ]ρ(ι|ει|υ)[αεοω]/,
  /^(υπο)?δια(?!βα[ζσ]|λε[γξχ])/,
  /πλασι|ψηφι|γωνι[οε]|μετρι/,
  /^(αυρι|βοηθει|βορει|γραμμαρι|δεξι|διορθ|εκατομμυρι|εξωγηιν|ηλιακ)/,
  /^(ημερολογι|μειω|οριζοντι|ορθι|ορθογωνι|πλαγιο|προπαιδει|προσγει)/,
  /^(προσπαθει|ραδιο|σημει|συνεχει|σχεδι|τελει|τεραστι|τετραδι|τραπεζιο$)/,
];
