/**
 * Folds what input methods and word processors produce to ASCII. NFKC on the whole text would not
 * do: it turns "1½" into "11/2" and "5²" into "52".
 */
export const plainText = text =>
  text
    .replace(/[\uFF01-\uFF5E]/g, character => character.normalize('NFKC'))
    .replace(/[\u2010-\u2014\u2212]/g, '-')
    .replace(
      /(?:(\d)-?)?([\u00BC-\u00BE\u2150-\u215E])/g,
      (_, units, fraction) => (units ? `${units} ` : '') + fraction.normalize('NFKC'),
    )
    .replace(/。/g, '.')
    .replace(/\u2044/g, '/')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[º˚]/g, '°')
    .replace(/[ø⌀∅φΦϕф]/g, 'Ø')
    .replace(/μ/g, 'µ')
    .replace(/[\u200B\u200E\u200F\u202A-\u202E]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
