/** Words that a reading turns on, and that are long enough to mend safely. */
export const KEY_WORDS = `
  agreement certificate certification department effective expiration insurance
  invoice issue licence license receipt registration rounding subtotal total
  certificado certificacion contrato expedicion expiracion factura licencia
  registro vencimiento vigencia
`
  .trim()
  .split(/\s+/);
