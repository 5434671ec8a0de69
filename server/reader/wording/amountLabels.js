import {anyOf, labelTable} from './phrases.js';

export const AMOUNT_LABELS = labelTable([
  {
    meaning: 'total',
    strength: 0.93,
    phrases: [
      '(grand|invoice|final|rounded|nett?|payable) total',
      'total (amount|amt|sales)? (due|payable|to pay|rounded|after (rounding|adj))',
      'total (amount|amt|sales)? (incl|inc|including|inclusive|with) (of)? (vat|gst|tax)',
      'total for this invoice|amount (payable|to be paid)',
      '(total|final) (annual|(six|6|twelve|12) month|policy|advance|estimated)? (premium|fees?) (for this policy)?',
      'total (a pagar|factura|recibo|con iva|iva incluido)|(importe|monto|prima|premio|valor) total',
      '(gesamt|rechnungs) betrag|factuur totaal|totaal te betalen|total (ttc|facture)',
    ],
  },
  {
    meaning: 'total',
    strength: 0.83,
    phrases: [
      'total (amount|amt|sales|price|charges|cost|paid|for \\d+ items)?',
      '(amount|balance) due|nett? (amount|amt) (due|payable)',
      'total (valor|importe)|a pagar|totaal|te betalen|gesamt|summe|итого|الإجمالي|المجموع',
    ],
  },
  {
    meaning: 'fee',
    strength: 0.87,
    phrases: [
      '(licen(c|s)e|permit|registration|renewal|annual|membership|subscription|certificate) fees?',
      '(fees?|premium) (paid|due|payable|amount)|(annual|gross|policy) premium',
      '(annual|yearly) (rent|charge|cost|price)|contract (value|price|sum|amount)',
      '(tasa|cuota|prima|renta) anual|(importe|monto|tasa|derechos) (pagad|abonad)(o|a)s?',
      '(valor|precio|monto|importe) del contrato',
    ],
  },
  {
    meaning: 'fee',
    strength: 0.75,
    phrases: [
      'fees?|premium|dues|rent|(paid|received|acknowledges) (the|a) sum of|premio',
      'tasas?|derechos|cuota|prima|(renta|cuota|canon) (mensual)?|honorarios|costo|الرسوم',
    ],
  },
  {
    meaning: 'fee',
    strength: 0.62,
    alone: true,
    phrases: ['amount|cost|due|tax paid|importe|monto|valor'],
  },
  {
    meaning: 'net',
    strength: 0.9,
    phrases: [
      'sub total|net (amount|premium)|total net (premium)?|taxable (amount|value)?',
      'total (amount|amt|sales)? (excl|ex|excluding|exclusive|before) (of)? (vat|gst|tax)?',
      'base imponible|prima neta|total sin iva|netto|subtotaal',
    ],
  },
  {
    meaning: 'tax',
    strength: 0.8,
    phrases: [
      '(total)? (tax|vat|gst|sst|iva|igv|impuestos?|mwst|btw) (total|amount|amt)?',
      'included in total',
    ],
  },
  {
    meaning: 'paid',
    strength: 0.85,
    phrases: [
      'cash|tendered|(amount)? paid|payment|visa|master (card)?|(credit|debit) card',
      'efectivo|entregado|tarjeta|pagado|especes?',
    ],
  },
  {meaning: 'change', strength: 0.9, phrases: ['change (due)?|cambio|vuelto']},
  {
    meaning: 'rounding',
    strength: 0.9,
    phrases: ['rounding|round (amt|off|adj)|redondeo'],
  },
  {
    meaning: 'other',
    strength: 0.9,
    phrases: [
      '(total)? (discount|savings?|qty|quantity|items?|hours|points|score|weight|descuento|articulos)',
      '(total)? (limit|sum insured|insured value|deductible|excess|deposit|capital)',
      'limite|suma asegurada|deducible|franquicia|fianza|deposito',
    ],
  },
]);

/** Near a label, these show that its amount isn't what the document costs. */
export const NOT_THE_COST = anyOf([
  'late|penalty|cancellation|termination|returned|minimum|maximum|exceed|up to|previous|additional|terrorism',
  'limits?|insured|liability|indemnity|aggregate|capital|turnover|assets|area',
  '(carried|brought) forward',
  'excl|excluding|exclusive|before|(included|reflected) in',
  'multa|recargo|mora|limite|asegurad(o|a)|anterior',
]);

export const TAX_SUMMARY = anyOf([
  '(gst|tax|vat) (summary|analysis|breakdown)|desglose',
]);

export const TAX_INCLUDED = anyOf([
  'total|premium|fees?|inc|incl|including|inclusive|con',
]);
