/** The test id of the key that types `character`. A hyphen is the sign, and a true minus subtracts. */
export const keyFor = character => `key-${NAMES[character] ?? character}`;

const NAMES = {
  '.': 'point',
  ',': 'point',
  '-': 'sign',
  '+': 'plus',
  '−': 'minus',
  '×': 'times',
  '/': 'divide',
  ' ': 'space',
  ':': 'colon',
  '°': 'degree',
  '′': 'degree',
  '″': 'degree',
};
