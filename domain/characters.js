const EASTERN_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯๐๑๒๓๔๕๖๗๘๙';
const EASTERN_DIGIT = new RegExp(`[${EASTERN_DIGITS}]`, 'g');

/** Pasted text often carries direction marks and other characters that do not show. */
export const withoutInvisibles = text => text.replace(/\p{Cf}/gu, '');

export const withPlainDigits = text =>
  withoutInvisibles(text).replace(
    EASTERN_DIGIT,
    digit => EASTERN_DIGITS.indexOf(digit) % 10,
  );
