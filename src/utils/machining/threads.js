import { MM_PER_INCH } from '../../constants/quantities';
import THREADS from '../../constants/tables/threads.json';

const toMm = inches => inches * MM_PER_INCH;

const fromInchRow = ({ major, tpi, e0, e1, l2, ...rest }) => ({
  ...rest,
  major: toMm(major),
  pitch: MM_PER_INCH / tpi,
  ...(e0 && { e0: toMm(e0), e1: toMm(e1), l2: toMm(l2) }),
});

const sizeOption = (standard, row) => ({
  value: row.size,
  label: row.size.replace('x', '×'),
  data: standard === 'M' ? row : fromInchRow(row),
  detail: row.coarse ? ({ t }) => t('coarsePitch') : undefined,
});

/** A picker's `options` for the chosen standard, in mm. Each list is built at its first use. */
export function threadSizeOptions(leadingFor = () => []) {
  const lists = {};
  return ({ standard }) =>
    (lists[standard] ??= [
      ...leadingFor(standard),
      ...THREADS[standard].map(row => sizeOption(standard, row)),
    ]);
}
