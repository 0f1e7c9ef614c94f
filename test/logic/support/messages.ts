/** Matches what a missing value or key leaves in a translated text. */
export const UNRESOLVED_VALUE_PATTERN = /[{$]|NaN|undefined|[a-z]\.[a-z]|\s\s/;
